:host {
  min-width: calc(var(--venue) + 7 * 2.1rem);
}

.line {
  grid-template-columns: var(--venue) repeat(7, minmax(0, 1fr));
}

.head {
  border-right: 1px solid var(--hairline);
  background: none;
  color: var(--muted);
  font-size: 0.6875rem;
  line-height: 1.15;
  text-align: center;

  &::before {
    content: attr(data-weekday) ' ';
  }

  &::after {
    content: attr(data-day);
    display: block;
    color: var(--ink);
    font: 600 1.125rem/1.1 var(--serif);
  }

  &:active {
    background: var(--pressed);
  }

  &[aria-current],
  &[aria-current]::after {
    background: var(--ink);
    color: var(--ground);
  }
}

.cell {
  display: flex;
  flex-direction: column;
  gap: 1px;
  box-shadow: inset -1px 0 var(--hairline);

  /* Saturday and Sunday. */
  &:nth-last-child(-n + 2) {
    background-color: color-mix(in srgb, var(--pressed) 35%, transparent);
  }

  > .free {
    flex: 1;
    margin-bottom: -1px;
  }

  &:not(.held) > .free:is(:hover, :focus-visible)::after {
    content: '+';
    display: block;
    color: var(--muted);
    text-align: center;
  }

  &.held {
    position: relative;
    padding: 1px 2px 1px 1px;
  }

  &.held > .free {
    position: absolute;
    inset: 0;
    width: 100%;
  }

  > [hidden] {
    display: none;
  }
}

.block:active {
  opacity: 0.6;
}

.block {
  overflow: clip;
  padding-inline: 1px;
  font-size: 0.625rem;
  line-height: 0.6875rem;
  white-space: nowrap;

  &:is(.tentative, .shade) {
    padding-left: calc(var(--band) + 1px);
  }

  &.first-of-evening {
    margin-top: auto;
  }

  b {
    display: block;
    font-weight: 600;
    text-align: left;
    unicode-bidi: plaintext;
  }

  &.expired b::before {
    content: '! ';
    font-weight: 900;
  }

  /* A lone mark has room for its time, and takes a tap anywhere in its cell. */
  &.lone {
    padding-block: 1px;

    &::before {
      content: attr(data-time);
    }

    &::after {
      content: '';
      position: absolute;
      inset: 0;
    }
  }
}

/* Which room it is held through matters more than when. */
@media (max-width: 63.99rem) {
  .shade.lone {
    white-space: normal;

    &::before {
      content: none;
    }

    b {
      max-height: 2lh;
      overflow: clip;
    }
  }
}

@media (min-width: 64rem) {
  .head {
    font-size: 0.8125rem;

    &::after {
      display: inline;
    }
  }

  .block {
    display: flex;
    gap: 0 0.25rem;
    padding-inline: 0.25rem;
    font-size: 0.6875rem;
    line-height: 0.875rem;

    &:is(.tentative, .shade) {
      padding-left: calc(var(--band) + 0.25rem);
    }

    &::before {
      content: attr(data-time);
    }

    &::after {
      content: attr(data-pax);
    }

    b {
      flex: 1;
      min-width: 0;
      overflow: clip;
      text-overflow: ellipsis;
    }

    &.lone {
      flex: 1;
      flex-wrap: wrap;
      align-content: center;
      margin: 0;
      line-height: 1rem;

      b {
        flex-basis: 100%;
        order: -1;
        font-size: 0.8125rem;
      }

      &::after {
        content: '· ' attr(data-pax);
        position: static;
      }
    }

    /* Several marks share the cell's height. */
    &:not(.lone) {
      flex: 1;
      align-items: center;
      margin: 0;
    }
  }
}

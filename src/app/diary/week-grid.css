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
  align-items: stretch;
  gap: 1px;
  padding: 1px;
  border-right: 1px solid var(--hairline);
  background: none;

  /* Saturday and Sunday. */
  &:nth-last-child(-n + 2) {
    background: color-mix(in srgb, var(--pressed) 35%, transparent);
  }
  &:enabled:active {
    background: var(--pressed);
  }
  &:enabled:empty:is(:hover, :focus-visible)::after {
    content: '+';
    margin: auto;
    color: var(--muted);
  }
}

.cell:active .block {
  opacity: 0.6;
}

.block {
  overflow: clip;
  padding-inline: 1px;
  font-size: 0.625rem;
  line-height: 0.6875rem;
  text-align: left;
  text-overflow: ellipsis;
  white-space: pre;
  unicode-bidi: plaintext;

  &:is(.tentative, .shade) {
    padding-left: calc(var(--band) + 1px);
  }
  &.first-of-evening {
    margin-top: auto;
  }
  &.lone {
    padding-block: 1px;
  }
  &.closure {
    flex: 1;
  }
}

@media (max-width: 63.99rem) {
  .block {
    font-weight: 600;
  }
  .shade.lone:not(.closure) {
    max-height: calc(2lh + 4px);
    white-space: normal;
    overflow-wrap: normal;
  }
}

@media (min-width: 64rem) {
  :host {
    display: flex;
    flex-direction: column;
  }
  .head {
    font-size: 0.8125rem;

    &::after {
      display: inline;
    }
  }
  /* Most of the spare height goes to the rows whose fullest cell has the most marks. */
  .line:not(.top) {
    flex-grow: calc(3 * var(--depth) - 2);
    max-height: calc(10rem + var(--depth) * 2rem);
  }
  /* Several marks share the cell's height. Each has a time and a name, and with a second line a head count. */
  .block {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    align-content: center;
    gap: 0 0.25rem;
    min-height: 1rem;
    padding-inline: 0.25rem;
    font-size: 0.6875rem;
    line-height: 1.05;
    container-type: size;

    &:is(.tentative, .shade) {
      padding-left: calc(var(--band) + 0.25rem);
    }
    > :nth-child(2) {
      flex: 1;
      min-width: 0;
      overflow-x: clip;
      font-weight: 600;
      text-overflow: ellipsis;
      unicode-bidi: plaintext;

      @container (height >= 1.375rem) {
        flex-basis: 100%;
        order: -1;
      }
      @container (height >= 2rem) {
        font-size: 0.8125rem;
        line-height: 1.125rem;
      }
      @container (height >= 3.25rem) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: 2;
        overflow: hidden;
        overflow-wrap: anywhere;
        white-space: normal;
      }
    }
    > :first-child {
      @container (height < 1.375rem) and (width < 5.5rem) {
        display: none;
      }
    }
    > :last-child {
      @container (height < 1.375rem) or (width < 5.5rem) {
        display: none;
      }

      &::before {
        content: '· ';
      }
    }
  }
}

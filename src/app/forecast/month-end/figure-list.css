:host {
  --figure: max(6.5rem, var(--digits) * 0.53rem + 0.25rem);
  display: block;
  container-type: inline-size;
  /* Laid out only as it nears the screen. */
  content-visibility: auto;
  contain-intrinsic-block-size: auto calc(var(--lines) * 3.125rem + var(--target));
}

.head,
.line {
  display: flex;
  border-bottom: 1px solid var(--hairline);
}

/* Browsers count a list as near from well over a screen away, and most of a long one is further still. */
.line {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 3.0625rem;
}

.head {
  flex-wrap: wrap;
  align-items: end;
  justify-content: end;
  min-height: var(--target);
  padding-bottom: 0.375rem;
  border-color: var(--ink);

  p {
    display: flex;
    align-items: end;
  }
}

h2 {
  flex: 1;
  font-size: 1.125rem;
  overflow-wrap: normal;
}

.year,
.figure {
  flex: none;
  min-width: var(--figure);
  padding-left: 0.5rem;
  text-align: end;
}

.year {
  width: var(--figure);
  font-size: 0.8125rem;
  font-weight: 600;
  overflow-wrap: normal;

  &::before {
    content: '';
    display: inline-block;
    width: 0.625rem;
    height: 0.375rem;
    margin: 0 0.3125rem 0.0625rem 0;
    background: var(--ink);
  }

  &.before::before {
    background: var(--year-before);
  }
}

button {
  min-height: var(--target);
  padding: 0.375rem 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.9375rem;
  text-align: start;

  &.now {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    align-items: center;
    justify-content: end;
    min-width: 0;
  }

  &:focus-visible {
    outline-offset: -2px;
  }

  &:active {
    background: var(--pressed);
  }

  @media (hover: hover) {
    &:hover {
      background: var(--pressed);
    }
  }
}

.name {
  flex: 1 1 6rem;
  min-width: 0;
}

.figure {
  white-space: nowrap;
}

.before,
small {
  color: var(--muted);
}

small {
  display: block;
  font-size: 0.75rem;
  font-weight: 400;
}

/* Both years' bars, as backgrounds of one element. */
i {
  display: block;
  height: 0.625rem;
  margin-top: 0.1875rem;
  background:
    linear-gradient(var(--ink) 0 0) top left / calc(var(--now) * 100%) 55% no-repeat,
    linear-gradient(var(--year-before) 0 0) bottom left / calc(var(--before) * 100%) 30% no-repeat;
}

.sum {
  border-bottom: var(--double-rule);

  button {
    font-weight: 600;
  }
}

@container (min-width: 30rem) {
  .year,
  .figure {
    --figure: max(8rem, var(--digits) * 0.53rem + 1rem);
  }
}

/* On a narrow screen, the figures go under their label. */
@container (max-width: 19rem) {
  h2,
  .name {
    flex-basis: 100%;
  }

  h2 {
    margin-top: 0.5rem;
  }

  button.now {
    align-content: end;
  }

  button.before {
    display: grid;
    align-content: end;
  }
}

/* With large text they no longer fit side by side, so the earlier one names its period. */
@container (max-width: 15rem) {
  .line {
    flex-wrap: wrap;
  }

  button.now {
    flex-basis: 100%;
  }

  .year {
    flex: initial;
    width: auto;
    min-width: 0;
  }

  button.before {
    flex: 1;
    grid-template-columns: 1fr auto;
    align-items: baseline;
    padding-left: 0;

    &::before {
      content: attr(data-period);
      grid-row: span 2;
      font-size: 0.75rem;
      font-weight: 400;
      text-align: start;
      white-space: normal;
    }
  }
}

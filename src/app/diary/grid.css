/* The ruled lines that the grids share. */
:host {
  /* Wide enough for the longest word of any venue's name, as far as seven days beside it allow. */
  --venue: clamp(5.125rem, var(--longest-word) * var(--venue-size) + 0.75rem, 100vw - 7 * 2.3rem);
  --venue-size: 0.8125rem;
  display: block;

  @media (min-width: 40rem) {
    --venue: 8rem;
  }

  @media (min-width: 64rem) {
    --venue: 11rem;
    --venue-size: 0.9375rem;
  }
}

.line {
  display: grid;
  min-height: var(--target);
  background: var(--paper);
}

.line > * {
  min-width: 0;
  border-bottom: 1px solid var(--hairline);
}

.top {
  position: sticky;
  top: 0;
  z-index: 3;
  background: var(--ground);

  > * {
    border-bottom-color: var(--ink);
  }
}

.venue {
  display: grid;
  align-content: center;
  padding: 1px 2px 1px 0.5rem;
  border-right: 1px solid var(--ink);
  background: var(--ground);
  color: var(--muted);
  font-size: 0.6875rem;
  line-height: 1.1;
  overflow-wrap: anywhere;

  &.part {
    box-shadow: inset 3px 0 var(--edge);
  }

  > b {
    color: var(--ink);
    font: 600 1em / 1.05 var(--serif);
    /* A word that the column cannot be widened for is set smaller before it is broken. */
    font-size: clamp(0.625rem, (var(--venue) - 0.75rem) / var(--word), var(--venue-size));
    text-align: left;
    unicode-bidi: plaintext;
  }

  /* Only at a large text size does the grid scroll sideways. */
  @container (width < 20rem) {
    position: sticky;
    left: 0;
    z-index: 2;
  }

  @media (min-width: 64rem) {
    padding-left: var(--gutter);
  }
}

button {
  padding: 0;
  font: inherit;
  text-align: start;

  &:focus-visible {
    outline-offset: -2px;
  }
}

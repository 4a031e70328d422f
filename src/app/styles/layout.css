/* How a screen is set out, and its text. */

.column {
  max-width: var(--column);
  margin-inline: auto;
  padding: var(--gutter) max(var(--gutter), var(--ion-safe-area-right)) calc(2rem + var(--ion-safe-area-bottom))
    max(var(--gutter), var(--ion-safe-area-left));
  overflow-wrap: anywhere;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.875rem;
}

.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8.5rem, 100%), 1fr));
  gap: 0.875rem 0.75rem;
}

/* A field's problem takes the width of the row, under the field and its neighbour. */
:is(.pair, .row) > app-field:has(> .problem) {
  display: contents;

  > .problem {
    /* A flex row numbers its lines of fields, so that the problem follows the whole line. */
    order: calc(var(--line) + 1);
    flex-basis: 100%;
    grid-column: 1 / -1;
    margin-top: -0.625rem;

    &::before {
      content: attr(data-label) ' · ';
    }
  }
}

.pair:has(> app-field > .problem) {
  grid-auto-flow: dense;
  grid-template-columns: repeat(auto-fit, minmax(clamp(min(8.5rem, 100%), 40%, 100%), 1fr));
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
}

.as-typed {
  white-space: pre-line;
}

/* Each paragraph that a user typed runs in its own direction. Names stay at the left, beside their figures. */
.as-typed,
.row strong,
.facts dd,
.heading h2,
.title {
  unicode-bidi: plaintext;
}

.row strong,
.facts dd,
.title {
  text-align: left;
}

.amount {
  white-space: nowrap;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding: 3rem 1.5rem;
  color: var(--muted);
  text-align: center;

  h2 {
    color: var(--ink);
    font-size: 1.375rem;
  }
}

.title {
  font-size: 1.625rem;
}

/* Lines up with the inputs beside it, not with their labels. */
.at-foot {
  align-self: end;
}

/* Shown until the script has run. It also has the browser fetch the headings' font meanwhile. */
.launching {
  padding-top: 40vh;
  font: 600 2rem var(--serif);
  text-align: center;
}

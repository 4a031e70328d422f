article {
  container-type: inline-size;
  overflow-x: auto;
  padding: clamp(12px, 3vw, 32px);
  border: 1px solid var(--hairline);
  background: var(--paper);
  overflow-wrap: anywhere;
}

.stretch {
  min-width: min-content;
}

.stretch + .stretch {
  content-visibility: auto;
}

/* A field below the sheet can be scrolled to only if the sheet has its real height. */
:host:has(~ :focus-within) .stretch {
  content-visibility: visible;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 1rem;
  padding-bottom: 0.25rem;
  border-bottom: var(--double-rule);

  /* At a large text size, a long German word must still fit its line. */
  h2 {
    font-size: min(1.375rem, 11cqi);
  }
}

.name,
.hotel,
.detail {
  text-align: left;
}

.name {
  margin-top: 0.5rem;
  font-size: 1.375rem;
}

.dates {
  margin: 0.125rem 0 0.375rem;
  font-size: 0.9375rem;
}

.heading {
  min-height: 2.25rem;
  margin-top: 0.875rem;
}

.stretch:first-child > .heading:first-child {
  margin-top: 0;
}

.text {
  display: block;
  margin-top: 0.5rem;
}

.box {
  margin-top: 0.5rem;
  padding: 0.5rem 0.75rem;
  border: 2px solid var(--ink);
}

.box-title {
  font: 600 min(1rem, 8cqi) var(--serif);
}

.strong {
  font-weight: 700;
}

.function {
  margin-top: 0.5rem;
  padding: 0.375rem 8px;
  border-bottom: 0;
  outline-offset: -2px;
  background: var(--ground);

  h3 {
    font: inherit;
    font-weight: 700;
  }
}

.hours {
  margin-right: 0.25rem;
}

.detail {
  font-size: 0.9375rem;
}

.stamp {
  white-space: normal;
}

table {
  width: 100%;
  font-size: 0.9375rem;
}

caption,
th {
  padding: 0.375rem 0.25rem 0;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: left;
}

td {
  padding: 0.3125rem 0.25rem;
  vertical-align: baseline;
}

tbody tr + tr {
  border-top: 1px solid var(--hairline);
}

.marked {
  background: var(--caution-wash);
}

.is-time,
.is-count,
.is-amount {
  width: 1%;
  white-space: nowrap;
}

.is-time {
  min-width: 3rem;
}

.is-count,
.is-amount {
  text-align: right;
}

td.is-count {
  min-width: 2.5rem;
  font-weight: 700;
}

.is-amount {
  padding-left: 0.5rem;
}

td.is-amount {
  font-size: 0.875rem;
}

td.is-text {
  min-width: 5rem;
  white-space: pre-line;
}

.note {
  font-weight: 700;
}

.description {
  color: var(--muted);
  font-size: 0.875rem;
  font-style: italic;
}

/* With no room for four columns, a priced item has a line to itself. */
@container (width < 20rem) {
  .priced tr {
    display: grid;
    grid-template-columns: auto 1fr 1fr;
    align-items: baseline;

    > * {
      width: auto;
    }

    .is-text {
      grid-area: 1 / 1 / auto / -1;
      padding-bottom: 0;
    }

    .is-count {
      text-align: left;
    }
  }
}

/* At a large text size, a fact goes under its label, an amount under its price, and an item under its time. */
@container (width < 15rem) {
  .facts {
    display: block;

    dt {
      padding-bottom: 0;
      border: 0;
    }

    dd {
      padding-top: 0;
    }
  }

  .function::after {
    content: none;
  }

  .priced tr {
    grid-template-columns: auto 1fr;

    > :last-child {
      grid-column: 1 / -1;
      padding-top: 0;
    }
  }

  .timed tr {
    display: flex;
    flex-wrap: wrap;

    > * {
      width: auto;
    }

    .is-text {
      flex: 100%;
    }

    td:not(.is-text) {
      padding-bottom: 0;
    }

    td:empty {
      display: none;
    }
  }
}

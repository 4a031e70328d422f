/* Ruled headings, rows and totals. */

.grow {
  flex: 1;
  min-width: 0;
}

ion-footer .grow {
  flex: auto;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 0.5rem;
  min-height: var(--target);
  margin-top: 1.25rem;
  border-bottom: 1px solid var(--ink);

  h2,
  h3 {
    font-size: 1.125rem;
  }

  &:first-child {
    margin-top: 0;
  }
}

.stack > .heading {
  margin-top: 0.25rem;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  width: 100%;
  min-height: var(--target);
  padding: 0.5rem 0;
  border-bottom: 1px solid var(--hairline);
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;

  strong {
    font-weight: 600;
  }

  .grow > * {
    display: block;
  }

  .grow > .marks {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.125rem 0.375rem;
    margin-top: 0.25rem;

    .amount {
      margin-left: auto;
    }
  }
}

/* An amount goes under a label that has no room beside it. */
.charge {
  flex-wrap: wrap;
  justify-content: end;
  row-gap: 0;

  .grow {
    min-width: min-content;
    overflow-wrap: normal;
  }
}

a.row::after {
  content: '';
  flex: none;
  width: 0.5rem;
  height: 0.5rem;
  margin-right: 0.25rem;
  border: solid var(--muted);
  border-width: 1.5px 1.5px 0 0;
  rotate: 45deg;
}

/* Large text takes a link's whole width, and what stood beside it goes above or below. */
a.row.wraps {
  position: relative;
  flex-wrap: wrap;
  row-gap: 0;
  padding-right: 1.5rem;

  &::after {
    position: absolute;
    right: 0;
  }

  > .grow {
    flex-basis: 9rem;
  }

  > .amount {
    margin-left: auto;
  }
}

:is(a.row, button.row):active {
  background: var(--pressed);
}

@media (hover: hover) {
  :is(a.row, button.row):hover {
    background: var(--pressed);
  }
}

.total {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 0.75rem;
  padding: 0.625rem 0;
  border-bottom: var(--double-rule);

  > :first-child {
    flex: 1 1 8rem;
  }

  .amount {
    margin-left: auto;
    font: 600 1.375rem var(--serif);
  }
}

.facts {
  display: grid;
  grid-template-columns: minmax(min-content, 28%) minmax(50%, 1fr);

  dt,
  dd {
    padding: 0.5rem 0;
    border-bottom: 1px solid var(--hairline);
  }

  dt {
    padding-right: 0.75rem;
    color: var(--muted);
    font-size: 0.875rem;
    line-height: 1.35rem;
    overflow-wrap: break-word;
  }

  dd {
    white-space: pre-line;
  }
}

.subtotal {
  display: grid;
  flex: 1;

  b {
    font: 600 1.125rem var(--serif);
  }
}

.divider {
  padding-block: 0.875rem 0.375rem;
  border-bottom: 1px solid var(--ink);
  font-size: 1.125rem;
  line-height: 1.35;
}

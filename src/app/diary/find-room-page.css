.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 0.875rem 2.5rem;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;

  .segments label {
    min-width: 2.375rem;
  }
}

/* The form has to leave room for its answer, so its choices are set closer than elsewhere. */
:host ::ng-deep .segments label {
  padding: 0 0.25rem;
  font-size: 0.8125rem;
}

.lead {
  display: flex;
  flex-wrap: wrap;

  > * {
    flex: 1 1 4rem;
    min-width: 0;
  }

  > :last-child {
    flex: 2 1 11rem;
  }
}

legend {
  margin-bottom: 0.25rem;
  padding: 0;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

@media (min-width: 64rem) {
  .column {
    grid-template-columns: 26rem minmax(0, 1fr);
  }

  .stack {
    position: sticky;
    top: var(--gutter);
  }
}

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

  label {
    min-width: var(--target);
    padding: 0;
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

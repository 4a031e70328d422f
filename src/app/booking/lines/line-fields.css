:host {
  display: block;
  border-bottom: 1px solid var(--hairline);
}

.row {
  flex-wrap: wrap;
  align-items: start;
  padding-bottom: 0;
  border: 0;

  .grow {
    min-width: 9rem;
  }

  app-field {
    width: 5.5rem;
  }
}

.message,
:host > app-field {
  margin-block: 0.5rem;
}

.cluster {
  justify-content: space-between;
  row-gap: 0;
}

.pair {
  margin-block: 0.25rem;

  &:last-child {
    margin-bottom: 0.875rem;
  }
}

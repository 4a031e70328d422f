.report {
  --year-before: color-mix(in srgb, var(--edge) 70%, var(--ground));
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem 3rem;
}

.across {
  grid-column: 1 / -1;
}

section {
  margin-top: 0.75rem;
}

section > select {
  display: block;
  height: calc(max(var(--target), 2.75rem) + 2px);
}

section > app-figure-list {
  margin-top: 0.25rem;
}

@media (min-width: 64rem) {
  .report {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  app-period-picker {
    column-gap: 3rem;
  }

  [footer] {
    justify-content: end;

    .grow {
      flex: 0 1 16rem;
    }
  }
}

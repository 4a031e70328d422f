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

.breakdown {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.75rem;

  label {
    font-weight: 600;
  }

  select {
    flex: 1 1 12rem;
    width: 0;
    height: calc(max(var(--target), 2.75rem) + 2px);
    text-overflow: ellipsis;
  }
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

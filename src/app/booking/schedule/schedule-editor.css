.heading {
  flex-wrap: wrap;
  row-gap: 0;
}

.open:not(.listed),
.button {
  margin-top: 0.875rem;
}

.listed {
  padding-block: 0.25rem;
  border-bottom: 1px solid var(--hairline);

  &.open {
    padding-left: 0.625rem;
    border-left: 3px solid var(--ink);
  }
}

app-block-row {
  display: block;
}

.cluster {
  gap: 0 0.5rem;
}

.action {
  max-width: 100%;
  text-align: start;
}

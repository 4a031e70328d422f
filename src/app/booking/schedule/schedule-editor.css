.open:not(.listed),
ion-button[expand] {
  margin-top: 0.875rem;
}

.listed {
  padding-block: 0.25rem;
  border-bottom: 1px solid var(--hairline);

  &.open {
    margin-left: calc(-0.5rem - 3px);
    padding-left: 0.5rem;
    border-left: 3px solid var(--ink);
  }
}

app-block-row {
  display: block;
}

.open app-block-row {
  margin-bottom: 0.5rem;
}

.cluster {
  justify-content: space-between;
  gap: 0;
}

ion-button[fill='clear'] {
  text-align: start;
}

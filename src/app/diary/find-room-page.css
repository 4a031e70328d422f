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
}

/* The form has to leave room for its answer, so its choices are set closer than elsewhere. */
.stack {
  --segment-padding: 0.25rem;
  --segment-text: 0.8125rem;
}

/* These look like segments, but any number of them can be chosen. */
.weekdays {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  border: 1px solid var(--ink);
  background: var(--ink);

  label {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    min-width: 2.375rem;
    min-height: var(--target);
    padding: 0 var(--segment-padding);
    background: var(--ground);
    font-size: var(--segment-text);
    font-weight: 600;
  }

  label:has(:checked) {
    background: var(--ink);
    color: var(--ground);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    appearance: none;
    cursor: pointer;
  }
}

.lead {
  display: flex;
  flex-wrap: wrap;

  > * {
    --line: 0;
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

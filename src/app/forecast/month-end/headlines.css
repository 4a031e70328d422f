:host {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  border: 1px solid var(--hairline);
  border-top: 2px solid var(--ink);
  background: var(--hairline);
}

div {
  display: flex;
  flex: 1 1 6.5rem;
  flex-direction: column;
  background: var(--paper);

  &:first-child {
    flex: 2 1 20rem;

    b {
      font-size: min(2rem, 8vw);
    }

    .change {
      flex-basis: auto;
    }
  }
}

button {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: start;
  align-items: baseline;
  gap: 0 0.5rem;
  min-height: var(--target);
  padding: 0.625rem 0.5rem 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  overflow-wrap: normal;

  &:active {
    background: var(--pressed);
  }

  @media (hover: hover) {
    &:hover {
      background: var(--pressed);
    }
  }
}

.label {
  flex-basis: 100%;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

b {
  font: 600 min(1.375rem, 8vw) var(--serif);
}

.change {
  flex-basis: 100%;
  font-size: 0.8125rem;
  font-weight: 600;
}

.up {
  color: var(--good);
}

.down {
  color: var(--danger);
}

.before {
  flex: none;
  align-content: center;
  align-items: center;
  padding-block: 0.25rem;
  color: var(--muted);
  font-size: 0.75rem;
}

@media (min-width: 64rem) {
  .change {
    flex-basis: auto;
  }

  .before {
    font-size: 0.875rem;
  }

  button {
    padding-inline: 1rem;
  }

  b {
    font-size: 2rem;
  }
}

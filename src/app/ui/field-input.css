:host {
  display: block;
  min-width: 0;
}

/* It takes the field's place in a row, while the field's problem has a line of its own there. */
.box {
  flex: inherit;
  order: inherit;
  width: inherit;
  min-width: 0;
}

.label {
  display: block;
  margin-bottom: 0.25rem;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.flag {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: var(--target);
}

.about {
  margin-top: 0.25rem;
  color: var(--muted);
  font-size: 0.8125rem;
}

.problem {
  color: var(--danger);
  font-weight: 600;
}

/* Buttons and inputs. */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--target);
  padding: 0.25rem 0.875rem;
  border: 1px solid var(--ink);
  border-radius: 2px;
  background: var(--ink);
  color: var(--ground);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;

  &:active {
    background: var(--muted);
  }

  &.outline {
    border-color: currentColor;
    background: none;
    color: var(--ink);

    &:active {
      background: var(--pressed);
    }
  }

  &.danger {
    color: var(--danger);
  }

  &.wide {
    width: 100%;
  }

  &:disabled {
    opacity: 0.5;
  }
}

/* A button that reads as a link. */
.action {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  min-width: var(--target);
  min-height: var(--target);
  padding: 0 0.25rem;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.input {
  width: 100%;
  min-width: 0;
  min-height: var(--target);
  padding: 0.5rem 0.625rem;
  border: 1px solid var(--edge);
  border-radius: 2px;
  background: var(--paper);
  color: var(--ink);
  font: inherit;
  /* iOS zooms the page for anything smaller. */
  font-size: max(1rem, 16px);

  &::placeholder {
    color: var(--muted);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &:disabled {
    background: var(--pressed);
    color: var(--muted);
    opacity: 1;
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
}

input.input {
  appearance: none;
}

/* Safari ignores a select's min-height. */
input[type='checkbox'] {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
  accent-color: var(--ink);
}

select.input {
  height: max(var(--target), 2.75rem);
}

.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  border: 1px solid var(--ink);
  background: var(--ink);
  white-space: nowrap;

  label {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    min-width: 3.125rem;
    min-height: var(--target);
    padding: 0 0.5rem;
    background: var(--ground);
    font-size: 0.9375rem;
    font-weight: 600;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    font: inherit;
    appearance: none;
    cursor: pointer;
  }

  label:has(:checked) {
    background: var(--ink);
    color: var(--ground);
  }
}

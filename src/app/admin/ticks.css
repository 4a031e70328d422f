/* A captioned group of checkboxes. */
:host {
  display: contents;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend,
.caption {
  display: block;
  padding: 0 0 0.25rem;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.tick {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  box-sizing: border-box;
  min-height: var(--target);
  padding-block: 0.375rem;
  overflow-wrap: anywhere;

  &:active {
    background: var(--pressed);
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(10rem, 100%), 1fr));
  column-gap: 0.75rem;
}

summary {
  box-sizing: border-box;
  min-height: var(--target);
  padding-block: 0.6875rem;
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;

  &:active {
    background: var(--pressed);
  }
}

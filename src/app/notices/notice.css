/* A line that leads somewhere, with its buttons beside it or, where there is no room, below. */
.message {
  justify-content: end;
  gap: 0 0.5rem;
  padding-block: 0.25rem;
  font-size: 0.875rem;

  ion-button {
    margin-block: 0;
  }
}

a {
  display: flex;
  flex: 1 1 12rem;
  align-items: center;
  min-height: var(--target);
  color: inherit;
  text-decoration: none;

  &:active {
    text-decoration: underline;
  }
}

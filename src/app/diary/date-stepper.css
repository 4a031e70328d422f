:host {
  display: flex;
  align-items: center;
}

.date {
  flex: 1 1 5.5rem;
  width: 5.5rem;
  min-width: 0;
  padding: 0;

  &.action {
    font: 600 1rem/1.1 var(--serif);
    text-decoration: underline dotted var(--edge);
  }

  &.input {
    padding-inline: 2px;
  }
}

.step::before {
  content: '';
  width: 0.625rem;
  height: 0.625rem;
  border: solid;
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}

.step.back::before {
  rotate: -135deg;
}

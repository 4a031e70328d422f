:host {
  display: flex;
  align-items: center;
}

.date {
  flex: 1 1 5.5rem;
  width: 5.5rem;
  min-width: 0;
}

ion-button.date {
  --padding-start: 0;
  --padding-end: 0;
  font: 600 1rem/1.1 var(--serif);
  text-decoration: underline dotted var(--edge);
}

input.date {
  padding: 0 2px;
}

/* Ionic's buttons and dialogs in the theme's shapes. */

ion-button.button {
  --border-radius: 2px;
  --border-width: 1px;
  --box-shadow: none;
  --padding-start: 0.875rem;
  --padding-end: 0.875rem;
  --padding-top: 0.25rem;
  --padding-bottom: 0.25rem;
  min-height: var(--target);
  margin: 0;
  font-size: 0.9375rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

ion-button.danger {
  --color: var(--danger);
  --border-color: var(--danger);
}

ion-button::part(native):focus-visible,
ion-back-button::part(native):focus-visible,
ion-tab-button::part(native):focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--ground);
}

ion-alert .alert-wrapper.alert-wrapper {
  border-radius: 2px;
}

ion-alert .alert-button.alert-button {
  min-height: var(--target);
  font-weight: 600;
  text-transform: none;
}

ion-alert .alert-button.alert-button-role-destructive {
  color: var(--danger);
}

html ion-action-sheet[class] {
  --background: var(--paper);
  --color: var(--muted);
  --button-color: var(--ink);
}

ion-action-sheet .action-sheet-destructive.action-sheet-button {
  color: var(--danger);
}

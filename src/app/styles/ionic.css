/* Ionic's dialogs in the theme's shapes. */

ion-tab-button::part(native):focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--ground);
}

html ion-alert[class] {
  --max-width: min(17.5rem, 100vw - 32px);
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

/* Ionic ignores taps on a screen until it has slid into place. Second taps are judged in double-taps.ts instead. */
ion-router-outlet > .ion-page[style*='z-index: 101'],
/* Where nothing slides, turning taps off and on again would only restyle both screens twice. */
.md ion-router-outlet > .ion-page {
  pointer-events: auto !important;
}

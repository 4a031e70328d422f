/* Ionic's frame and dialogs in the theme's shapes, through documented variables and the app's own classes. */

ion-toolbar {
  --background: var(--ground);
  --color: var(--ink);
  --min-height: 0;
  --padding-top: 0;
  --padding-bottom: 0;
  --padding-start: 0;
  --padding-end: 0;
}

ion-alert.dialog {
  --max-width: min(21rem, 100vw - 32px);

  .answer {
    min-height: var(--target);
    font-weight: 600;
    text-transform: none;
  }
}

ion-modal.dialog {
  --width: min(24rem, 100vw - 32px);
  --height: auto;
  --max-height: calc(100% - 32px - var(--ion-safe-area-top, 0px) - var(--ion-safe-area-bottom, 0px));
  --overflow: auto;
  --background: var(--paper);
  --backdrop-opacity: 0.32;
  --box-shadow: none;
  --border-radius: 0;

  > .ion-page {
    position: static;
    contain: none;
  }
}

ion-action-sheet.dialog {
  --background: var(--paper);
  --color: var(--muted);
  --button-color: var(--ink);
}

:is(ion-alert, ion-action-sheet).dialog .answer.danger {
  color: var(--danger);
}

/* Ionic ignores taps on a screen until it has slid into place. Second taps are judged in double-taps.ts instead. */
ion-router-outlet > .ion-page:not(.leaving),
/* Where nothing slides, turning taps off and on again would only restyle both screens twice. */
.md ion-router-outlet > .ion-page {
  pointer-events: auto !important;
}

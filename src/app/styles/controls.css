/* Buttons, inputs and segments. Ionic's are styled through their documented variables and parts. */

ion-button {
  --background: var(--ink);
  --color: var(--ground);
  --border-color: var(--ink);
  --border-width: 1px;
  --border-style: solid;
  --border-radius: 2px;
  --box-shadow: none;
  --padding-top: 0.25rem;
  --padding-bottom: 0.25rem;
  --padding-start: 0.875rem;
  --padding-end: 0.875rem;
  --background-hover-opacity: 0;
  --background-focused-opacity: 0;
  --background-activated-opacity: 0;
  --color-hover: var(--color);
  --color-focused: var(--color);
  --color-activated: var(--color);
  --transition: none;
  display: inline-grid;
  max-width: 100%;
  min-height: var(--target);
  margin: 0;
  font-size: 0.9375rem;
  font-weight: 600;
  letter-spacing: 0;
  line-height: 1.2;
  text-transform: none;
  overflow-wrap: normal;

  &:active {
    --background: var(--muted);
  }

  &[expand='block'] {
    display: grid;
  }

  &[fill='outline'] {
    --border-color: var(--color);
    --color: var(--ink);
  }

  /* It reads as a link, in the colour of the words around it. */
  &[fill='clear'] {
    --border-width: 0;
    --padding-top: 0;
    --padding-bottom: 0;
    --padding-start: 0.25rem;
    --padding-end: 0.25rem;
    --color: currentColor;
    flex: none;
    min-width: var(--target);
    text-decoration: underline;
    text-underline-offset: 3px;
  }

  /* Ionic's iOS mode would fade it under the pointer. */
  &[fill]:not([disabled]) {
    opacity: 1;
  }

  &[fill] {
    --background: none;

    &:active {
      --background: var(--pressed);
    }

    @media (hover: hover) {
      &:hover {
        --background: var(--pressed);
      }
    }
  }

  &.danger {
    --color: var(--danger);
  }

  &:has(> [slot='icon-only']) {
    --padding-start: 0;
    --padding-end: 0;
    min-width: var(--target);
  }

  > [slot='icon-only'] {
    font-size: 1.5rem;
  }
}

/* The same in a toolbar as on the page. */
ion-button::part(native) {
  border-color: var(--border-color);
  background: var(--background);
  color: inherit;
  line-height: inherit;
}

ion-button::part(native):focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

ion-icon {
  --ionicon-stroke-width: 36px;
}

/* The word that says what a tap on its row does. */
.row-action {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: var(--target);
  min-height: var(--target);
  padding: 0 0.25rem;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
}

/* The box of an input, be it Ionic's or one of the platform's pickers. */
:is(input, select, ion-input, ion-textarea, app-search-box).input {
  width: 100%;
  min-width: 0;
  min-height: var(--target);
  border: 1px solid var(--edge);
  border-radius: 2px;
  background: var(--paper);
  color: var(--ink);
  font: inherit;
  /* iOS zooms the page for anything smaller. */
  font-size: max(1rem, 16px);

  &:is(:focus-visible, :has(:where(input, textarea):focus)) {
    outline: 2px solid var(--ink);
    outline-offset: -1px;
  }

  &:is(:disabled, :has(:where(input, textarea):disabled)) {
    background: var(--pressed);
    color: var(--muted);
    opacity: 1;
  }

  &:is([aria-invalid='true'], :has([aria-invalid='true'])) {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
}

:is(input, select).input {
  padding: 0.5rem 0.625rem;
}

input.input {
  appearance: none;
}

/* Safari ignores a select's min-height. */
select.input {
  height: max(var(--target), 2.75rem);
}

:is(ion-input, ion-textarea).input {
  --padding-start: 0.625rem;
  --padding-end: 0.625rem;
  --highlight-height: 0;
  --highlight-color-valid: var(--ink);
  z-index: 0;
}

ion-input.input {
  /* Ionic gives the text this height, and the border adds to it. */
  min-height: calc(max(var(--target), 2.75rem) - 2px);
}

ion-textarea.input {
  --padding-top: 0.5rem;
  --padding-bottom: 0.5rem;
  max-height: 14rem;
  overflow-y: auto;
}

input[type='checkbox'] {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
  accent-color: var(--ink);
}

/* Choices wrap onto further lines, so that none is ever cut short. */
ion-segment {
  --background: var(--ink);
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  border: 1px solid var(--ink);
}

ion-segment-button {
  --background: var(--ground);
  --background-checked: var(--ink);
  --background-hover-opacity: 0;
  --background-focused-opacity: 0;
  --color: var(--ink);
  --color-checked: var(--ground);
  --indicator-height: 0;
  --padding-start: var(--segment-padding, 0.5rem);
  --padding-end: var(--segment-padding, 0.5rem);
  --transition: none;
  flex: auto;
  min-width: var(--segment-width, 3.125rem);
  max-width: none;
  min-height: var(--target);
  font-size: var(--segment-text, 0.9375rem);
  font-weight: 600;
  letter-spacing: 0;
  line-height: 1.2;
  text-transform: none;
}

ion-segment-button::part(native) {
  color: inherit;
  pointer-events: auto;
  cursor: pointer;
}

:is(ion-segment-button, ion-tab-button)::part(native):focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--ground);
}

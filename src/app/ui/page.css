:host {
  background: var(--ground);
}

:host(.desk) {
  --column: 78rem;
}

header {
  padding: var(--ion-safe-area-top) var(--ion-safe-area-right) 0 var(--ion-safe-area-left);
  border-bottom: var(--double-rule);
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.5rem;
  max-width: var(--column);
  min-height: 3.5rem;
  margin-inline: auto;
  padding-inline: var(--gutter);

  &.wide {
    max-width: none;
  }
}

h1 {
  display: -webkit-box;
  flex: 1;
  min-width: 3.75rem;
  overflow: hidden;
  font-size: min(1.375rem, 8vw);
  line-height: 1.25;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.back {
  margin-inline: -0.75rem -0.375rem;

  svg {
    width: 1.5rem;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
  }
}

.sync {
  text-decoration: none;
  display: flex;
  align-items: center;
  min-height: var(--target);
}

@media (max-width: 23rem) {
  .sync .stamp {
    width: min-content;
    min-width: 5rem;
    line-height: 1.25;
    white-space: normal;
  }
}

/* With a connection a save is confirmed in a moment, and a count that flashed would only distract. */
.sync.expected {
  animation: appear 0s 0.4s backwards;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}

footer:has(> *) {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.875rem;
  padding: 0.625rem max(var(--gutter), var(--ion-safe-area-left), (100% - var(--column)) / 2 + var(--gutter))
    calc(0.625rem + var(--ion-safe-area-bottom));
  border-top: 1px solid var(--ink);
}

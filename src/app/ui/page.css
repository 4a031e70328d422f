:host {
  background: var(--ground);
}

:host(.desk) {
  --column: 78rem;
}

ion-header {
  border-bottom: var(--double-rule);
}

.banners {
  padding-inline: var(--ion-safe-area-left) var(--ion-safe-area-right);
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.5rem;
  width: 100%;
  max-width: var(--column);
  min-height: 3.5rem;
  margin-inline: auto;
  padding: 0.25rem var(--gutter);

  &.wide {
    max-width: none;
  }
}

/* Where both do not fit, the stamp goes under the heading, and the bar keeps its height. */
.named {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 0.5rem;
  max-width: 100%;
}

h1 {
  flex: 1;
  max-width: 100%;
  font-size: min(1.375rem, 7vw);
  line-height: 1.25;
  overflow-wrap: break-word;
}

.back {
  margin-inline: -12px -6px;
}

.sync {
  text-decoration: none;
  display: flex;
  align-items: center;
  /* A thumb's height, without taking the room. */
  margin-block: -12px;
  padding-block: 11px;

  .stamp {
    white-space: normal;
  }
}

@media (max-width: 22rem) {
  .wide h1 {
    font-size: min(1.0625rem, 7vw);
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

ion-footer {
  border-top: 1px solid var(--ink);

  &:not(:has(.foot > *)) {
    display: none;
  }
}

.foot {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.875rem;
  max-width: var(--column);
  margin-inline: auto;
  padding: 0.625rem var(--gutter);
}

/* A refusal can list dozens of events, and must leave room for the form that puts it right. */
.problem {
  max-height: 25vh;
  overflow-y: auto;
}

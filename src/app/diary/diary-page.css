.diary {
  display: grid;
  grid-template: 'controls' auto 'grid' minmax(0, 1fr) 'legend' auto / minmax(0, 1fr);
  height: 100%;
  container-type: inline-size;
  padding-inline: var(--ion-safe-area-left) var(--ion-safe-area-right);
}

/* Four views, beside the heading and the Offline stamp. */
@media (max-width: 30rem) {
  app-segments {
    --segment-padding: 6px;
    --segment-text: min(0.875rem, 6vw);
    --segment-width: var(--target);
  }
}

@media (max-width: 22rem) {
  app-segments {
    --segment-padding: 3px;
    --segment-text: min(0.8125rem, 6vw);
  }
}

.controls {
  display: flex;
  flex-wrap: wrap;
  grid-area: controls;
  align-items: center;
  padding: 0.25rem var(--gutter) 0.25rem 0;
}

app-date-stepper {
  flex: auto;
  max-width: 21rem;
  margin-right: 0.5rem;
}

.find {
  --padding-start: 0.5rem;
  --padding-end: 0.5rem;
  min-width: var(--target);
  margin-left: auto;
  font-size: 0.8125rem;
  line-height: 1.1;
  text-align: start;

  ion-icon {
    flex: none;
    font-size: 1.125rem;
  }

  span {
    margin-left: 0.375rem;
  }

  @container (max-width: 30rem) {
    span {
      width: min-content;
      min-width: 3.3125rem;
    }
  }

  @container (max-width: 23.5rem) {
    span {
      display: none;
    }
  }
}

.scroller {
  grid-area: grid;
  overflow: auto;
  overscroll-behavior: none;
  scroll-padding-top: var(--target);
  border-top: 1px solid var(--ink);
  contain: strict;
}

/* Until the month is drawn, the end of the list would be in sight, and ask for more venues. */
.more:first-child {
  display: none;
}

.more {
  position: sticky;
  left: 0.5rem;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  grid-area: legend;
  align-items: center;
  justify-content: center;
  gap: 0.25rem 0.375rem;
  padding: 0.25rem;
  border-top: 1px solid var(--hairline);

  .closure::before {
    content: '× ' / '';
  }

  /* Any larger, and it would leave the grid no room. */
  .stamp {
    font-size: min(0.6875rem, 14px);
    line-height: 1.64;
  }
}

@media (min-width: 64rem) {
  .diary {
    grid-template: 'controls legend' auto 'grid grid' minmax(0, 1fr) / minmax(0, 1fr) auto;
  }

  .find {
    --padding-start: 0.875rem;
    --padding-end: 0.875rem;
    margin-left: 0.5rem;
    font-size: 0.9375rem;
  }

  .scroller:has(> app-week-grid) {
    display: grid;
    grid-template: 1fr auto / minmax(0, 1fr);
  }

  .more {
    justify-self: start;
  }

  .legend {
    padding-right: var(--gutter);
    border: 0;
  }
}

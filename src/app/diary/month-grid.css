:host {
  min-width: calc(var(--weeks) * 3.25rem);
}

.line {
  grid-template-columns: repeat(var(--weeks), minmax(0, 1fr));
}

.week {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  align-items: stretch;
  background: none;

  &:enabled:active {
    background: var(--pressed);
  }
}

.day {
  display: flex;
  flex-direction: column;
  gap: 1px;
  padding-block: 1px;
  border-right: 1px solid var(--hairline);
  color: var(--muted);
  font-size: 0.625rem;
  line-height: 1.2;
  text-align: center;
  white-space: nowrap;

  /* Saturday and Sunday. */
  &:nth-child(n + 6) {
    background: color-mix(in srgb, var(--pressed) 60%, transparent);
  }
  &:last-child {
    border-right-color: var(--edge);
  }
}

/* A Saturday that is still to be had shows its date. */
.line:not(.top, .inactive) .day:nth-child(6):not(:has(.block:not(.overnight)))::after {
  content: attr(data-day);
  margin-block: auto;
  color: var(--ink);
  font-weight: 600;
}

.top .day {
  justify-content: center;

  &::before {
    content: attr(data-initial);
  }
  &.today {
    background: var(--ink);
    color: var(--ground);
  }
}

.block {
  --band: 3px;
  flex: 1;
  min-height: 0.375rem;
  max-height: 50%;

  &.all-day {
    max-height: none;
  }
  &.overnight {
    flex: none;
    min-height: 0.25rem;
  }
  &.evening:not(.evening + *) {
    margin-top: auto;
  }
  &.tentative:not(.shade) {
    background-size: 100%;
  }
  &.shade.tentative {
    background-size: var(--band) 100%;
  }
  &.closure::after {
    content: '×';
  }
  &.closure {
    align-content: center;
    font-style: normal;
  }
}

/* Each venue's name stands above its days, which then have the screen's whole width. */
@media (max-width: 63.99rem) {
  .line > .venue {
    --venue: 100cqw;
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: baseline;
    gap: 0 0.5rem;
    width: fit-content;
    max-width: 100cqw;
    padding-block: 0.25rem 0.125rem;
    border: 0;
    background: none;
    pointer-events: none;
  }
  .top > .venue {
    display: none;
  }
  .line:not(.top) {
    background: var(--ground);

    /* It takes taps on the name too. */
    .week {
      min-height: max(var(--target), 2.75rem);
      margin-top: -1rem;
      padding-top: 1rem;
      background: var(--paper) content-box;

      &:enabled:active {
        background: var(--pressed);
      }
    }
    .day {
      border-top: 1px solid var(--hairline);
    }
  }
  .week {
    grid-template-columns: repeat(5, minmax(0, 1fr)) minmax(0, 1.75fr) minmax(0, 1fr);
  }
  .top .week {
    border-right: 1px solid var(--edge);

    &::before {
      content: attr(data-days);
      grid-column: 1 / -1;
      align-self: end;
      color: var(--ink);
      font: 600 1rem/1.3 var(--serif);
      text-align: center;
    }
  }
  .top .day {
    border: 0;

    /* Tuesday and Thursday give way to their neighbours. */
    &:is(:nth-child(2), :nth-child(4)):not(.today)::before {
      content: none;
    }
  }
}

@media (min-width: 64rem) {
  .line {
    grid-template-columns: var(--venue) repeat(var(--weeks), minmax(0, 1fr));
  }
  .day {
    padding-inline: 1px;
    font-size: 0.6875rem;
  }
  .top .day::after {
    content: attr(data-day);
    font: 600 0.9375rem/1.1 var(--serif);
  }
  .top .day:not(.today, .outside)::after {
    color: var(--ink);
  }
  .top .outside::after {
    font: inherit;
    line-height: 1.03rem;
  }
  .block {
    --band: 5px;
  }
  @media (hover: hover) {
    .week:enabled .day:hover {
      box-shadow: inset 0 0 0 1px var(--ink);
    }
  }
}

:host {
  --weekend: color-mix(in srgb, var(--pressed) 60%, var(--paper));
  min-width: calc(var(--weeks) * 3.25rem);
}

.top {
  grid-template-columns: repeat(var(--weeks), minmax(0, 1fr));
}

button {
  background: none;
  font-size: 0.625rem;
  line-height: 1.2;
  text-align: center;
  white-space: nowrap;

  &:enabled:active {
    background: color-mix(in srgb, var(--ink) 15%, transparent);
  }
}

.week {
  display: grid;
  grid-template-columns: repeat(5, var(--day)) minmax(0, 1fr) var(--day);
  align-items: stretch;
  box-shadow: inset -1px 0 var(--edge);
}

/* Each week's end, its weekend, and the rules between its days. */
.weeks {
  position: relative;
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  background-image:
    linear-gradient(
      to left,
      var(--edge) 1px,
      var(--weekend) 0 var(--day),
      var(--hairline) 0 calc(var(--day) + 1px),
      var(--weekend) 0 calc(100% - 5 * var(--day)),
      transparent 0
    ),
    repeating-linear-gradient(to right, var(--paper) 0 calc(var(--day) - 1px), var(--hairline) 0 var(--day));
  background-size: calc(100% / var(--weeks)) 100%;
}

/* Its only text is a free Saturday's date. */
.cell {
  position: relative;
  padding-inline: calc(5 * var(--day)) calc(var(--day) + 1px);
  color: var(--ink);
  font-weight: 600;
}

.day {
  align-content: center;
  color: var(--muted);

  /* As text, it would have to be part of its button's name. */
  &::before {
    content: attr(data-initial);
  }
  &:nth-child(n + 6) {
    background: var(--weekend);
  }
  &.today {
    background: var(--ink);
    color: var(--ground);
  }
}

svg {
  position: absolute;
  width: 100%;
  height: 100%;
}

.patterns {
  width: 0;
  height: 0;
}

path {
  vector-effect: non-scaling-stroke;
}

.shade,
.shade-of-hold {
  fill: var(--hairline);
}

.hold {
  fill: var(--hold);
}

.hold,
.shade-of-hold {
  stroke: var(--hold-edge);
  stroke-dasharray: 2 2;
}

.tentative {
  fill: url(#month-stripes);
}

.amber {
  fill: var(--tentative);
}

.stripe {
  fill: var(--on-light);
}

.definite {
  fill: var(--definite);
}

.closure {
  fill: var(--closure);
}

.cross {
  stroke: #fff;
}

.shade-cross {
  stroke: var(--ink);
}

/* Each venue's name stands above its days, which then have the screen's whole width. Saturday is the widest. */
@media (max-width: 63.99rem) {
  :host {
    --day: calc(100% / 7.75);
  }
  .line > .venue {
    --venue: 100cqw;
    display: flex;
    flex-wrap: wrap;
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
    display: block;
    background: var(--ground);
  }
  /* It takes taps on the name too. */
  .cell {
    min-height: var(--target);
    margin-top: -1rem;
    padding-top: 1.25rem;
  }
  .week::before {
    content: attr(data-days);
    grid-column: 1 / -1;
    align-self: end;
    color: var(--ink);
    font: 600 1rem/1.3 var(--serif);
  }
  /* Tuesday and Thursday give way to their neighbours. */
  .day:is(:nth-child(2), :nth-child(4)):not(.today)::before {
    content: none;
  }
}

@media (min-width: 64rem) {
  :host {
    --day: calc(100% / 7);
  }
  .line {
    grid-template-columns: var(--venue) minmax(0, 1fr);
  }
  .top {
    grid-template-columns: var(--venue) repeat(var(--weeks), minmax(0, 1fr));
  }
  button {
    font-size: 0.6875rem;
  }
  /* A day is no wider with large text. */
  .day {
    font-size: min(1em, 14px);
  }
  .day::after {
    content: attr(data-day);
    display: block;
    line-height: 1rem;
  }
  .day:not(.outside)::after {
    font: 600 min(0.9375rem, 16px) / 1rem var(--serif);
  }
  .day:not(.outside, .today)::after {
    color: var(--ink);
  }
  @media (pointer: fine) {
    .cell:enabled:hover::before {
      content: '';
      position: absolute;
      inset: 0 auto 0 calc(var(--pointed) * var(--day));
      width: var(--day);
      border: 1px solid var(--ink);
    }
  }
}

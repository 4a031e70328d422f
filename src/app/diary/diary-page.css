.diary {
  --least-venue: 5.75rem;
  /* Wide enough for the longest word of any venue's name, as far as the screen allows. */
  --venue: clamp(var(--least-venue), var(--longest-word) * 0.58rem + 1.125rem, max(40vw, 6.5rem));
  --hour: 3.75rem;
  --lane-height: 3.5rem;
  display: flex;
  flex-direction: column;
  height: 100%;
  padding-inline: var(--ion-safe-area-left) var(--ion-safe-area-right);
}

@media (min-width: 64rem) {
  .diary {
    --least-venue: 10rem;
  }
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem;
  padding: 0.375rem var(--gutter) 0.375rem 0.25rem;

  .input {
    flex: 1 1 9rem;
    max-width: 14rem;
  }

  :last-child {
    margin-left: auto;
  }
}

.scroller {
  position: relative;
  flex: 1;
  overflow: auto;
  overscroll-behavior: none;
  scroll-padding: var(--target) 0 0 var(--venue);
  border-top: 1px solid var(--ink);
  contain: strict;
}

.line {
  display: grid;
  min-width: min-content;
  border-bottom: 1px solid var(--hairline);
  background: var(--paper);
}

.week {
  grid-template-columns: var(--venue) repeat(7, minmax(6.125rem, 1fr));
}

.day {
  grid-template-columns: var(--venue) repeat(30, var(--hour));
}

.top {
  position: sticky;
  top: 0;
  z-index: 3;
  border-color: var(--ink);
  background: var(--ground);
}

.venue {
  position: sticky;
  left: 0;
  z-index: 2;
  padding: 0.5rem 0.375rem 0.5rem 0.625rem;
  border-right: 1px solid var(--ink);
  background: var(--ground);
  color: var(--muted);
  font-size: 0.75rem;
  overflow-wrap: anywhere;

  b {
    display: block;
    color: var(--ink);
    font: 600 0.875rem/1.2 var(--serif);
  }
}

:is(.venue, .block) b {
  text-align: left;
  unicode-bidi: plaintext;
}

.top .venue,
.head {
  display: flex;
  align-items: center;
  min-height: var(--target);
}

.head {
  padding: 0 0.375rem;
  border-right: 1px solid var(--hairline);
  background: none;
  color: var(--ink);
  font-size: 0.8125rem;
  font-weight: 600;

  &.today {
    background: var(--ink);
    color: var(--ground);
  }

  &.next-day {
    background: var(--pressed);
  }
}

.cell {
  display: flex;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
  padding: 2px;
  border-right: 1px solid var(--hairline);
}

.block {
  min-height: var(--target);
  padding: 0.25rem 0.3125rem;
  font-size: 0.6875rem;
  line-height: 1.25;
  text-align: start;

  b {
    display: -webkit-box;
    overflow: hidden;
    font-size: 0.75rem;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  i {
    display: block;
    font-style: normal;
  }

  &:active {
    opacity: 0.7;
  }
}

.add {
  flex: 1;
  min-height: var(--target);
  background: none;
  color: var(--muted);
  font-size: 1.125rem;
  font-weight: 300;
}

:is(.add, .head:not(.today), .free):active {
  background-color: var(--pressed);
}

:is(.add, .head, .free):focus-visible {
  outline-offset: -2px;
}

.track {
  position: relative;
  grid-column: 2 / -1;
  min-height: calc(var(--lanes) * var(--lane-height));
  background: repeating-linear-gradient(to left, var(--hairline) 0 1px, transparent 1px var(--hour));

  /* Room under the blocks to book a second option at the same hour. */
  &.occupied {
    min-height: calc(var(--lanes) * var(--lane-height) + var(--target));
  }

  .block {
    position: absolute;
    top: calc(var(--lane) * var(--lane-height) + 2px);
    left: calc(var(--from) * var(--hour));
    width: calc((var(--to) - var(--from)) * var(--hour) - 1px);
    height: calc(var(--lane-height) - 3px);
    overflow: clip;
    white-space: nowrap;
  }

  /* The words stay in sight when the start of a long block has scrolled away. */
  span {
    position: sticky;
    left: calc(var(--venue) + 0.3125rem);
    display: inline-block;
    max-width: 100%;
  }

  b {
    display: block;
    text-overflow: ellipsis;
  }
}

.free {
  position: absolute;
  inset: 0;
  width: 100%;
  background: url('data:image/svg+xml,%3Csvg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 44"%3E%3Cpath d="M26 22h8M30 18v8" stroke="%23888e9c"/%3E%3C/svg%3E')
    repeat-x left bottom / var(--hour) var(--target);
}

.more {
  position: sticky;
  left: 0.5rem;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.5rem;
  padding: 0.3125rem;
  border-top: 1px solid var(--hairline);
}

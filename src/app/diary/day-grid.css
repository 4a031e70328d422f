:host {
  --lane-height: 3rem;
  --tick: calc(100% * var(--step) / var(--hours));
  min-width: calc(var(--venue) + 10rem);
}

.line {
  position: relative;
  grid-template-columns: var(--venue) minmax(0, 1fr);

  &.top {
    position: sticky;
  }
}

.ruler {
  display: flex;
  overflow: hidden;

  span {
    flex: 0 0 var(--tick);
    align-content: end;
    padding: 0 0 0.25rem 2px;
    border-right: 1px solid var(--hairline);
    font-size: 0.6875rem;
    font-weight: 600;
    line-height: 1.15;
  }
}

/* It covers the venue's name too, which is a way to book a room whose hours are all taken. */
.free {
  position: absolute;
  inset: 0;
  z-index: 2;
  width: 100%;
  background: none;

  &:active {
    background: color-mix(in srgb, var(--pressed) 60%, transparent);
  }
}

.track {
  --hour: calc(100cqw / var(--hours));
  position: relative;
  container-type: inline-size;
  min-height: calc(var(--lanes) * var(--lane-height) + 0.75rem);
  background: linear-gradient(to left, var(--hairline) 1px, transparent 1px) 0 0 / var(--tick) 100%;

  button {
    position: absolute;
    top: calc(var(--lane) * var(--lane-height) + 3px);
    left: calc(var(--hour) * (var(--left) - var(--first)));
    z-index: 2;
    display: grid;
    grid-template-columns: minmax(0, auto);
    max-width: calc(var(--hour) * (var(--right) - var(--left)));
    height: calc(var(--lane-height) - 2px);
    background: none;
    color: var(--ink);
    white-space: nowrap;
    /* Only what is seen takes a tap. The blank hours beside it book the room. */
    pointer-events: none;

    > * {
      pointer-events: auto;
    }

    &:active {
      opacity: 0.6;
    }

    &.to-the-end {
      right: calc(var(--hour) * (var(--first) + var(--hours) - var(--to)));
      left: auto;
      max-width: calc(var(--hour) * (var(--to) - var(--left)));

      > :is(b, small) {
        text-align: right;
      }

      .block {
        justify-self: end;
      }
    }
  }

  b,
  small {
    display: block;
    overflow: hidden;
    padding-inline: 2px;
    background: var(--ground);
    font-size: 0.75rem;
    font-weight: 600;
    line-height: 0.875rem;
    text-align: left;
    text-overflow: ellipsis;
  }

  b {
    unicode-bidi: plaintext;
  }

  small {
    color: var(--muted);
    font-size: 0.6875rem;
    font-weight: 400;
  }
}

.block {
  display: flex;
  flex-wrap: wrap;
  order: -1;
  width: calc(var(--hour) * (var(--to) - var(--from)) - 1px);
  min-width: 0.5rem;
  height: 1rem;
  margin-bottom: 1px;
  overflow: hidden;
  font-size: 0.625rem;
  font-weight: 600;
  line-height: calc(1rem - 2px);

  /* A word that is longer than its bar wraps out of sight after this, and is not cut in half. */
  &::before {
    content: '';
    width: calc(var(--band) + 2px);
    height: 1rem;
  }
}

/* A select cannot wrap its words, so it takes more of a pair's width than a number beside it. */
.pair {
  display: flex;
  flex-wrap: wrap;

  > * {
    --line: 0;
    flex: 1 1 5rem;
    order: var(--line);
  }

  > :is([kind='date'], [kind='time']) {
    flex-basis: 9rem;
  }

  > [kind='select'] {
    flex-basis: 11rem;
  }

  > .whole {
    flex-basis: 100%;
  }

  > .whole:first-child {
    --line: -2;
  }

  > .whole:not(:first-child) {
    --line: 2;
  }

  > .whole:not(:first-child) ~ * {
    --line: 4;
  }
}

/* A select cannot wrap its words, so it takes more of a pair's width than a number beside it. */
.pair {
  display: flex;
  flex-wrap: wrap;

  > * {
    flex: 1 1 5rem;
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
}

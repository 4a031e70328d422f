:host {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
  min-height: 15rem;
  color: var(--muted);
  font-size: 11px;
}

.plot {
  position: relative;
  display: flex;
  flex: 1;
  gap: 4px;
  margin-block: 1.25rem 20px;
  overflow-x: clip;
}

.ticks {
  display: flex;
  flex-direction: column-reverse;
  justify-content: space-between;
  line-height: 0;
  text-align: end;
  white-space: nowrap;

  span::after {
    content: '';
    position: absolute;
    width: 100%;
    margin-left: 4px;
    border-top: 1px solid var(--hairline);
  }
}

.columns {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  border-bottom: 1px solid var(--ink);
}

.month {
  position: relative;
  display: flex;
  flex: 1;
  justify-content: center;
  min-width: 0;

  &::after {
    content: attr(data-label);
    position: absolute;
    top: calc(100% + 4px);
    color: var(--ink);
    font-size: min(11px, 2.6vw);
    white-space: nowrap;
  }

  &.outside::after {
    color: var(--muted);
  }

  &.outside i {
    opacity: 0.5;
  }
}

i {
  --lower: var(--definite);
  --upper: var(--tentative);
  --middle: calc(var(--definite-share) * 100%);
  --top: calc((var(--definite-share) + var(--weighted-share)) * 100%);
  width: 46%;
  background: linear-gradient(to top, var(--lower) var(--middle), var(--upper) 0 var(--top), transparent 0);
  cursor: pointer;

  &.before {
    --lower: var(--year-before);
    --upper: var(--hairline);
    width: 30%;
  }

  &:hover {
    background-color: var(--pressed);
  }
}

.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 1rem;
  font-size: 0.8125rem;

  span::before {
    content: '';
    display: inline-block;
    width: 0.625rem;
    height: 0.625rem;
    margin-right: 0.3125rem;
    background: var(--definite);
  }

  .of-weighted::before {
    background: var(--tentative);
  }

  .of-before::before {
    background: var(--year-before);
  }
}

/* The small parts that many screens share. */

.column {
  max-width: var(--column);
  margin-inline: auto;
  padding: var(--gutter) max(var(--gutter), var(--ion-safe-area-right)) calc(2rem + var(--ion-safe-area-bottom))
    max(var(--gutter), var(--ion-safe-area-left));
  overflow-wrap: anywhere;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.875rem;
}

.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8.5rem, 100%), 1fr));
  gap: 0.875rem 0.75rem;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.grow {
  flex: 1;
  min-width: 0;
}

footer .grow {
  flex: auto;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
}

.as-typed {
  white-space: pre-line;
}

.amount {
  white-space: nowrap;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  min-height: var(--target);
  margin-top: 1.25rem;
  border-bottom: 1px solid var(--ink);

  h2,
  h3 {
    font-size: 1.125rem;
  }

  &:first-child {
    margin-top: 0;
  }
}

.stack > .heading {
  margin-top: 0.25rem;
}

/* A button that reads as a link. */
.action {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  min-width: var(--target);
  min-height: var(--target);
  padding: 0 0.25rem;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;

  ion-icon {
    font-size: 1.375rem;
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  width: 100%;
  min-height: var(--target);
  padding: 0.5rem 0;
  border-bottom: 1px solid var(--hairline);
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;

  strong {
    font-weight: 600;
  }

  .grow > * {
    display: block;
  }

  .grow > .marks {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.125rem 0.375rem;
    margin-top: 0.25rem;

    .amount {
      margin-left: auto;
    }
  }

  .end {
    display: grid;
    flex: none;
    justify-items: end;
    gap: 0.25rem;
  }
}

a.row::after {
  content: '';
  flex: none;
  width: 0.5rem;
  height: 0.5rem;
  margin-right: 0.25rem;
  border: solid var(--muted);
  border-width: 1.5px 1.5px 0 0;
  rotate: 45deg;
}

:is(a.row, button.row, .action):active {
  background: var(--pressed);
}

@media (hover: hover) {
  :is(a.row, button.row, .action):hover {
    background: var(--pressed);
  }
}

.total {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 0.75rem;
  padding: 0.625rem 0;
  border-bottom: var(--double-rule);

  > :first-child {
    flex: 1 1 8rem;
  }

  .amount {
    margin-left: auto;
    font: 600 1.375rem var(--serif);
  }
}

.facts {
  display: grid;
  grid-template-columns: minmax(5.5rem, 28%) minmax(0, 1fr);

  dt,
  dd {
    padding: 0.5rem 0;
    border-bottom: 1px solid var(--hairline);
  }

  dt {
    padding-right: 0.75rem;
    color: var(--muted);
    font-size: 0.875rem;
    line-height: 1.35rem;
  }

  dd {
    white-space: pre-line;
  }
}

.empty {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding: 3rem 1.5rem;
  color: var(--muted);
  text-align: center;

  h2 {
    color: var(--ink);
    font-size: 1.375rem;
  }
}

.message {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  padding: 0.5rem 0.75rem;
  background: var(--pressed);
  color: var(--ink);
  font-size: 0.9375rem;
  overflow-wrap: anywhere;

  &.caution {
    background: var(--caution-wash);
    color: var(--caution);
  }

  &.danger {
    background: var(--danger-wash);
    color: var(--danger);
  }

  &.good {
    background: var(--good-wash);
    color: var(--good);
  }

  .action {
    margin-block: -0.5rem;
  }
}

ion-header .message {
  padding-inline: max(var(--gutter), (100% - var(--column)) / 2 + var(--gutter));
}

app-event-stamps,
app-order-stamps {
  display: contents;
}

.stamp {
  display: inline-block;
  padding: 0.0625rem 0.375rem;
  border: 1px solid;
  color: var(--muted);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  line-height: 1.125rem;
  text-transform: uppercase;
  white-space: nowrap;

  &:is(.caution, .submitted) {
    background: var(--caution-wash);
    color: var(--caution);
  }

  &:is(.danger, .outdated, .rejected, .cancelled) {
    background: var(--danger-wash);
    color: var(--danger);
  }

  &:is(.good, .dispatched, .acknowledged) {
    background: var(--good-wash);
    color: var(--good);
  }
}

/* Booking statuses differ in pattern as well as in colour. */
:is(.stamp, .block).hold {
  border: 1px dashed var(--hold-edge);
  background: var(--hold);
  color: var(--on-light);
}

:is(.stamp, .block).tentative {
  border: 1px solid var(--tentative);
  background: var(--tentative) repeating-linear-gradient(135deg, transparent 0 6px, rgb(255 255 255 / 30%) 6px 9px);
  color: var(--on-light);
}

:is(.stamp, .block):is(.definite, .completed) {
  border: 1px solid var(--definite);
  background: var(--definite);
  color: #fff;
}

.input {
  width: 100%;
  min-width: 0;
  min-height: var(--target);
  padding: 0.5rem 0.625rem;
  border: 1px solid var(--edge);
  border-radius: 2px;
  background: var(--paper);
  color: var(--ink);
  font: inherit;
  /* iOS zooms the page for anything smaller. */
  font-size: max(1rem, 16px);

  &::placeholder {
    color: var(--muted);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &:disabled {
    background: var(--pressed);
    color: var(--muted);
    opacity: 1;
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
}

input.input {
  appearance: none;
}

select.input {
  height: var(--target);
}

/* A row of radio buttons that looks like one control. */
.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  border: 1px solid var(--ink);
  background: var(--ink);
  white-space: nowrap;

  label {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    min-width: 3.125rem;
    min-height: var(--target);
    padding: 0 0.5rem;
    background: var(--ground);
    font-size: 0.9375rem;
    font-weight: 600;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    appearance: none;
    cursor: pointer;
  }

  label:has(:checked) {
    background: var(--ink);
    color: var(--ground);
  }
}

.subtotal {
  display: grid;
  flex: 1;

  b {
    font: 600 1.125rem var(--serif);
  }
}

.title {
  font-size: 1.625rem;
}

/* Lines up with the inputs beside it, not with their labels. */
.at-foot {
  align-self: end;
}

.divider {
  padding-top: 0.5rem;
  border-bottom: 1px solid var(--ink);
  font-size: 1.125rem;
  line-height: 2;
}

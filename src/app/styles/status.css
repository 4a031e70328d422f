/* Messages and stamps. */

.message {
  display: flex;
  flex-wrap: wrap;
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

  ion-button {
    margin: -0.5rem 0 -0.5rem auto;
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
  font-weight: 600;
  letter-spacing: 0.05em;
  line-height: 1.125rem;
  text-transform: uppercase;
  white-space: nowrap;
  overflow-wrap: normal;

  &:is(.caution, .submitted, .newCount) {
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

.marks .stamp {
  white-space: normal;
}

/* Booking statuses differ in pattern as well as in colour. Stripes keep to a band at the edge, clear of the words. */
:root {
  --band: 5px;
  --stripes: repeating-linear-gradient(135deg, var(--on-light) 0 1.5px, var(--tentative) 1.5px 4px) 0 0 / var(--band)
    100% no-repeat;
}

:is(.stamp, .block).hold {
  border: 1px dashed var(--hold-edge);
  background: var(--hold);
  color: var(--on-light);
}

:is(.stamp, .block).tentative {
  border: 1px solid var(--tentative);
  background: var(--stripes) var(--tentative);
  color: var(--on-light);
}

:is(.stamp, .block):is(.definite, .completed) {
  border: 1px solid var(--definite);
  background: var(--definite);
  color: #fff;
}

:is(.stamp, .block).closure {
  border: 1px solid var(--closure);
  background: repeating-linear-gradient(45deg, transparent 0 4px, #0003 4px 6px) var(--closure);
  color: #fff;
}

.stamp:is(.tentative, .shade) {
  padding-left: calc(var(--band) + 0.3125rem);
}

/* A room that is held through another keeps only the edge of that booking's look. */
:is(.stamp, .block).shade {
  background: var(--hairline);
  color: var(--ink);
  font-style: italic;

  &.tentative {
    border-color: var(--hairline);
    background: var(--stripes) var(--hairline);
  }

  &:is(.definite, .completed) {
    border-color: var(--hairline);
    box-shadow: inset var(--band) 0 var(--definite);
  }

  &.closure {
    border-color: var(--hairline);
    box-shadow: inset var(--band) 0 var(--closure);
  }
}

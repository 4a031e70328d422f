table {
  width: 100%;
  border-collapse: separate;
  border-spacing: 0;
  font-size: 0.875rem;
  table-layout: fixed;
}

th,
td {
  height: var(--target);
  padding: 0.125rem 0.5rem;
  border-bottom: 1px solid var(--hairline);
  text-align: left;
}

thead th {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 0;
  border-color: var(--ink);
  background: var(--ground);
}

thead :is(.date, .client) {
  width: 13%;
}

thead .name {
  width: 19%;
}

thead .pax {
  width: 8%;
}

thead .status {
  width: 15%;
}

thead .revenue {
  width: 13%;
}

td.status app-event-stamps {
  display: flex;
  flex-wrap: wrap;
  gap: 0.125rem 0.375rem;
}

.pax,
.revenue {
  text-align: right;
}

thead button {
  width: 100%;
  min-height: var(--target);
  padding: 0 0.5rem;
  outline-offset: -2px;
  background: none;
  color: var(--muted);
  font: inherit;
  font-weight: 600;
  text-align: inherit;
}

[aria-sort] button {
  color: var(--ink);
}

[aria-sort] button::after {
  content: '';
  display: inline-block;
  width: 0.5rem;
  height: 0.4375rem;
  margin-left: 0.25rem;
  background: currentColor;
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
}

[aria-sort='descending'] button::after {
  rotate: 180deg;
}

.period {
  height: auto;
  padding-top: 0.5rem;
}

h2 {
  font-size: 1rem;
}

/* The name's link covers its row. Safari positions nothing against a row that is only relative. */
.event {
  transform: scale(1);
}

a {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  unicode-bidi: plaintext;
}

a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.event:is(:hover, :active),
thead button:is(:hover, :active) {
  background: var(--pressed);
}

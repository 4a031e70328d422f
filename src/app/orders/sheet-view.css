article {
  overflow-x: auto;
  padding: clamp(0.75rem, 3vw, 2rem);
  border: 1px solid var(--hairline);
  background: var(--paper);
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 1rem;
  padding-bottom: 0.5rem;
  border-bottom: var(--double-rule);

  h2 {
    font-size: 1.75rem;
  }
}

.name,
.hotel {
  text-align: left;
}

.name {
  margin-top: 0.75rem;
  font-size: 1.375rem;
}

.date {
  margin: 0.125rem 0 0.375rem;
  font-weight: 600;
}

table {
  width: 100%;
  font-size: 0.875rem;
}

tbody {
  border-bottom: 1px solid var(--hairline);
}

th,
td {
  padding: 0.4375rem 0.25rem;
  text-align: left;
  unicode-bidi: plaintext;
  vertical-align: top;
  white-space: pre-line;
}

td:not(.figures, :empty) {
  min-width: 5.5rem;
}

th {
  padding-bottom: 0;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
}

.figures {
  padding-left: 0.5rem;
  text-align: right;
  white-space: nowrap;
}

.figures:first-child {
  padding-right: 0.625rem;
  font-weight: 700;
}

.note {
  padding-top: 0;
  font-style: italic;
  text-align: start;
}

.data-table {
  --table-border-color: var(--line) !important;
}
.data-table :is(th, td) {
  overflow-wrap: normal;
}
.data-table td {
  height: 48px;
  padding-block: 2px;
}
.data-table th {
  padding-block: 0;
  color: var(--muted);
  font-size: 0.8125rem;
}
.data-table th button {
  min-height: 44px;
  font: inherit;
  text-align: inherit;
}
.data-table th[aria-sort] {
  color: var(--text);
}
.data-table td:first-child {
  font-weight: 500;
}
.data-table [data-end] {
  text-align: end;
}
.data-table td[data-end] {
  white-space: nowrap;
}
.data-table [data-end] + :not([data-end]) {
  padding-inline-start: 24px;
}
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--sunken);
  font-size: 0.8125rem;
  white-space: nowrap;
}
.badge[data-tone='good'] {
  background: var(--actionTint);
  color: var(--action);
}
.badge[data-tone='bad'] {
  background: var(--riskTint);
  color: var(--risk);
}

/* On a phone each row is a short list, so that nothing lies off the side. */
@media (max-width: 40em) {
  .data-table thead,
  .data-table td:empty {
    display: none;
  }
  .data-table tr {
    display: block;
    padding-block: 8px;
  }
  .data-table td {
    display: flex;
    flex-wrap: wrap;
    justify-content: flex-end;
    column-gap: 12px;
    height: auto;
    padding-inline: 0 !important;
    overflow-wrap: anywhere;
  }
  .data-table :is(td[data-end], .badge) {
    white-space: normal;
  }
  .data-table td:first-child {
    justify-content: flex-start;
    font-size: 1rem;
    font-weight: 600;
  }
  .data-table td[data-label]:not(:first-child)::before {
    content: attr(data-label);
    margin-inline-end: auto;
    color: var(--muted);
  }
}

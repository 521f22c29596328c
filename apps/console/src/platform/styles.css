body {
  background: var(--ground);
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
th,
td {
  overflow-wrap: normal;
}

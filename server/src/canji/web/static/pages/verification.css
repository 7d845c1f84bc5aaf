.status.success {
  color: var(--color-success);
}

.status.warning {
  color: var(--color-warning);
}

.status.danger {
  color: var(--color-danger);
}

.status + .total {
  margin-block: -8px;
}

.total.long {
  font-size: 1.375rem;
}

section {
  display: grid;
  gap: 8px;
  text-align: left;
}

/* A tall stack of accents in a note must not cover the line above. */
dd {
  overflow: clip;
  overflow-clip-margin: 4px;
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--color-surface);
  color: var(--color-text);
  font: inherit;
}

/* Moves the browser's arrow in from the rounded edge. */
select {
  border-right: 12px solid transparent;
}

textarea {
  min-height: 72px;
  field-sizing: content;
  resize: none;
}

::placeholder {
  color: var(--color-text-muted);
}

:is(input, select, textarea):focus-visible {
  outline-offset: -2px;
}

[aria-invalid]:not(:focus-visible) {
  outline: 2px solid var(--color-danger);
  outline-offset: -2px;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.field label {
  color: var(--color-text-muted);
  font-weight: 500;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 500;
}

.checkbox input {
  width: 20px;
  min-height: 20px;
  accent-color: var(--color-primary);
}

.field-error {
  color: var(--color-danger);
}

.search {
  position: relative;
  flex: 0 1 17.5rem;
}

.search .icon {
  position: absolute;
  top: 50%;
  left: 16px;
  translate: 0 -50%;
  color: var(--color-text-muted);
  pointer-events: none;
}

.search input {
  text-overflow: ellipsis;
  padding-left: 44px;
}

.header-actions {
  display: flex;
  flex: 1;
  justify-content: flex-end;
  gap: 20px;
}

.header-actions .search {
  flex-basis: 25rem;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 12px 8px;
}

.filters .field {
  flex: 1 1 7rem;
}

.filters .field:has([type="date"]) {
  flex: 0 0 9rem;
}

.filters :is(input, select) {
  height: 44px;
  padding: 0 12px;
}

.filters select {
  padding-right: 0;
}

/* The margin is the height of a field's label. */
.filters > :is(.button, .icon-link) {
  height: 44px;
  margin-top: calc(1.225rem + 6px);
  padding-block: 0;
}

.actions {
  display: flex;
  gap: 12px;
}

.actions:not(:has(*)) {
  display: none;
}

.actions .button {
  flex: 1;
}

.button {
  padding: 13px 20px;
  border: 0;
  border-radius: 28px;
  font: 600 1rem/1.375rem var(--font-body);
  text-align: center;
  cursor: pointer;
}

.button:not(.primary, .danger) {
  background: var(--color-surface);
  color: var(--color-text);
}

.button.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.button:hover {
  box-shadow: inset 0 0 0 100px rgb(128 128 160 / 10%);
}

.button:active {
  scale: 0.98;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.icon-link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  font-weight: 600;
}

.tag {
  display: inline-block;
  padding: 3px 9px;
  border-radius: 12px;
  font: 600 0.75rem/1rem var(--font-body);
  white-space: nowrap;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  font-weight: 500;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips a {
  padding: 8px 14px;
  border-radius: 18px;
  background: var(--color-surface);
  color: var(--color-text);
  font-weight: 600;
}

.chips a:hover {
  background: var(--color-border);
}

.chips a[aria-current] {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

table {
  width: 100%;
  border-collapse: collapse;
  white-space: nowrap;
}

th,
td {
  height: 47px;
  padding: 10px 12px;
  border-bottom: 1px solid var(--color-border);
  text-align: left;
}

th {
  height: 40px;
  color: var(--color-text-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.numeric {
  text-align: right;
}

/* Takes the spare width of its table, and truncates instead of widening it. */
td.fill {
  width: 34%;
  max-width: 0;
  min-width: 9rem;
  overflow: hidden;
  text-overflow: ellipsis;
}

td.fill.narrow {
  width: 22%;
}

td.fill.wide {
  width: 56%;
}

.transaction-rows td.fill:first-child {
  width: 44%;
}

table.wrapping {
  white-space: normal;
  overflow-wrap: break-word;
}

table.audit {
  table-layout: fixed;
}

.audit th:nth-child(-n + 2) {
  width: 30%;
}

.audit th:last-child {
  width: 10.5rem;
}

/* A row's link targets the row, so the page scrolls only as far as keeps the selection in view. */
tr:has(.row-link) {
  position: relative;
  scroll-margin-top: 75vh;
}

tr:has(.row-link):hover {
  background: var(--color-surface);
}

tr:has(.row-link[aria-current]) {
  background: var(--color-link-background);
}

.row-link {
  color: inherit;
  font-weight: 600;
}

/* Makes the whole row the link's target. */
.row-link::after {
  content: "";
  position: absolute;
  inset: 0;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(12.75rem, 18%), 1fr));
  gap: 12px;
}

.tiles.balances {
  display: flex;
  flex-wrap: wrap;
}

.tiles.accounts {
  grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
}

.tile {
  display: flex;
  flex-direction: column;
  padding: 20px;
  border-radius: 20px;
  background: var(--color-surface);
  color: var(--color-text);
  font-weight: 400;
}

a.tile:hover {
  box-shadow: inset 0 0 0 1px currentColor;
}

.tile-label {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 600;
}

.tile-label .icon {
  box-sizing: content-box;
  padding: 8px;
  border-radius: 50%;
  background: var(--color-surface-raised);
}

:is(.warning, .danger) .tile-label .icon {
  background: var(--color-background);
}

.highlighted .tile-label .icon {
  background: var(--color-accent);
  color: var(--color-ink);
}

.tile-value {
  margin-top: 12px;
  font: 700 1.75rem/1.2 var(--font-display);
}

.balances .tile {
  flex: 1 1 auto;
  min-width: 11rem;
  padding: 14px 16px;
}

.balances strong {
  font-size: 1.125rem;
}

.accounts dl {
  flex: 1;
}

.accounts dl > :last-child {
  margin-top: auto;
  padding-top: 10px;
  border-top: 1px solid var(--color-border);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 24rem;
  margin: 12vh auto 48px;
  text-align: center;
  text-wrap-style: balance;
}

.section-header + .empty-state {
  margin-top: 24px;
}

.empty-state .button {
  margin-top: 12px;
}

.empty-state-icon {
  margin-bottom: 32px;
  padding: 14px;
  border: 3px dotted var(--color-accent);
  border-radius: 50%;
  outline: 1px solid var(--color-border);
  outline-offset: 14px;
}

.empty-state-icon .icon {
  display: block;
  width: 80px;
  height: 80px;
  padding: 20px;
  border: 2px solid var(--color-ink);
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-ink);
}

/* Tones. They come last so that they override the colours of any component above. */
.neutral {
  background: var(--color-surface);
  color: var(--color-text-muted);
}

.facts:not(.outlined) .neutral {
  background: var(--color-surface-raised);
}

.success {
  background: var(--color-success-background);
  color: var(--color-success);
}

.warning {
  background: var(--color-warning-background);
  color: var(--color-warning);
}

.danger {
  background: var(--color-danger-background);
  color: var(--color-danger);
}

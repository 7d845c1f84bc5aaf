.header-controls,
.marked,
.cover {
  display: flex;
  align-items: center;
  gap: 12px;
}

.verdict {
  font-weight: 400;
}

.verdict a {
  white-space: nowrap;
  color: inherit;
  font-weight: 600;
}

.verdict a,
p.muted a {
  text-decoration: underline;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.figures .tile {
  flex: 1 1 12rem;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-width: fit-content;
  padding: 16px;
  white-space: nowrap;
}

.figures .tile:has(.bars) {
  flex: 2 1 20rem;
  min-width: 0;
}

.figures strong {
  display: block;
  font: 700 1.75rem/2.5rem var(--font-display);
}

.bars {
  flex: 0 1 178px;
  min-width: 0;
  height: 66px;
  fill: var(--color-link);
}

.bars .latest {
  fill: var(--color-accent);
}

.asset-rows td {
  height: 55px;
}

:is(.asset-rows, .provider-rows) .numeric + :not(.numeric) {
  padding-left: 40px;
}

.asset-mark {
  display: grid;
  flex: none;
  place-content: center;
  width: 30px;
  height: 30px;
  border-radius: 50%;
  color: var(--color-white);
}

.asset-mark.ngn {
  background: #0b7a4b;
}

.asset-mark.usd {
  background: #2563c9;
}

.cover {
  fill: var(--color-success);
}

.cover.low {
  fill: var(--color-warning);
}

.cover.short,
.bars .loss {
  fill: var(--color-danger);
}

.cover svg {
  flex: none;
  width: 8vw;
  max-width: 130px;
  height: 6px;
  border-radius: 3px;
  background: var(--color-border);
}

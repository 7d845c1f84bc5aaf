.summary h2 {
  font-size: 1.75rem;
}

.summary h2:is(.long, .user-text) {
  margin: 6px 0 2px;
  font-size: 1.25rem;
}

.summary h2.contact {
  font-size: 1rem;
}

.address {
  word-break: break-all;
}

dl {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

/* A value that does not fit beside its label takes the whole next line. */
dl > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 12px;
}

dt {
  color: var(--color-text-muted);
}

dd {
  min-width: 0;
  margin-left: auto;
  font-weight: 500;
  text-align: right;
}

.facts,
.outlined {
  padding: 16px;
  border-radius: 20px;
  background: var(--color-surface);
}

.outlined {
  border: 1px solid var(--color-border);
  background: none;
}

.timeline li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
}

.timeline li + li {
  margin-top: 16px;
}

.timeline li + li::before {
  content: "";
  position: absolute;
  top: -13px;
  left: 9px;
  height: 10px;
  border-left: 2px solid var(--color-border);
}

.timeline .muted {
  margin-left: auto;
  white-space: nowrap;
}

.step {
  display: flex;
  padding: 2px;
  border-radius: 50%;
  background: currentColor;
}

.step .icon {
  width: 16px;
  height: 16px;
  fill: var(--color-background);
}

.thread {
  gap: 8px;
}

.thread li,
.decision-record,
.violations {
  display: grid;
  gap: 6px;
}

.thread li {
  margin-right: 24px;
  padding: 12px 16px;
  border: 1px solid var(--color-border);
  border-radius: 20px 20px 20px 6px;
}

.thread li.staff {
  margin: 0 0 0 24px;
  border-color: transparent;
  border-radius: 20px 20px 6px;
  background: var(--color-link-background);
}

.thread p {
  white-space: pre-wrap;
}

.attachment img {
  display: block;
  width: 100%;
  max-height: 200px;
  margin-bottom: 8px;
  border-radius: 16px;
  background: var(--color-surface);
  object-fit: contain;
}

.attachment span {
  display: flex;
  gap: 4px;
}

summary {
  color: var(--color-link);
  font-weight: 600;
  cursor: pointer;
}

details form {
  margin-top: 16px;
}

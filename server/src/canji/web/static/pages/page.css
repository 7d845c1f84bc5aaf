* {
  box-sizing: border-box;
  margin: 0;
}

body {
  font: 1rem / 1.4 var(--font-body);
  color: var(--color-text);
  background: var(--color-surface);
  overflow-wrap: anywhere;
}

p,
label,
dt {
  color: var(--color-text-muted);
}

a {
  color: var(--color-link);
}

h1 {
  font: 700 1.625rem / 1.2 var(--font-display);
  letter-spacing: -0.02em;
}

header {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  padding: clamp(20px, 5vh, 64px) 20px calc(clamp(20px, 4vh, 40px) + 96px);
  font: 700 1.75rem / 1 var(--font-display);
  color: var(--color-white);
  background:
    url("rings.svg") right -110px top -110px / 280px no-repeat,
    url("rings.svg") left -130px bottom -130px / 280px no-repeat,
    var(--color-header);
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  width: min(100% - 24px, 440px);
  margin: -96px auto 0;
  padding: 24px clamp(20px, 5vw, 28px);
  text-align: center;
  background: var(--color-background);
  border-radius: 28px;
}

main > h1,
main > p {
  text-wrap: balance;
}

footer {
  padding: 20px;
  font-size: 0.875rem;
  line-height: 1.7;
  text-align: center;
}

.coin {
  width: 132px;
  max-width: 100%;
  margin-inline: auto;
  --face-color: #8fd3ff;
}

.coin.success {
  --face-color: #8ce3b4;
}

.coin.pending {
  --face-color: var(--color-accent);
}

.coin.failure {
  --face-color: #ffa8b0;
}

.coin.returned {
  --face-color: #b0a9ff;
}

.coin g {
  fill: none;
  stroke: var(--color-ink);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.coin .face {
  fill: var(--face-color);
}

.coin .backdrop {
  fill: var(--color-accent-background);
}

.coin .edge {
  fill: var(--color-header-raised);
}

.coin .sparkles {
  fill: var(--color-text);
}

.recipient {
  display: grid;
  grid-template-columns: 76px minmax(0, 1fr);
  gap: 14px;
  align-items: center;
  text-align: left;
}

.recipient h1 {
  font-size: 1.375rem;
}

/* Inter has the Yoruba, Igbo and Hausa letters. */
.recipient .name {
  display: block;
  font: 600 1.25rem / 1.3 var(--font-body);
}

form {
  display: flex;
  flex-direction: column;
  gap: 6px;
  text-align: left;
}

label {
  font-size: 0.875rem;
  font-weight: 500;
}

.field {
  display: flex;
  align-items: center;
  min-height: 56px;
  padding: 0 16px;
  background: var(--color-surface);
  border: 2px solid transparent;
  border-radius: 16px;
}

.field:focus-within {
  background: none;
  border-color: var(--color-link);
}

.field:has([aria-invalid="true"]) {
  border-color: var(--color-danger);
}

.field input {
  flex: 1;
  width: 0;
  padding: 10px 2px;
  font: inherit;
  color: inherit;
  background: none;
  border: 0;
  outline: 0;
}

.field input::placeholder {
  color: var(--color-text-muted);
}

.field.amount,
.total {
  font: 700 2.5rem / 1.2 var(--font-display);
  color: var(--color-text);
  letter-spacing: -0.02em;
}

#error {
  font-size: 0.875rem;
  color: var(--color-danger);
}

.estimate {
  display: grid;
  gap: 4px;
  padding: 14px 16px;
  font-size: 0.875rem;
  background: var(--color-accent-background);
  border-radius: 16px;
}

.estimate output {
  font-size: 1rem;
  font-weight: 600;
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  margin-top: 10px;
  padding: 8px 24px;
  font: 600 1.0625rem / 1.3 var(--font-body);
  color: var(--color-on-primary);
  text-decoration: none;
  background: var(--color-primary);
  border: 0;
  border-radius: 28px;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button:focus-visible {
  outline: 2px solid var(--color-link);
  outline-offset: 2px;
}

dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
  padding: 16px;
  font-size: 0.875rem;
  text-align: left;
  background: var(--color-surface);
  border-radius: 20px;
}

dd {
  font-weight: 500;
  text-align: right;
}

h2 {
  padding-top: 20px;
  font: 700 1.25rem / 1.3 var(--font-display);
  border-top: 1px solid var(--color-border);
}

.requester {
  font: 600 1.125rem / 1.4 var(--font-body);
  letter-spacing: 0;
}

.requester .total {
  display: block;
  margin-top: 4px;
}

.note {
  justify-self: center;
  padding: 8px 16px;
  overflow: hidden;
  font-size: 0.875rem;
  font-weight: 500;
  color: var(--color-text);
  background: var(--color-surface);
  border-radius: 18px;
}

.notice {
  padding: 12px 16px;
  font-size: 0.875rem;
  color: var(--color-warning);
  text-align: left;
  text-wrap: wrap;
  background: var(--color-warning-background);
  border-radius: 16px;
}

.caption {
  font-size: 0.875rem;
}

/* The negative margin gives a 44-pixel target without making its row taller. */
.copy {
  margin: -12px -8px -12px 0;
  padding: 12px 8px;
  font: inherit;
  font-weight: 600;
  color: var(--color-link);
  background: none;
  border: 0;
  cursor: pointer;
}

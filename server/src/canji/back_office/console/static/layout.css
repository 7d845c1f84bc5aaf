* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: 0.875rem/1.4 var(--font-body);
  overflow-wrap: anywhere;
  text-wrap-style: pretty;
}

h1 {
  font: 700 1.875rem/1.2 var(--font-display);
  letter-spacing: -0.01em;
}

h2 {
  font: 700 1.25rem/1.3 var(--font-display);
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

small {
  display: block;
  color: var(--color-text-muted);
  font-size: 0.8125rem;
}

a {
  color: var(--color-link);
  font-weight: 500;
  text-decoration: none;
}

:is(dd, td, .section-header) > a:not(.row-link):hover {
  text-decoration: underline;
}

ol,
ul {
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--color-link);
  outline-offset: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.muted {
  color: var(--color-text-muted);
  font-weight: 400;
}

.truncated {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Inter has the Yoruba, Igbo and Hausa letters that the display font lacks. */
.user-text {
  font-family: var(--font-body);
  font-weight: 600;
}

.console {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr) auto;
  min-height: 100vh;
}

.console > main {
  padding: 28px;
  overflow-x: auto;
}

.skip-link {
  position: fixed;
  top: 16px;
  left: 16rem;
  z-index: 1;
}

.skip-link:not(:focus) {
  translate: 0 -100px;
}

.page-header,
.section-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.page-header {
  min-height: 44px;
}

.section-header {
  margin-top: 16px;
}

.sidebar,
.panel {
  position: sticky;
  top: 0;
  height: 100vh;
  overflow-y: auto;
}

.panel {
  width: clamp(22.5rem, 27vw, 30rem);
  padding: 28px 24px;
  border-left: 1px solid var(--color-border);
}

.sidebar {
  --color-link: var(--color-on-header-muted);
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px 12px 12px;
  background: var(--color-header);
  color: var(--color-white);
}

.brand {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--color-white);
  font: 700 1.25rem/1 var(--font-display);
}

.brand img {
  width: 2em;
  height: 2em;
}

.sidebar nav p {
  padding: 12px 12px 4px;
  font-size: 0.75rem;
}

.sidebar :is(nav p, small) {
  color: var(--color-on-header-muted);
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 34px;
  padding: 0 12px;
  border-radius: 12px;
}

.sidebar nav a:hover {
  color: var(--color-white);
}

.sidebar nav a[aria-current],
.session button:hover {
  background: var(--color-header-raised);
  color: var(--color-white);
}

.badge {
  margin-left: auto;
  padding: 3px 9px;
  border-radius: 12px;
  background: var(--color-accent);
  color: var(--color-ink);
  font: 600 0.75rem/1rem var(--font-body);
}

.session {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: auto;
  padding-left: 12px;
  font-weight: 500;
}

.session button {
  display: flex;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--color-on-header-muted);
  cursor: pointer;
}

.standalone {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 100vh;
  padding: 20px 20px 80px;
  background:
    url("rings.svg") no-repeat left -180px bottom -220px / 680px,
    url("rings.svg") no-repeat right -120px top -140px / 440px,
    var(--color-header);
}

.standalone .brand {
  font-size: 1.75rem;
}

.standalone-card {
  width: min(26rem, 90vw);
  padding: 32px;
  border-radius: 28px;
  background: var(--color-background);
}

@media (width < 72rem) {
  .console {
    display: block;
  }

  .console > main {
    padding-inline: 24px;
  }

  .sidebar,
  .panel {
    position: static;
    width: auto;
    height: auto;
    border: 0;
  }

  .sidebar {
    gap: 4px;
  }

  .sidebar nav div,
  .page-header {
    display: flex;
    flex-wrap: wrap;
  }

  .sidebar nav p {
    width: 100%;
  }
}

@media (pointer: coarse) {
  .sidebar nav a {
    min-height: 44px;
  }
}

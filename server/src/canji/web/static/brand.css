/* The fonts and colours of every web page. The values match the app's theme. */

/* The font files are subset to Latin with its extensions, punctuation and currency signs. */
@font-face {
  font-family: "Bricolage Grotesque";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/bricolage-grotesque-bold.woff2") format("woff2");
  /* Omits ₦, whose bars run into the next digit, so that it falls back to Inter. */
  unicode-range: U+0-20A5, U+20A7-FFFF;
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("fonts/inter-regular.woff2") format("woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url("fonts/inter-medium.woff2") format("woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("fonts/inter-semibold.woff2") format("woff2");
}

:root {
  color-scheme: light dark;

  --font-body: Inter, system-ui, sans-serif;
  --font-display: "Bricolage Grotesque", var(--font-body);

  --color-ink: #14123a;
  --color-white: #ffffff;
  --color-cream: #fff8ea;
  --color-marigold: #ffd47e;
  --color-accent: #ffc247;
  --color-header: #1d1a5c;
  --color-header-raised: #3a3678;
  --color-on-header-muted: #cfcbfa;

  --color-background: #ffffff;
  --color-surface: #f5f4f9;
  --color-surface-raised: #ffffff;
  --color-border: #e6e4ef;
  --color-text: #14123a;
  --color-text-muted: #63617e;
  --color-primary: #1d1a5c;
  --color-on-primary: #ffffff;
  --color-link: #4338ca;
  --color-link-background: #eceafd;
  --color-accent-background: #fff5e0;
  --color-success: #0b7a4b;
  --color-success-background: #e2f6eb;
  --color-warning: #8a5300;
  --color-warning-background: #fff1d1;
  --color-danger: #c22a38;
  --color-danger-background: #fde9eb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-background: #0d0c1d;
    --color-surface: #19182f;
    --color-surface-raised: #25233f;
    --color-border: #2b2947;
    --color-text: #f4f3fb;
    --color-text-muted: #a3a1be;
    --color-primary: #ffc247;
    --color-on-primary: #14123a;
    --color-link: #b0a9ff;
    --color-link-background: #26234f;
    --color-accent-background: #2e2616;
    --color-success: #55d69a;
    --color-success-background: #12301f;
    --color-warning: #ffc96b;
    --color-warning-background: #33270e;
    --color-danger: #ff8a94;
    --color-danger-background: #3a171c;
  }
}

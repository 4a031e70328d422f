/* The values of LOOK.md, and the plain elements that use them. */
@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/normalize.css';
@import '@ionic/angular/css/structure.css';
@import '@ionic/angular/css/typography.css';

@font-face {
  font-family: 'Source Serif 4';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2') format('woff2');
}

@font-face {
  font-family: 'Source Serif 4';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/source-serif-4/files/source-serif-4-latin-ext-600-normal.woff2') format('woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1E9F;
}

:root {
  --ground: #faf6ec;
  --paper: #fffefa;
  --ink: #1b2a47;
  --muted: #575f72;
  --hairline: #ddd5c1;
  --edge: #857f6e;
  --pressed: #efe8d6;
  --danger: #a3231b;
  --danger-wash: #fbe9e4;
  --caution: #6f4a00;
  --caution-wash: #fcf0cd;
  --good: #1b6e3c;
  --good-wash: #e5f1e3;

  --hold: #f1f2f4;
  --hold-edge: #6a7080;
  --tentative: #ffc409;
  --definite: #1b6e3c;
  --closure: #626a7e;
  --on-light: #1b2a47;

  --serif: 'Source Serif 4', Georgia, serif;
  --target: 44px;
  --column: 46rem;
  --gutter: 16px;
  --double-rule: 3px double var(--ink);

  --ion-font-family: system-ui, -apple-system, Roboto, sans-serif;
  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-overlay-background-color: var(--paper);
  --ion-color-primary: var(--ink);
  --ion-color-primary-shade: var(--muted);
  --ion-color-primary-tint: var(--muted);
  --ion-color-primary-contrast: var(--ground);
  --ion-color-danger: var(--danger);
  --ion-text-color-step-400: var(--muted);
  --ion-text-color-step-450: var(--muted);
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121929;
    --paper: #1b2439;
    --ink: #f0eadb;
    --muted: #aab1c2;
    --hairline: #333e58;
    --edge: #7a849c;
    --pressed: #27324c;
    --danger: #ffa49b;
    --danger-wash: #3d1f24;
    --caution: #f5cf7a;
    --caution-wash: #362d17;
    --good: #86d7a4;
    --good-wash: #173226;
  }
}

body {
  background: var(--ground);
  color: var(--ink);
  line-height: 1.35;
  font-variant-numeric: tabular-nums;
}

h1,
h2,
h3 {
  margin: 0;
  font-family: var(--serif);
  font-weight: 600;
}

p,
dl,
dd,
ol,
ul {
  margin: 0;
  padding: 0;
}

li {
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

/* Each new screen's heading takes the focus, for screen readers. */
h1:focus-visible {
  outline: none;
}

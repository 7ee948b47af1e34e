@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 500;
  font-display: swap;
  src: url('fonts/IBMPlexMono-Medium.ttf');
}

/* The app's design tokens. No other style sheet holds a color literal. */
:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #0b1822);
  --surface: light-dark(#eaf5fb, #142938);
  --header: light-dark(#b5e2f6, #123a54);
  --text: light-dark(#0a2a43, #eaf3f9);
  --muted-text: light-dark(#3f5b70, #a9c0d0);
  --primary: light-dark(#0a5796, #7cc4f5);
  --on-primary: light-dark(#ffffff, #06233a);
  --divider: light-dark(#dce6ed, #223b4d);
  --input-border: light-dark(#6f8a9d, #64829a);
  --success: light-dark(#11663f, #7bd9a5);
  --success-surface: light-dark(#dff3e7, #12352a);
  --warning: light-dark(#7a4b00, #f7c75c);
  --warning-surface: light-dark(#fff0cc, #3b2e10);
  --danger: light-dark(#a81e15, #ff9f94);
  --danger-surface: light-dark(#fde6e3, #441d1b);
  --accent: #f2b134;
  --code-ink: #000000;
  --code-paper: #ffffff;
  --scrim: #06233a99;
  --shadow: 0 8px 24px #06233a33;
  --control-radius: 8px;
  --card-radius: 12px;
  --control-height: 2.75rem;
  --monospace: 'IBM Plex Mono', monospace;
}

*,
::before,
::after {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Figtree,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}
a {
  color: var(--primary);
}
code,
pre,
.unit-id {
  font-family: var(--monospace);
  font-weight: 500;
  font-size: 0.9375rem;
}
pre {
  margin: 0;
  padding: 16px;
  border-radius: var(--control-radius);
  background: var(--surface);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: -0.25em;
}
.muted {
  color: var(--muted-text);
}
.caption {
  color: var(--muted-text);
  font-size: 0.875rem;
  font-weight: 400;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

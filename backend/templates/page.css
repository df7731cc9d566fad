@font-face {
  font-family: Nunito;
  font-weight: 500;
  font-display: swap;
  src: url(Nunito_500Medium.ttf);
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url(Nunito_800ExtraBold.ttf);
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --control: #f1f3f4;
  --border: #dcebf0;
  --foreground: #1b2a30;
  --foreground-muted: #566f79;
  --accent-tint: #eef8fb;
  --accent-text: #17738d;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131d22;
    --control: #22323a;
    --border: #273840;
    --foreground: #edf4f6;
    --foreground-muted: #97adb6;
    --accent-tint: #1a303a;
    --accent-text: #6cc6df;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  max-width: 640px;
  margin: 0 auto;
  background: var(--accent-tint);
  color: var(--foreground);
  font:
    500 1rem/1.4 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  overflow: hidden;
  border-block: 1px solid var(--border);
  background: var(--background);
}

@media (min-width: 672px) {
  main {
    border: 1px solid var(--border);
    border-radius: 22px;
  }
}

a {
  color: var(--accent-text);
  font-weight: 800;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

h1,
summary,
dt,
.name {
  color: var(--foreground);
  font-weight: 800;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.2;
}

summary {
  margin: -12px 0;
  padding: 12px 0;
  cursor: pointer;
}

footer {
  padding: 24px 16px 40px;
  text-align: center;
}

.caption {
  display: block;
  color: var(--foreground-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.masthead,
.byline {
  display: flex;
  align-items: center;
  gap: 12px;
}

.masthead {
  padding: 20px 16px;
}

.row {
  display: flex;
  padding: 16px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row > * {
  flex: 1;
}

/* One vertical line for each level of replies. */
.row::before {
  flex: none;
  width: calc(var(--indent-level, 0) * 14px);
  background: repeating-linear-gradient(to right, var(--border) 0 2px, transparent 2px 14px);
  content: '';
}

article {
  display: grid;
  gap: 10px;
}

article article,
.card {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
}

.avatar {
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--border);
  object-fit: cover;
}

.text {
  overflow: hidden;
  white-space: pre-wrap;
}

.focused > article > .text {
  font-size: 1.1875rem;
}

.notice {
  padding: 12px;
  border-radius: 14px;
  background: var(--control);
  color: var(--foreground-muted);
  font-size: 0.875rem;
}

.images {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 3px;
  overflow: hidden;
  border-radius: 14px;
}

.images img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  background: var(--control);
  object-fit: cover;
}

.images > :last-child:nth-child(odd) {
  grid-column: span 2;
}

.images > :last-child:nth-child(odd) img {
  aspect-ratio: var(--aspect-ratio);
}

video {
  width: 100%;
  max-height: 80vh;
  border-radius: 14px;
  background: #000000;
}

.files {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 6px 16px;
  margin-top: 10px;
  font-size: 0.875rem;
}

.files dd {
  color: var(--foreground-muted);
}

.pages a {
  padding: 12px;
  text-align: center;
}

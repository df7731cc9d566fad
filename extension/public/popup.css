:root {
  color-scheme: light dark;
  --background: #ffffff;
  --foreground: #1b2a30;
  --foreground-muted: #566f79;
  --accent: #52bad7;
  --accent-tint: #eef8fb;
  --accent-text: #17738d;
  --on-accent: #062730;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131d22;
    --foreground: #edf4f6;
    --foreground-muted: #97adb6;
    --accent-tint: #1a303a;
    --accent-text: #6cc6df;
  }
}

body,
main {
  display: grid;
  gap: 12px;
}

body {
  box-sizing: border-box;
  min-width: 320px;
  margin: 0;
  padding: 16px;
  background: var(--background);
  color: var(--foreground);
  font:
    500 16px/22px Nunito,
    system-ui,
    sans-serif;
}

header,
label {
  display: flex;
  align-items: center;
  gap: 12px;
}

h1 {
  margin: 0;
  font-size: 24px;
  line-height: 30px;
}

small {
  display: block;
  color: var(--foreground-muted);
  font-size: 13px;
  line-height: 18px;
}

label {
  justify-content: space-between;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--accent-tint);
  cursor: pointer;
}

label small {
  margin-top: 2px;
}

input {
  flex: none;
  width: 50px;
  height: 30px;
  margin: 0;
  padding: 3px;
  border-radius: 15px;
  background: var(--foreground-muted);
  appearance: none;
  cursor: inherit;
}

input::before {
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: #ffffff;
  content: '';
}

input:checked {
  background: var(--accent);
}

input:checked::before {
  translate: 20px;
}

button {
  min-height: 48px;
  border: none;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

h1,
strong,
button {
  font-weight: 800;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: no-preference) {
  input::before {
    transition: translate 150ms;
  }
}

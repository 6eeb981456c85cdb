/* The colour variables are the app's dark palette; the page defines them in its head. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter-400.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('inter-700.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background:
    linear-gradient(transparent, var(--background) 300px),
    url('pattern.svg') top center,
    var(--background);
  color: var(--onSurface);
  color-scheme: dark;
  font-family: Inter, system-ui, sans-serif;
}

body {
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 16px;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: max(32px, env(safe-area-inset-top)) 16px max(24px, env(safe-area-inset-bottom));
  text-align: center;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 12px;
}

.wordmark {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: -0.03em;
}

.wordmark span {
  color: var(--primary);
}

main,
section:not([hidden]) {
  display: grid;
  grid-template-rows: 1fr auto;
}

.message {
  align-self: center;
  padding: 8px 12px 20px;
}

.icon-disc {
  position: relative;
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin: 44px auto 68px;
  border: 1px solid color-mix(in srgb, currentColor 45%, transparent);
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 12%, transparent);
}

.icon-disc::before,
.icon-disc::after {
  content: '';
  position: absolute;
  inset: -22px;
  border: 1px solid color-mix(in srgb, currentColor 22%, transparent);
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 5%, transparent);
}

.icon-disc::after {
  inset: -44px;
  opacity: 0.55;
}

.icon-disc svg {
  width: 48px;
  height: 48px;
  fill: currentColor;
}

[data-state='working'] .icon-disc::before {
  border-width: 3px;
  border-top-color: currentColor;
}

@media (prefers-reduced-motion: no-preference) {
  [data-state='working'] .icon-disc::before {
    animation: spin 1.1s linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

h1 {
  font-size: 1.375rem;
  letter-spacing: -0.02em;
  text-wrap: balance;
  outline: none;
}

/* The minimum heights here and on .actions keep the icon still when the state changes. */
p {
  min-height: 4.5em;
  margin-top: 10px;
  color: var(--onSurfaceVariant);
  font-size: 0.9375rem;
  line-height: 1.5;
  text-wrap: balance;
}

.actions {
  display: grid;
  align-content: end;
  gap: 12px;
  min-height: 116px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

.button.primary {
  background: var(--primary);
  color: var(--onPrimary);
}

.button.secondary {
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--onSurface);
}

.button:active,
.button:disabled {
  opacity: 0.75;
}

.button:focus-visible {
  outline: 2px solid var(--onSurface);
  outline-offset: 2px;
}

footer {
  color: var(--onSurfaceVariant);
  font-size: 0.75rem;
}

/* Keeps both buttons in view on a small phone. */
@media (max-height: 640px) {
  body {
    gap: 8px;
    padding-top: max(16px, env(safe-area-inset-top));
  }

  .icon-disc {
    width: 72px;
    height: 72px;
    margin: 22px auto 36px;
  }

  .icon-disc svg {
    width: 36px;
    height: 36px;
  }

  .icon-disc::after,
  footer {
    display: none;
  }
}

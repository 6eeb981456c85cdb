import { darkPalette } from '../../../src/theme/palettes';
import type { PageAction, PageState } from './pageStates';

const COLOR_VARIABLES = Object.entries(darkPalette)
  .map(([name, color]) => `--${name}: ${color};`)
  .join(' ');

const SCRIPTS = `
  <script defer src="/assets/simplewebauthn.js"></script>
  <script type="module" src="/assets/passkeyPage.js"></script>`;

function renderAction(action: PageAction | undefined, variant: 'primary' | 'secondary'): string {
  if (!action) return '';
  const attributes = `class="button ${variant}" data-action="${action.type}"`;
  // The script enables the buttons and fills in the links to the app. An empty href reloads.
  return action.type === 'start'
    ? `<button ${attributes} type="button" disabled>${action.label}</button>`
    : `<a ${attributes} href="">${action.label}</a>`;
}

function renderState(name: string, state: PageState, isVisible: boolean): string {
  return `
    <section data-state="${name}" ${isVisible ? '' : 'hidden'}>
      <div class="message">
        <div class="icon-disc" style="color: var(--${state.color})">
          <svg aria-hidden="true"><use href="/assets/icons.svg#${state.icon}"/></svg>
        </div>
        <h1 tabindex="-1">${state.title}</h1>
        <p>${state.description}</p>
      </div>
      <div class="actions">
        ${renderAction(state.primaryAction, 'primary')}
        ${renderAction(state.secondaryAction, 'secondary')}
      </div>
    </section>`;
}

function renderDocument(content: string, scripts = ''): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="theme-color" content="${darkPalette.background}">
  <title>Hitchlight passkey</title>
  <link rel="icon" href="/assets/logo.png">
  <style>:root { ${COLOR_VARIABLES} }</style>
  <link rel="stylesheet" href="/assets/passkeyPage.css">${scripts}
</head>
<body>
  <header>
    <img src="/assets/logo.png" width="44" height="44" alt="">
    <span class="wordmark">Hitch<span>light</span></span>
  </header>
  <main>${content}</main>
  <footer>Your readings are never sent to our server.</footer>
</body>
</html>`;
}

/**
 * Renders all `states` for the script to switch between. The HTML holds no request value: the
 * script reads the validated query from the page's own URL.
 */
export function renderPasskeyPage<Name extends string>(
  states: Record<Name, PageState>,
  initialStateName: NoInfer<Name>,
): string {
  const sections = Object.entries<PageState>(states).map(([name, state]) =>
    renderState(name, state, name === initialStateName),
  );
  return renderDocument(sections.join(''), SCRIPTS);
}

/** Renders `state` without the script, so that the page cannot redirect anywhere. */
export function renderErrorPage(state: PageState): string {
  return renderDocument(renderState('error', state, true));
}

// The server includes this script only after it has validated the query.
// The state names are the keys in src/passkeyPage/pageStates.ts.

const { browserSupportsWebAuthn, startAuthentication, startRegistration } =
  window.SimpleWebAuthnBrowser;

const REQUEST_TIMEOUT_MS = 10_000;

/** An authorization response must have a code. This one cannot be exchanged for a session. */
const ENROLMENT_RESULT_CODE = 'enrolled';

const STATE_NAME_BY_ERROR_CODE = {
  invalid_ticket: 'expiredTicket',
  unknown_passkey: 'unknownPasskey',
  ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED: 'alreadyEnrolled',
};

const query = new URLSearchParams(window.location.search);

function showState(stateName) {
  for (const section of document.querySelectorAll('[data-state]')) {
    section.hidden = section.dataset.state !== stateName;
  }
  // Screen readers announce the new state when its heading receives the focus.
  document.querySelector(`[data-state="${stateName}"] h1`).focus();
}

function createRedirectUrl(parameters) {
  const url = new URL(query.get('redirect_uri'));
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  url.searchParams.set('state', query.get('state'));
  return url.href;
}

async function postJson(path, body) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 204) return undefined;

  const result = await response.json();
  if (!response.ok) throw Object.assign(new Error(result.message), { code: result.code });
  return result;
}

async function signInWithPasskey() {
  const optionsJSON = await postJson('/auth/passkey/options', {});
  const { code } = await postJson('/auth/passkey/verify', {
    credential: await startAuthentication({ optionsJSON }),
    codeChallenge: query.get('code_challenge'),
    redirectUri: query.get('redirect_uri'),
  });
  return code;
}

async function enrolPasskey(ticket) {
  const optionsJSON = await postJson('/auth/passkey/enrolment/options', { ticket });
  const credential = await startRegistration({ optionsJSON });
  await postJson('/auth/passkey/enrolment/verify', { ticket, credential });
  return ENROLMENT_RESULT_CODE;
}

function returnToApp(code) {
  const redirectUrl = createRedirectUrl({ code });
  // Android's Custom Tabs can block a scripted redirect to a custom scheme, but not a tapped link.
  document.querySelector('[data-action="finish"]').href = redirectUrl;
  showState('done');
  window.location.replace(redirectUrl);
}

async function runPasskeyFlow() {
  showState('working');
  try {
    const ticket = query.get('ticket');
    returnToApp(ticket === null ? await signInWithPasskey() : await enrolPasskey(ticket));
  } catch (error) {
    console.warn(error);
    showState(STATE_NAME_BY_ERROR_CODE[error.code] ?? 'failed');
  }
}

for (const link of document.querySelectorAll('[data-action="cancel"]')) {
  link.href = createRedirectUrl({ error: 'access_denied' });
}
for (const button of document.querySelectorAll('[data-action="start"]')) {
  button.addEventListener('click', runPasskeyFlow);
  button.disabled = false;
}
if (!browserSupportsWebAuthn()) showState('unsupported');

import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  createErrorReply,
  createRateLimitReply,
  installFakeApi,
} from '../../../../dev/fakes/fakeApi';
import {
  advanceClock,
  createPhone,
  fillField,
  pressButton,
  pressButtonTwice,
  renderApp,
  TRANSITION_DURATION_MS,
} from '../../../__tests__/renderApp';

const EMAIL = 'owner@example.com';
const CODE = '482913';

async function renderEmailStep(emailText = EMAIL) {
  const api = installFakeApi();
  const authorize = jest.fn(async () => ({ code: 'code' }));
  const { phone } = await createPhone({ overrides: { authBrowser: { authorize } } });
  await renderApp(phone);
  fillField('E-mail address', emailText);
  const isSignedIn = () => phone.services.stores.session.getState().session !== null;
  return { api, authorize, isSignedIn };
}

async function renderCodeStep() {
  const signIn = await renderEmailStep();
  await pressButton('Send me a code');
  return signIn;
}

async function enterCode(text) {
  fillField('Sign-in code', text);
  await advanceClock(TRANSITION_DURATION_MS);
}

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

describe('the e-mail step', () => {
  it('requests one code for the trimmed, lower-case address on a double tap', async () => {
    const { api } = await renderEmailStep(' Owner@Example.COM ');

    await pressButtonTwice('Send me a code');

    expect(api.getRequests('POST /auth/code')).toMatchObject([{ body: { email: EMAIL } }]);
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('sends nothing for an invalid address', async () => {
    const { api } = await renderEmailStep('owner@example');

    await pressButton('Send me a code');

    expectText('Enter an address like you@example.com');
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  it('disables both buttons while sending', async () => {
    const { api } = await renderEmailStep();
    api.setReply('POST /auth/code', 'pending');

    await pressButton('Send me a code');

    expect(screen.getByRole('button', { name: 'Sending your code' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Sign in with a passkey' })).toBeDisabled();
  });

  it.each([
    ['Sign-in needs a connection', 'offline'],
    [/Try again in 45 minutes/, createRateLimitReply(2700)],
    [/Try again in a moment/, createErrorReply(503, 'service_unavailable')],
    [/cannot send mail to this address/, createErrorReply(400, 'undeliverable_email')],
  ])('shows %s and keeps the address', async (expectedText, reply) => {
    const { api } = await renderEmailStep();
    api.setReply('POST /auth/code', reply);

    await pressButton('Send me a code');

    expectText(expectedText);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });
});

describe('the code step', () => {
  it.each([CODE, ' 482 913\n'])('signs in once %j is entered', async (text) => {
    const { api } = await renderCodeStep();

    await enterCode(text);

    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: EMAIL, code: CODE } },
    ]);
    expect(screen.getByText(/^No vehicle yet/)).toBeOnTheScreen();
  });

  it('does not submit five digits', async () => {
    const { api } = await renderCodeStep();
    await enterCode('48291');

    await pressButton('Sign in');

    expectText('Enter all 6 digits.');
    expect(api.getRequests('POST /auth/verify')).toEqual([]);
  });

  it('empties the field after a wrong or expired code', async () => {
    const { api } = await renderCodeStep();
    api.setReply('POST /auth/verify', createErrorReply(401, 'invalid_code'));

    await enterCode('000000');

    expectText(/wrong or has expired/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('submits the kept code once on a double tap after a lost connection', async () => {
    const { api, isSignedIn } = await renderCodeStep();
    api.setReply('POST /auth/verify', 'offline');
    await enterCode(CODE);
    expectText('Sign-in needs a connection');
    api.resetReplies();

    await pressButtonTwice('Sign in');

    expect(api.getRequests('POST /auth/verify')).toHaveLength(2);
    expect(isSignedIn()).toBe(true);
  });

  it('counts down to a new code', async () => {
    await renderCodeStep();

    await advanceClock(20_000);

    expect(screen.getByRole('button', { name: 'Send a new code in 10 s' })).toBeDisabled();
  });

  it('sends one new code on a double tap and counts down again', async () => {
    const { api } = await renderCodeStep();
    await advanceClock(30_000);

    await pressButtonTwice('Send a new code');

    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('says how long to wait when a new code is refused', async () => {
    const { api } = await renderCodeStep();
    await advanceClock(30_000);
    api.setReply('POST /auth/code', createRateLimitReply(3600));

    await pressButton('Send a new code');

    expectText(/Try again in an hour/);
  });

  it.each(['Back', 'Use a different address'])('returns to the address on "%s"', async (name) => {
    await renderCodeStep();

    await pressButton(name);

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  it('returns to the address on the hardware back button, without closing the app', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderCodeStep();
    const handleBackPress = jest.fn(addEventListener.mock.lastCall[1]);

    await act(async () => handleBackPress());
    await advanceClock(TRANSITION_DURATION_MS);

    expect(handleBackPress).toHaveReturnedWith(true);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });
});

describe('a passkey', () => {
  it('signs in through one page on a double tap', async () => {
    const { authorize, isSignedIn } = await renderEmailStep('');

    await pressButtonTwice('Sign in with a passkey');

    expect(authorize).toHaveBeenCalledTimes(1);
    expect(isSignedIn()).toBe(true);
  });

  it('shows a refused grant as a failure', async () => {
    const { api } = await renderEmailStep('');
    api.setReply('POST /auth/token', createErrorReply(401, 'invalid_grant'));

    await pressButton('Sign in with a passkey');

    expectText('Passkey sign-in failed');
  });

  it('shows no failure when the owner cancels', async () => {
    const { authorize } = await renderEmailStep('');
    authorize.mockResolvedValue(null);

    await pressButton('Sign in with a passkey');

    expect(screen.queryByText('Passkey sign-in failed')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in with a passkey' })).toBeEnabled();
  });
});

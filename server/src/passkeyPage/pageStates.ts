export interface PageAction {
  /** `start`, `cancel` and `finish` are bound in assets/passkeyPage.js. */
  type: 'start' | 'cancel' | 'finish' | 'reload';
  label: string;
}

export interface PageState {
  /** A symbol id in assets/icons.svg. */
  icon: 'passkey' | 'fingerprint' | 'check' | 'alert' | 'clock' | 'key-off' | 'link-off';
  color: 'secondary' | 'normal' | 'warning' | 'critical';
  title: string;
  description: string;
  primaryAction?: PageAction;
  secondaryAction?: PageAction;
}

const CANCEL: PageAction = { type: 'cancel', label: 'Cancel' };
const RETRY: PageAction = { type: 'start', label: 'Try again' };
const RETURN_WITHOUT_RESULT: PageAction = { type: 'cancel', label: 'Return to the app' };
const RETURN_WITH_RESULT: PageAction = { type: 'finish', label: 'Return to the app' };

const COMMON_STATES = {
  working: {
    icon: 'fingerprint',
    color: 'secondary',
    title: 'Confirm that it’s you',
    description: 'Follow the prompt on your phone to continue.',
    secondaryAction: CANCEL,
  },
  unsupported: {
    icon: 'key-off',
    color: 'warning',
    title: 'Passkeys don’t work here',
    description:
      'This browser doesn’t support passkeys. You can always sign in with a code by e-mail.',
    primaryAction: RETURN_WITHOUT_RESULT,
  },
} satisfies Record<string, PageState>;

export const SIGN_IN_STATES = {
  ...COMMON_STATES,
  ready: {
    icon: 'passkey',
    color: 'secondary',
    title: 'Sign in with a passkey',
    description: 'Use your face, fingerprint or screen lock. There’s no code to wait for.',
    primaryAction: { type: 'start', label: 'Use my passkey' },
    secondaryAction: CANCEL,
  },
  failed: {
    icon: 'alert',
    color: 'critical',
    title: 'We couldn’t sign you in',
    description:
      'Check your connection and try again. No passkey yet? Sign in with a code, then add one in Settings.',
    primaryAction: RETRY,
    secondaryAction: RETURN_WITHOUT_RESULT,
  },
  unknownPasskey: {
    icon: 'key-off',
    color: 'critical',
    title: 'Passkey not recognised',
    description:
      'It doesn’t belong to a Hitchlight account. Choose another passkey, or sign in with a code.',
    primaryAction: RETRY,
    secondaryAction: RETURN_WITHOUT_RESULT,
  },
  done: {
    icon: 'check',
    color: 'normal',
    title: 'Passkey accepted',
    description: 'Return to Hitchlight to finish signing in.',
    primaryAction: RETURN_WITH_RESULT,
  },
} satisfies Record<string, PageState>;

export const ENROLMENT_STATES = {
  ...COMMON_STATES,
  ready: {
    icon: 'passkey',
    color: 'secondary',
    title: 'Add a passkey',
    description:
      'Next time, sign in with your face, fingerprint or screen lock. Hitchlight never sees them.',
    primaryAction: { type: 'start', label: 'Create a passkey' },
    secondaryAction: CANCEL,
  },
  failed: {
    icon: 'alert',
    color: 'critical',
    title: 'No passkey was added',
    description: 'Check your connection and that your phone has a screen lock, then try again.',
    primaryAction: RETRY,
    secondaryAction: RETURN_WITHOUT_RESULT,
  },
  expiredTicket: {
    icon: 'clock',
    color: 'warning',
    title: 'This link has expired',
    description: 'Return to Settings and choose “Add a passkey” again.',
    primaryAction: RETURN_WITHOUT_RESULT,
  },
  alreadyEnrolled: {
    icon: 'check',
    color: 'normal',
    title: 'You already have a passkey',
    description: 'This phone is ready to sign you in to Hitchlight without a code.',
    primaryAction: RETURN_WITHOUT_RESULT,
  },
  done: {
    icon: 'check',
    color: 'normal',
    title: 'Passkey added',
    description: 'Next time, choose “Sign in with a passkey”.',
    primaryAction: RETURN_WITH_RESULT,
  },
} satisfies Record<string, PageState>;

/** These have no link to the app, because the request's redirect URI may be unverified. */
export const ERROR_STATES = {
  invalidRequest: {
    icon: 'link-off',
    color: 'critical',
    title: 'This link isn’t valid',
    description: 'Close this page and start again from the Hitchlight app.',
  },
  unavailable: {
    icon: 'clock',
    color: 'warning',
    title: 'Please try again shortly',
    description: 'Passkeys aren’t available right now. Wait a minute, or close this page.',
    primaryAction: { type: 'reload', label: 'Try again' },
  },
} satisfies Record<string, PageState>;

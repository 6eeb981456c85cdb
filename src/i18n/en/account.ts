export const account = {
  title: 'Account',
  passkey: {
    add: 'Add a passkey',
    added: 'Passkey added. Next time you can sign in without a code.',
    failed: 'No passkey was added. {{reason}}',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Alarms stop until you sign in again, including the gas leak alarm. Your vehicles and their history stay on this phone.',
    confirm: 'Sign out and stop alarms',
  },
  deletion: {
    label: 'Delete my data',
    title: 'Delete your data?',
    message: 'Alarms stop and you are signed out. This cannot be undone.',
    account: { title: 'Your account', description: '{{email}} and its passkeys' },
    phone: {
      title: 'Your data on this phone',
      description: 'Vehicles, readings, alerts and settings',
    },
    confirm: 'Delete everything',
    confirmLocal: 'Delete from this phone only',
    completed: {
      all: {
        title: 'Everything is deleted',
        message: 'Your account and your data on this phone have been deleted.',
      },
      local: {
        title: 'Deleted from this phone only',
        message: 'To delete your account too, sign in and choose “Delete my data” again.',
      },
    },
    localFailure: 'Your data on this phone could not be deleted. Please try again.',
    failedTitle: 'Your data was not deleted',
    failedMessage: 'Our server did not confirm the deletion. {{reason}}',
    localHint: 'If you delete from this phone only, your account stays on our server.',
    rejectedMessage:
      'Your sign-in had expired, so our server refused the request. Sign in again, then choose “Delete my data” in Settings.',
    signInAgain: 'Sign in again',
  },
} as const;

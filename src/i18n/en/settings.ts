export const settings = {
  subtitle: 'On this phone',
  units: { title: 'Units', pressure: 'Pressure', temperature: 'Temperature' },
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    themes: { dark: 'Dark', light: 'Light', system: 'System' },
  },
  notifications: {
    title: 'Notifications',
    permissions: { granted: 'Allowed', undetermined: 'Off', blocked: 'Blocked' },
    advice: {
      undetermined: 'Until you allow them, no alarm will sound, not even for a gas leak.',
      blocked:
        'No alarm will sound, not even for a gas leak. Allow notifications for Hitchlight in your phone’s settings.',
    },
    allow: 'Allow notifications',
  },
  sound: {
    title: 'Sound',
    muted: 'Muted, including the gas alarm',
    confirmation: {
      title: 'Mute the gas alarm too?',
      message:
        'This mutes every alarm, including a gas leak. Notifications still appear, but they may not wake you.',
      confirm: 'Mute all alarms',
      cancel: 'Keep sound on',
    },
  },
  testAlarm: {
    title: 'Send a test alarm',
    sent: 'Test alarm sent. If you did not hear it, check your phone’s volume and silent mode.',
    sentMuted: 'Test alarm sent without sound, because Sound is off.',
    notSent: 'No test alarm was sent, because notifications are off.',
    turnOn: 'Turn on',
    failed: 'The test alarm could not be sent. Real alarms may not reach you either.',
  },
  delivery: {
    title: 'When alarms reach you',
    range:
      'Alarms only reach you while this phone is within Bluetooth range of the hub, in the background too where your phone allows it.',
    silentMode: 'A silenced phone stays silent, even for a gas leak. Leave its sound on overnight.',
    closedApp: 'Alarms stop if you swipe Hitchlight closed. Leave it running in the background.',
    batterySaving:
      'Some makers’ battery saving can still stop Hitchlight. Set its battery use to unrestricted in your phone’s settings.',
    foregroundService: {
      title: 'Keep watching in the background',
      on: 'Stays connected with the screen off, and shows a permanent notification',
      off: 'Alarms may stop when you leave the app or the screen turns off',
    },
  },
  alertTypes: {
    title: 'Alert types',
    alwaysOn: 'Always on',
    names: {
      gasLeak: 'Gas leak',
      openingWhileGuarded: 'Door or window opened',
      drawbarHigh: 'Drawbar load high',
      tyreLow: 'Tyre pressure low',
      tyreHigh: 'Tyre pressure high',
      tankLow: 'Water low or waste full',
      gasLow: 'Gas low',
      batteryLow: 'Battery low',
      tempOutOfRange: 'Too hot or cold inside',
    },
  },
  version: 'Version {{version}}',
} as const;

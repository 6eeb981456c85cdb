export const gasLeak = {
  conditions: {
    ok: { label: 'No leak', message: 'The sensor detects no gas.' },
    leak: {
      label: 'Leak detected',
      message: 'There is gas in the vehicle. Follow the steps below.',
    },
    unknown: {
      label: 'Unknown',
      message: 'Without a recent reading, this phone cannot warn you of a leak.',
    },
    staleLeak: {
      label: 'Leak detected',
      message: 'The last reading was a leak. Assume that the gas is still there.',
    },
  },
  steps: {
    title: 'If there is a leak',
    urgentTitle: 'What to do now',
    leave: {
      title: 'Get everyone out',
      description: 'Pets too. Leave the door open behind you.',
    },
    ignition: {
      title: 'No flames or switches',
      description: 'Do not smoke, start the engine or turn anything on or off.',
    },
    bottle: {
      title: 'Close the gas bottle',
      description: 'Only if you can do so safely.',
    },
    help: {
      title: 'Call for help from a distance',
      description:
        'Ring the emergency services if gas keeps escaping. Have the system checked before you use it again.',
    },
  },
  history: { leakCount: 'Leaks recorded', latestLeak: 'Latest leak' },
  disclaimer: {
    title: 'Hitchlight does not replace a gas or CO alarm',
    message: 'It warns you only while this phone is on and within Bluetooth range.',
  },
  alwaysOn: 'Always on',
} as const;

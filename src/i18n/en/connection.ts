export const connection = {
  states: { connected: 'Connected', connecting: 'Connecting…', disconnected: 'Not connected' },
  showingLastValues: 'Showing the last values. Trying again…',
  retrying: 'Move closer to the vehicle. Trying again…',
  codeRequired: {
    title: 'Enter the pairing code again',
    message: 'There are no live values or alarms until the hub accepts this phone.',
  },
  bluetooth: {
    off: {
      title: 'Turn on Bluetooth to see live values',
      message: 'Alarms cannot reach you while it is off.',
    },
    unauthorized: {
      title: 'Allow Bluetooth to see live values',
      message: 'Alarms cannot reach you without it. Tap to open your phone’s settings.',
    },
    unsupported: {
      title: 'This phone has no Bluetooth LE',
      message: 'Hitchlight needs it to reach the sensor hub.',
    },
  },
} as const;

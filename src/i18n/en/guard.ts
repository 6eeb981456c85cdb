export const guard = {
  title: 'Guard mode',
  description: 'Alarm when a door or window opens',
  obstacles: {
    notConnected: 'Cannot alert you: the hub is not connected',
    alertTypeOff: 'Cannot alert you: door and window alerts are off in Settings',
    notificationsOff: 'Cannot alert you: notifications are off',
    noSensors: 'Cannot alert you: no door or window is being watched',
  },
  turnedOn: 'Guard mode is on while this phone is within Bluetooth range.',
  alreadyOpen: 'Guard mode is on. Already open: {{names}}.',
} as const;

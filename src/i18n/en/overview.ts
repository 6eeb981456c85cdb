export const overview = {
  guardButton: { off: 'Guard off', armed: 'Guard on', unarmed: 'Not armed' },
  guardNotArmed: 'Guard mode is not armed',
  checkLimits: {
    title: 'Check your limits',
    message: 'The defaults may not suit your vehicle.',
    drawbar: 'Set to {{max}}. Many cars allow only 75 kg.',
    tyre: 'Set to {{target}}. Check your handbook.',
  },
  waiting: {
    title: 'Waiting for first readings',
    message: 'Each sensor appears here as soon as the hub reports it.',
  },
  noReadings: {
    title: 'No readings yet',
    message: 'Your sensors appear here once this phone reaches the hub.',
  },
  noSensors: {
    title: 'No sensors found – check that the sensor package is installed',
    message: 'The hub is connected but reports nothing. A caravan’s package comes from the dealer.',
  },
  levelOnly: {
    title: 'Only the level sensor is reporting',
    message: 'If you expected more, check that the sensor package is installed.',
    action: 'Open the spirit level',
  },
} as const;

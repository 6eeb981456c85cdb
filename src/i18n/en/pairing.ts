export const pairing = {
  step: 'Step {{number}} of {{total}}',
  permission: {
    title: 'Connect over Bluetooth',
    continue: 'Continue',
    bluetooth: {
      request:
        'Hitchlight reads your vehicle’s sensor hub over Bluetooth. Allow it if your phone asks.',
      deniedTitle: 'Bluetooth permission needed',
      deniedMessage:
        'Without it Hitchlight cannot find your hub, show its readings or raise an alarm. Allow Bluetooth in your phone’s settings.',
    },
    nearbyDevices: {
      request:
        'Hitchlight reads your vehicle’s sensor hub over Bluetooth. Allow “Nearby devices” if your phone asks.',
      deniedTitle: 'Bluetooth permission needed',
      deniedMessage:
        'Without it Hitchlight cannot find your hub, show its readings or raise an alarm. Allow “Nearby devices” in your phone’s settings.',
    },
    location: {
      request:
        'This version of Android asks for Location before an app can look for Bluetooth devices. Hitchlight never reads your position.',
      deniedTitle: 'Location permission needed',
      deniedMessage:
        'Without it this version of Android cannot find your hub. Allow Location in your phone’s settings. Hitchlight never reads your position.',
    },
  },
  compatibility: {
    title: 'Compatible vehicles',
    motorhome: {
      title: 'Motorhomes',
      description: 'Factory-prepared series from model year 2024.',
    },
    caravan: {
      title: 'Caravans',
      description: 'Prepared series from model year 2024, with the sensor package from a dealer.',
    },
  },
  scan: {
    title: 'Looking for your hub',
    message: 'Stand near the vehicle with its power on.',
    listTitle: 'Hubs nearby',
    notListed: 'Not listed? Check that the hub has power, and move closer.',
    searchAgain: 'Search again',
    unnamedHub: 'Sensor hub',
    alreadyPaired: 'Already paired as {{nickname}}',
    signals: {
      strong: 'Strong signal · {{rssi}}\u00A0dBm',
      fair: 'Fair signal · {{rssi}}\u00A0dBm',
      weak: 'Weak signal · {{rssi}}\u00A0dBm',
      unknown: 'Signal strength unknown',
    },
    problems: {
      off: { title: 'Bluetooth is off', message: 'Turn it on, and the search starts by itself.' },
      unsupported: {
        title: 'This phone has no Bluetooth LE',
        message: 'Hitchlight needs it to reach the sensor hub. Add the vehicle on another phone.',
      },
      noneFound: {
        title: 'No hub found',
        message:
          'Switch on the vehicle’s 12 V supply and stand next to it. A caravan also needs the sensor package from a dealer.',
      },
      locationServicesOff: {
        title: 'Location is off',
        message:
          'This phone finds Bluetooth devices only while Location is on. Turn it on, then search again. Hitchlight never reads your position.',
      },
      scanFailed: {
        title: 'The search did not work',
        message: 'Turn Bluetooth off and on, then search\u00A0again.',
      },
    },
  },
  code: {
    label: 'Pairing code',
    description: 'The {{length}} digits printed on the hub.',
    errors: { incomplete: 'Enter all {{length}} digits.', rejected: 'Code not accepted' },
    attemptsLeft_one: '{{count}} attempt left',
    attemptsLeft_other: '{{count}} attempts left',
  },
  type: { label: 'Type', error: 'Choose motorhome or caravan.' },
  invalidForm: 'Check the fields marked in red.',
  pair: 'Pair',
  pending: 'Pairing…',
  locked: {
    title: 'Pairing is locked for {{minutes}}:{{seconds}}',
    message: 'The hub locks after three wrong codes. Check the digits, then try again.',
  },
  failures: {
    linkLost: {
      title: 'Could not reach the hub',
      message: 'Move closer to the vehicle, check that the hub has power and try again.',
    },
    incompatible: {
      title: 'This hub is not compatible',
      message:
        'Hitchlight cannot read it. Check that it is your vehicle’s hub, or ask your dealer.',
    },
    saveFailed: {
      title: 'Could not save to this phone',
      message: 'The code is right. Free up some space and try again.',
    },
  },
  renewal: {
    title: 'Pair again',
    reason: 'The hub needs its code again',
    message:
      'The code has changed or is missing from this phone. Your history and limits are kept.',
  },
  notifications: {
    header: 'Vehicle added',
    title: 'Let alarms reach you',
    message:
      'Notifications warn you with the phone in your pocket, as long as it is within Bluetooth range of the vehicle.',
    allow: 'Allow notifications',
    skip: 'Not now',
    reasonsTitle: 'You will hear about',
    reasons: {
      gasLeak: 'A gas leak',
      opening: 'A guarded door or window opening',
      drawbar: 'Load, tyres or tanks past their limits',
    },
  },
} as const;

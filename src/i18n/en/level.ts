export const level = {
  title: 'Level',
  subtitles: { hub: '{{nickname}} · vehicle sensor', phone: '{{nickname}} · this phone' },
  sources: { hub: 'Vehicle sensor', phone: 'This phone' },
  secondsAgo: '{{seconds}} s ago',
  minutesAgo: '{{minutes}} min ago',
  gauge: {
    front: 'FRONT',
    left: 'L',
    right: 'R',
    labels: {
      level: 'Spirit level, level',
      tilted: 'Spirit level, not level',
      unknown: 'Spirit level, waiting for a reading',
    },
  },
  axes: {
    pitch: { name: 'Pitch', positive: 'Front low', negative: 'Rear low' },
    roll: { name: 'Roll', positive: 'Right low', negative: 'Left low' },
    level: 'Level',
    unknown: 'Unknown',
    notLive: 'Not live',
  },
  centimeters: { symbol: 'cm', spoken: '{{number}} centimetres' },
  done: {
    title: '{{nickname}} is level',
    caravan: 'Lower the corner steadies.',
    motorhome: 'Apply the handbrake and chock the wheels.',
  },
  noRoll: {
    title: 'Front and rear are level',
    message: 'The sensor has not sent a side-to-side reading yet.',
  },
  tooSteep: {
    title: 'Too steep to level',
    message: 'Find flatter ground, or check that the sensor or phone is lying flat.',
  },
  caravan: {
    wheel: {
      left: 'Raise the left wheel',
      right: 'Raise the right wheel',
      level: 'Left and right are level',
      unknown: 'No side-to-side reading yet',
    },
    rampAndSecure: 'Ramp it, then chock, brake and unhitch',
    secure: 'Now chock, apply the handbrake and unhitch',
    raiseFront: 'Raise the front',
    lowerFront: 'Lower the front',
    windJockeyWheel: 'Wind the jockey wheel',
    keepFront: 'Keep the front at this height',
    rampLevelsFront: 'The ramp levels it too',
  },
  motorhome: {
    raise: 'Raise {{parts}}',
    parts: { front: 'the front', rear: 'the rear', left: 'the left', right: 'the right' },
    partSeparator: ' and ',
  },
  interrupted: {
    title: 'No signal from the vehicle sensor',
    message: 'Showing its last reading. Wait for it, or lay this phone on the vehicle’s floor.',
    usePhone: 'Use this phone',
  },
  phone: {
    placement: 'Face up on the floor, top edge to the front',
    notFlat: {
      title: 'Lay your phone flat',
      message: 'Put it face up on the vehicle’s floor, with its top edge pointing to the front.',
    },
  },
  noSource: {
    title: 'Nothing to measure with',
    message:
      'The vehicle is not sending its level, and this phone has no tilt sensor. Check that the hub is on and in range.',
  },
  reference: {
    set: 'Set reference',
    saved: 'This now counts as level.',
    title: 'Reference set',
    descriptions: {
      hub: 'For the vehicle sensor',
      phone: 'For this phone',
    },
    clear: 'Clear',
    cleared: 'Reference cleared.',
    undo: 'Undo',
  },
  dimensions: {
    title: 'Dimensions',
    open: 'Edit dimensions',
    save: 'Save dimensions',
    track: {
      label: 'Track',
      description: 'Left tyre to right tyre, centre to centre.',
    },
    wheelbase: {
      caravan: {
        label: 'Axle to coupling',
        description: 'Wheel centre to coupling. The drawbar’s loading advice uses it too.',
      },
      motorhome: {
        label: 'Wheelbase',
        description: 'Front wheel to rear wheel, centre to centre.',
      },
    },
  },
} as const;

export const drawbar = {
  zones: {
    tooHeavy: 'Too heavy',
    nearLimit: 'Near the limit',
    noLoad: 'No load',
    tooLight: 'Too light',
    withinLimit: 'Within limit',
  },
  margins: {
    tooHeavy: '{{margin}} over',
    nearLimit: '{{margin}} to spare',
    noLoad: 'Nothing on the sensor',
    tooLight: '{{margin}} under the minimum',
    withinLimit: '{{margin}} to spare',
  },
  tailHeavy: 'Tail-heavy: do not tow',
  scale: { min: 'min {{value}}', max: 'max {{value}}' },
  stats: {
    spare: 'To spare',
    over: 'Over by',
    under: 'Under by',
    minimum: 'Minimum',
    maximum: 'Maximum',
    ladenShare: 'Of laden weight',
  },
  limitsSummary: 'Amber above {{warning}}, red above {{critical}}',
  unconfirmed: {
    title: 'Check your maximum',
    message: '{{max}} is the default limit, and many cars allow only 75 kg.',
  },
  advice: {
    moveCargo: 'Move at least {{mass}}',
    towardsAxle: 'From the front, {{distance}} towards the axle. Stow it low.',
    forward: 'Forward by {{distance}}, and stow it low. A light drawbar can cause sway.',
    tailHeavy:
      'The caravan can sway out of control. Move at least {{mass}} forward by {{distance}}.',
    estimate: 'An estimate for one axle. Check the reading afterwards.',
    nearLimit: {
      title: 'Add nothing more at the front',
      message: 'There is no need to unload: makers advise loading close to the maximum.',
    },
    noLoad: {
      title: 'Nothing is resting on the sensor',
      message: 'See how to measure the load.',
    },
    noLadenWeight: {
      title: 'What suits your caravan?',
      message: 'Enter its laden weight to see the recommended load.',
    },
    inRange: 'In the recommended range',
    aboveRange: 'Above the recommended range',
    belowRange: 'Below the recommended range',
    range: '{{range}} suits a {{weight}} caravan.',
    nearMaximum: {
      title: 'Stay close to the maximum',
      message: 'A {{weight}} caravan needs all the load that your {{max}} limit allows.',
    },
  },
  editor: {
    title: 'Drawbar limits',
    maximum: 'Maximum',
    maximumDescription: 'The lowest of your car, towbar and caravan limits.',
    ladenWeight: 'Laden weight',
    ladenWeightUnset: 'Optional. The caravan with everything in it.',
    ladenWeightRange: '{{range}} suits this weight.',
    ladenWeightHeavy: 'At this weight, stay close to the maximum.',
  },
  finder: {
    open: 'Help me find it',
    title: 'Find your maximum',
    message: 'Enter the figures that you can find. The lowest one counts.',
    carKg: {
      label: 'Car',
      location: '“Nose weight” in the handbook, or field 13 of a German registration',
    },
    towbarKg: { label: 'Towbar', location: 'The S value on the towbar’s type plate' },
    couplingKg: {
      label: 'Caravan coupling',
      location: 'The S value on the hitch or the drawbar’s plate',
    },
    apply: 'Use {{max}}',
    applyLowest: 'Use the lowest',
    noFigure: 'Enter at least one figure.',
    tooHigh: 'The lowest figure must be at most {{max}}.',
  },
  measuring: {
    title: 'How to measure',
    introduction: 'The drawbar load is the weight that the coupling puts on the tow ball.',
    ground: {
      title: 'Park on firm, flat ground',
      description: 'Apply the handbrake and chock the wheels.',
    },
    floor: {
      title: 'Bring the floor horizontal',
      description: 'A nose that is high or low changes the reading.',
    },
    steadies: {
      title: 'Raise the corner steadies',
      description: 'On the ground, they carry part of the load.',
    },
    people: {
      title: 'Have nobody inside',
      description: 'Pack for the road, step out and read the load.',
    },
  },
} as const;

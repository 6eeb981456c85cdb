/**
 * The words for each kind that uses the common editor. `statuses` names each limit of the kind's
 * rule by its quantity, direction and status. `fields` names each of the rule's thresholds.
 */
export const numericSensors = {
  freshTank: {
    statuses: {
      normal: 'Plenty left',
      percent: { below: { warning: 'Running low', critical: 'Refill now' } },
    },
    fields: {
      warningPercent: { label: 'Amber below', description: 'Time to plan a refill.' },
      criticalPercent: { label: 'Red below', description: 'Refill before the pump runs dry.' },
    },
  },
  wasteTank: {
    statuses: {
      normal: 'Room left',
      percent: { above: { warning: 'Almost full', critical: 'Empty it now' } },
    },
    fields: {
      warningPercent: { label: 'Amber above', description: 'Time to find a disposal point.' },
      criticalPercent: { label: 'Red above', description: 'Empty it before the drains back up.' },
    },
  },
  gasLevel: {
    statuses: { normal: 'Plenty left', percent: { below: { warning: 'Running low' } } },
    fields: {
      warningPercent: {
        label: 'Amber below',
        description: 'Set it higher in winter, when heating can empty a bottle in a few days.',
      },
    },
  },
  battery: {
    statuses: {
      normal: 'Charge OK',
      percent: { below: { warning: 'Charge low', critical: 'Charge very low' } },
      voltage: { below: { critical: 'Voltage low' } },
    },
    fields: {
      warningPercent: { label: 'Amber below', description: 'Time to save power or plug in.' },
      criticalPercent: {
        label: 'Red below',
        description: 'Deep discharge shortens a battery’s life.',
      },
      criticalVolts: {
        label: 'Lowest voltage',
        description: 'Red below this voltage, whatever the charge.',
      },
    },
  },
  interiorTemp: {
    statuses: {
      normal: 'Within limits',
      temperature: { below: { warning: 'Too cold' }, above: { warning: 'Too hot' } },
    },
    fields: {
      minCelsius: {
        label: 'Lowest temperature',
        description: 'Keep it above freezing to protect the boiler and pipes.',
      },
      maxCelsius: {
        label: 'Highest temperature',
        description: 'A closed vehicle heats up quickly in the sun.',
      },
    },
  },
} as const;

export const climate = {
  device: {
    heating: 'Heating to {{target}}',
    cooling: 'Cooling to {{target}}',
    onWithTarget: '{{name}} on, set to {{target}}',
    on: '{{name}} on',
    off: '{{name}} off',
    stale: '{{name}} {{lastSeen}}',
  },
  ineffective: {
    status: 'Off target',
    title: 'Heating/AC may not be working',
    message:
      'It has been on for 30 minutes with little effect. Check the gas, the power and for open windows.',
  },
  target: {
    title: 'Target temperature',
    description: 'Not reported, so set it here',
    label: 'Target temperature, {{target}}',
    message:
      'Enter what you set on its control panel. Hitchlight uses it to check that it is working, and does not control it.',
    save: 'Save target',
  },
} as const;

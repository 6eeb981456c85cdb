export const climate = {
  device: {
    heating: 'Heating to {{target}}',
    cooling: 'Cooling to {{target}}',
    onWithTarget: '{{name}} on, set to {{target}}',
    on: '{{name}} on',
    off: '{{name}} off',
    stale: '{{name}} {{lastSeen}}',
    openDetail: 'See when it was on',
  },
  ineffective: {
    status: 'Off target',
    title: 'Heating/AC may not be working',
    message:
      'It has been on for 30 minutes with little effect. Check its gas or power, and that the windows are closed.',
  },
  runTime: {
    on: 'On for',
    off: 'Off for',
    hours: '{{hours}} h {{minutes}} min',
    minutes: '{{minutes}} min',
  },
  target: {
    known: 'Target {{target}}',
    unknown: 'No target reported',
    title: 'Target temperature',
    description: 'Not reported, so set it here',
    label: 'Target temperature, {{target}}',
    message:
      'Enter the setting on your heating or air conditioning panel. It is used only to check that the device is working.',
    save: 'Save target',
  },
} as const;

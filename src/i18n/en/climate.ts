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
    title: 'Heating/AC may not be working',
  },
} as const;

export const alertTexts = {
  notificationTitle: '{{nickname}}: {{title}}',
  gasLeak: {
    title: '{{name}} detected',
    body: 'Get everyone out. No flames or switches. Close the gas bottle if you can do so safely.',
  },
  openingWhileGuarded: { title: '{{name}} opened', body: 'While guard mode was on' },
  drawbar: {
    warning: { title: '{{name}} near the limit', body: '{{value}}, {{margin}} to spare' },
    critical: { title: '{{name}} too heavy', body: '{{value}}, {{margin}} over the maximum' },
  },
  tyre: {
    below: { title: '{{name}} low', body: '{{value}}, target {{target}}' },
    above: {
      title: '{{name}} high',
      body: '{{value}}, target {{target}}. Warm tyres read higher, so check it cold.',
    },
  },
  percent: {
    below: { title: '{{name}} low', body: '{{value}} left' },
    above: { title: '{{name}} almost full', body: '{{value}} full' },
  },
  voltage: { title: '{{name}} voltage low', body: '{{value}}, below {{limit}}' },
  temperature: {
    below: { title: '{{name}} too cold', body: '{{value}}, below {{limit}}' },
    above: { title: '{{name}} too hot', body: '{{value}}, above {{limit}}' },
  },
  guardLinkLost: {
    title: '{{nickname}} is not being guarded',
    body: 'The connection to the hub was lost. Guard mode resumes when it is back.',
  },
  testAlarm: { title: 'Test alarm', body: 'This is how a gas leak or a break-in will reach you.' },
  foregroundService: {
    title: 'Hitchlight is watching',
    body: 'Alarms reach you while this phone is within Bluetooth range.',
  },
} as const;

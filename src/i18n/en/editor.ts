export const editor = {
  title: '{{name}} limits',
  save: 'Save limits',
  restoreDefaults: 'Restore defaults',
  now: 'Now',
  last: 'Last',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  slider: '{{label}} slider',
  rangeError: 'Enter a number from {{min}} to {{max}}.',
  notSaved: 'Not saved. Check the message in red.',
  conflicts: {
    criticalNotBelowWarning: 'The red limit must be below the amber limit.',
    criticalNotAboveWarning: 'The red limit must be above the amber limit.',
    temperaturesTooClose: 'The highest temperature must be at least {{span}} above the lowest.',
  },
  alerts: { title: 'Alerts for this sensor', description: 'Alerts and limits apply on this phone' },
  unsaved: {
    title: 'Discard your changes?',
    message: 'They have not been saved yet.',
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
  },
} as const;

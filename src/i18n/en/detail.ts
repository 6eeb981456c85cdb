export const detail = {
  editLimits: 'Edit limits',
  limits: 'Limits',
  alertsOff: 'alerts off',
  allReadings: 'All readings',
  stale: {
    title: 'This sensor has stopped reporting',
    message: 'Check its battery and wiring. If it was replaced, remove it below.',
  },
  remove: {
    action: 'Remove sensor',
    description: 'For hardware that was replaced',
    title: 'Remove “{{name}}”?',
    message:
      'Its history and limits are deleted from this phone. It comes back if the hub reports it again.',
    confirm: 'Remove',
  },
  readings: {
    emptyTitle: 'No readings yet',
    emptyMessage: 'Readings are recorded while this phone is connected, and kept for 7 days.',
    loadFailed: 'Could not load the readings. Pull down to try again.',
  },
} as const;

export const alerts = {
  newCount: '{{count}} new',
  acknowledgeAll: 'Acknowledge all',
  tapToAcknowledge: 'Tap to acknowledge',
  acknowledgeHint: 'Acknowledges this alert',
  acknowledged: 'Acknowledged',
  cardLabel: {
    new: '{{title}}, {{body}}, {{severity}}, {{time}}',
    acknowledged: '{{title}}, {{body}}, {{severity}}, {{time}}, acknowledged',
  },
  empty: {
    title: 'No alerts',
    message: 'Anything that needs your attention will show up here.',
  },
  historyFailed: {
    title: 'Could not load older alerts',
    message: 'Tap to try again.',
  },
  notificationsOff: {
    title: 'Notifications are off',
    undetermined: 'No alarm will sound, not even for a gas leak. Tap to turn them on.',
    blocked:
      'No alarm will sound, not even for a gas leak. Tap to turn them on in your phone’s settings.',
  },
} as const;

/** Android lists these under the app's notification settings. */
export const notificationChannels = {
  critical: {
    name: 'Critical alerts',
    description: 'A gas leak, a guarded door opening and anything else that can’t wait.',
  },
  criticalMuted: {
    name: 'Critical alerts (sound off)',
    description: 'Critical alerts while the alert sound is muted in Hitchlight.',
  },
  warning: {
    name: 'Warnings',
    description: 'A reading that is nearing its limit.',
  },
  warningMuted: {
    name: 'Warnings (sound off)',
    description: 'Warnings while the alert sound is muted in Hitchlight.',
  },
  silent: {
    name: 'Quiet updates',
    description: 'Repeated alerts, and a lost connection while guard mode is on.',
  },
} as const;

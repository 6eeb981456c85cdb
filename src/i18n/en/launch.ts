export const launch = {
  failed: {
    title: 'Could not open your data',
    message:
      'Nothing was deleted, but alarms are off until it opens. Check this phone’s free space and try again.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your data is safe and alarms are still running.',
    restart: 'Restart',
  },
} as const;

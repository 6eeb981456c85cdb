export const history = {
  title: 'History',
  period: 'Period',
  periods: { hour: '1 h', day: '24 h', week: '7 d' },
  chartLabel: {
    hour: 'Chart of the last hour',
    day: 'Chart of the last 24 hours',
    week: 'Chart of the last 7 days',
  },
  noData: 'No data',
  range: '{{min}} to {{max}}',
  lowest: 'Lowest',
  highest: 'Highest',
  justStarted: 'No history yet. It builds up while connected.',
  empty: {
    title: 'No readings in this period',
    message: 'History is recorded while this phone is connected, and kept for 7 days.',
  },
  failed: {
    title: 'Could not load the history',
    message: 'Live values and alarms still work. Trying again…',
  },
} as const;

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  yesterdayAt: 'yesterday, {{time}}',
  dateAt: '{{date}}, {{time}}',
  justNow: 'just now',
  lastSeen: 'last seen {{time}}',
} as const;

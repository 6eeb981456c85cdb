export const trend = {
  dayAgo: {
    up: 'Up from {{value}} a\u00A0day\u00A0ago',
    down: 'Down from {{value}} a\u00A0day\u00A0ago',
    unchanged: 'The same as a day ago',
  },
  sinceTime: {
    up: 'Up from {{value}} since {{time}}',
    down: 'Down from {{value}} since {{time}}',
    unchanged: 'No overall change since {{time}}',
  },
} as const;

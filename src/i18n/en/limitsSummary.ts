export const limitsSummary = {
  warning: 'Amber {{boundaries}}',
  critical: 'red {{boundaries}}',
  below: 'below {{limit}}',
  above: 'above {{limit}}',
  separator: ' or ',
} as const;

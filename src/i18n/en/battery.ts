export const battery = {
  value: {
    name: 'Charge',
    belowLimit: 'The charge is below {{limit}}',
    advice: 'Connect to the mains or switch off what you do not need.',
  },
  value2: {
    name: 'Voltage',
    belowLimit: 'The voltage is below {{limit}}',
    advice:
      'A heavy load lowers it for a while. If it stays low with everything off, charge the battery.',
  },
} as const;

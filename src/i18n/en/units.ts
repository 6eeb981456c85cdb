export const units = {
  percent: { symbol: '%', amount: '{{number}}%', spoken: '{{number}} percent' },
  kg: { symbol: 'kg', amount: '{{number}} kg', spoken: '{{number}} kilograms' },
  bar: { symbol: 'bar', amount: '{{number}} bar', spoken: '{{number}} bar' },
  psi: { symbol: 'psi', amount: '{{number}} psi', spoken: '{{number}} psi' },
  C: { symbol: '°C', amount: '{{number}} °C', spoken: '{{number}} degrees Celsius' },
  F: { symbol: '°F', amount: '{{number}} °F', spoken: '{{number}} degrees Fahrenheit' },
  V: { symbol: 'V', amount: '{{number}} V', spoken: '{{number}} volts' },
  degree: { symbol: '°', amount: '{{number}}°', spoken: '{{number}} degrees' },
  m: { symbol: 'm', amount: '{{number}} m', spoken: '{{number}} metres' },
} as const;

export const tyres = {
  title: 'Tyres',
  zones: { ok: 'OK', low: 'Low', veryLow: 'Very low', high: 'High' },
  stale: 'No signal',
  summary: {
    ok: 'Pressure OK',
    low_one: '1 tyre low',
    low_other: '{{count}} tyres low',
    high_one: '1 tyre high',
    high_other: '{{count}} tyres high',
    mixed: '{{lowCount}} low, {{highCount}} high',
    stale: '{{count}} not reporting',
  },
  defaultCount_one: '1 tyre has the default limit',
  defaultCount_other: '{{count}} tyres have the default limit',
  target: 'Target {{target}}',
  margins: {
    under: '{{margin}} under its {{target}} target',
    over: '{{margin}} over its {{target}} target',
    none: 'At its {{target}} target',
  },
  advice: {
    low: {
      title: 'Top it up before you travel',
      message: 'Inflate it while it is cold, to the pressure in your handbook.',
    },
    veryLow: {
      title: 'Do not travel on this tyre',
      message: 'It can overheat and burst. Look for a puncture, and inflate it before you move on.',
    },
    high: {
      title: 'Warm tyres read higher',
      message: 'Check it again when it is cold, and let no air out of a warm tyre.',
    },
  },
  unconfirmed: {
    title: 'Check your target pressure',
    message: '{{target}} is the default limit, and your vehicle may need much more or less.',
  },
  editor: {
    target: 'Target pressure',
    targetDescription: 'The cold pressure from the handbook or the vehicle’s tyre label.',
    scope: 'Apply to',
    scopes: { tyre: 'This tyre', axle: 'This axle', all: 'All tyres' },
  },
} as const;

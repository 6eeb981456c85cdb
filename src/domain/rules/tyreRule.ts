import { multiplyDecimal } from '../decimal';
import { createLimit } from '../limits';
import type { SensorRule } from './SensorRule';

export type TyreThresholds = { targetBar: number };

export const tyreRule: SensorRule<TyreThresholds> = {
  frame: { value: { quantity: 'pressure', min: -0.5, max: 10, clampRange: { min: 0, max: 10 } } },
  alertTypes: ['tyreLow', 'tyreHigh'],
  defaultThresholds: { targetBar: 4.5 },
  thresholdFields: { targetBar: { quantity: 'pressure', min: 0.5, max: 6 } },
  deriveLimits({ targetBar }) {
    const hysteresis = multiplyDecimal(targetBar, 0.02);
    const low = { alertType: 'tyreLow', direction: 'below', hysteresis } as const;
    const high = { alertType: 'tyreHigh', direction: 'above', hysteresis } as const;
    return [
      createLimit({ ...low, status: 'warning', threshold: multiplyDecimal(targetBar, 0.9) }),
      createLimit({ ...low, status: 'critical', threshold: multiplyDecimal(targetBar, 0.8) }),
      createLimit({ ...high, status: 'critical', threshold: multiplyDecimal(targetBar, 1.15) }),
    ];
  },
};

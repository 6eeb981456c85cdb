import type { FC } from 'react';

export const BatteryLimitsScreen: FC<object> = () => null;

import type { FC } from 'react';

export const BatteryDetailScreen: FC<object> = () => null;

import type { FC } from 'react';

export const TankLimitsScreen: FC<object> = () => null;

import type { FC } from 'react';

export const GasLimitsScreen: FC<object> = () => null;

import type { FC } from 'react';

export const TyreLimitsScreen: FC<object> = () => null;

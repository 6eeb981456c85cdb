import type { FC } from 'react';

export const InteriorLimitsScreen: FC<object> = () => null;

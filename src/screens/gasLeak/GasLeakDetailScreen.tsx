import type { FC } from 'react';

export const GasLeakDetailScreen: FC<object> = () => null;

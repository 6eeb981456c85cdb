import type { FC } from 'react';

export const HvacDetailScreen: FC<object> = () => null;

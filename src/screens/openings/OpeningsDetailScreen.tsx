import type { FC } from 'react';

export const OpeningsDetailScreen: FC<object> = () => null;

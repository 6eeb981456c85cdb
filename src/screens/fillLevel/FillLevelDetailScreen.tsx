import type { FC } from 'react';

export const FillLevelDetailScreen: FC<object> = () => null;

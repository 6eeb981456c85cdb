import type { FC } from 'react';

export const InteriorDetailScreen: FC<object> = () => null;

import type { FC } from 'react';

export const TyresDetailScreen: FC<object> = () => null;

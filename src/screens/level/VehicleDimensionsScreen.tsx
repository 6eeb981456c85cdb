import type { FC } from 'react';

export const VehicleDimensionsScreen: FC = () => null;

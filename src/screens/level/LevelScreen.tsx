import type { FC } from 'react';

import type { LiveVehicle } from '../../domain/vehicle';

export const LevelScreen: FC<{ vehicle: LiveVehicle }> = () => null;

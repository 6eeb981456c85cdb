import type { FC } from 'react';

import type { LiveVehicle } from '../../domain/vehicle';

export const AlertsScreen: FC<{ vehicle: LiveVehicle }> = () => null;

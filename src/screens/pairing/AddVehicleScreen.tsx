import type { FC } from 'react';

export const AddVehicleScreen: FC = () => null;

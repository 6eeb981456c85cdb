import type { FC } from 'react';

export const PairingCodeScreen: FC = () => null;

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import type { PairingAttempt } from './usePairingAttempt';

interface PairButtonProps {
  attempt: PairingAttempt;
  isPending: boolean;
  onPress: () => void;
}

export function PairButton({ attempt, isPending, onPress }: PairButtonProps): ReactNode {
  const { t } = useTranslation();
  // A press while the screen closes would pair the hub a second time.
  const isBusy = isPending || attempt.outcome?.result === 'paired';
  return (
    <AppButton
      label={t(isBusy ? 'pairing.pending' : 'pairing.pair')}
      isPending={isBusy}
      isDisabled={attempt.remainingLockSeconds > 0}
      onPress={onPress}
    />
  );
}

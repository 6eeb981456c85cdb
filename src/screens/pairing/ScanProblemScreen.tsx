import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { StepHeader } from './StepHeader';
import type { HubScanFailure } from './useHubScan';

type ScanProblem = HubScanFailure | 'off' | 'unsupported';

const PROBLEM_ICONS: Record<ScanProblem, IconName> = {
  off: 'bluetooth-off',
  unsupported: 'cellphone-off',
  noneFound: 'access-point-off',
  locationServicesOff: 'map-marker-off',
  scanFailed: 'magnify-close',
};

interface ScanProblemScreenProps {
  problem: ScanProblem;
  onRetry?: () => void;
}

export function ScanProblemScreen({ problem, onRetry }: ScanProblemScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StepHeader stepNumber={2} />}
      footer={
        onRetry && (
          <AppButton icon="refresh" label={t('pairing.scan.searchAgain')} onPress={onRetry} />
        )
      }
    >
      <EmptyState
        icon={PROBLEM_ICONS[problem]}
        iconColor={problem === 'noneFound' ? 'onSurfaceVariant' : 'warning'}
        title={t(`pairing.scan.problems.${problem}.title`)}
        message={t(`pairing.scan.problems.${problem}.message`)}
      />
    </Screen>
  );
}

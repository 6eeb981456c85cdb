import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/ListGroup';
import { HubRow } from './HubRow';
import { ScanIndicator } from './ScanIndicator';
import { ScanProblemScreen } from './ScanProblemScreen';
import { StepHeader } from './StepHeader';
import { useHubScan } from './useHubScan';

interface HubScanScreenProps {
  onSelectHub: (hubId: string, hubName: string) => void;
}

export function HubScanScreen({ onSelectHub }: HubScanScreenProps): ReactNode {
  const { t } = useTranslation();
  const { hubs, isScanning, failure, restartScan } = useHubScan();
  if (failure) return <ScanProblemScreen problem={failure} onRetry={restartScan} />;

  return (
    <Screen header={<StepHeader stepNumber={2} />}>
      <View style={styles.status}>
        <ScanIndicator isScanning={isScanning} />
        <AppText role="heading" variant="title" isCentered>
          {t('pairing.scan.title')}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {t('pairing.scan.message')}
        </AppText>
      </View>
      {hubs.length > 0 && (
        <>
          <ListGroup title={t('pairing.scan.listTitle')}>
            {hubs.map((hub) => (
              <HubRow key={hub.id} hub={hub} onSelect={onSelectHub} />
            ))}
          </ListGroup>
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {t('pairing.scan.notListed')}
          </AppText>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center', gap: 2 } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { RoundButton } from '../../components/RoundButton';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';

export function AcknowledgeAllButton({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const isCompact = useIsCompact();
  const label = t('alerts.acknowledgeAll');
  const acknowledgeAll = (): void => alerts.acknowledgeAllAlerts(vehicleId);

  if (isCompact) return <RoundButton icon="check-all" label={label} onPress={acknowledgeAll} />;
  return (
    <View style={styles.link}>
      <AppButton variant="link" label={label} onPress={acknowledgeAll} />
    </View>
  );
}

// Offsets the button's padding, so that its label lines up with the cards.
const styles = StyleSheet.create({ link: { marginHorizontal: -spacing.gap } });

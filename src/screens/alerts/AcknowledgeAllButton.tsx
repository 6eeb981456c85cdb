import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { RoundButton } from '../../components/RoundButton';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';

/** In a narrower window, at the default text size, the label would crowd out the header's title. */
const MIN_WINDOW_WIDTH_FOR_LABEL = 360;

export function AcknowledgeAllButton({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const label = t('alerts.acknowledgeAll');
  const acknowledgeAll = (): void => alerts.acknowledgeAllAlerts(vehicleId);

  if (width / fontScale < MIN_WINDOW_WIDTH_FOR_LABEL) {
    return <RoundButton icon="check-all" label={label} onPress={acknowledgeAll} />;
  }
  return (
    <View style={styles.link}>
      <AppButton variant="link" label={label} onPress={acknowledgeAll} />
    </View>
  );
}

// Offsets the button's padding, so that its label lines up with the cards.
const styles = StyleSheet.create({ link: { marginHorizontal: -spacing.gap } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';

function NoteRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.note}>
      {!hasLargeText && <Icon name={icon} />}
      <AppText variant="detail" color="onSurfaceVariant" style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

/** States what can keep an alarm from reaching the owner on this platform. */
export function AlarmDeliverySection(): ReactNode {
  const { t } = useTranslation();
  const { settings, hasForegroundService } = useServices();
  const isServiceEnabled = useSetting('isForegroundServiceEnabled');

  return (
    <ListGroup title={t('settings.delivery.title')}>
      {hasForegroundService && (
        <SwitchRow
          icon="cellphone-wireless"
          title={t('settings.delivery.foregroundService.title')}
          description={t(`settings.delivery.foregroundService.${isServiceEnabled ? 'on' : 'off'}`)}
          isOn={isServiceEnabled}
          onChange={(isOn) => settings.updateSettings({ isForegroundServiceEnabled: isOn })}
        />
      )}
      {hasForegroundService && (
        <NoteRow icon="battery-alert-variant" text={t('settings.delivery.batterySaving')} />
      )}
      <NoteRow icon="bluetooth-connect" text={t('settings.delivery.range')} />
      {!hasForegroundService && (
        <NoteRow icon="cellphone-remove" text={t('settings.delivery.closedApp')} />
      )}
      <NoteRow icon="bell-sleep" text={t('settings.delivery.silentMode')} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.card },
  noteText: { flex: 1 },
});

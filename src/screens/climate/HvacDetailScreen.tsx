import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StateHistoryCard } from '../../components/charts/StateHistoryCard';
import { IconDisc } from '../../components/IconDisc';
import { ListGroup } from '../../components/ListGroup';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { SensorDetailLayout } from '../sensor/SensorDetailLayout';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { describeDeviceTarget, getDeviceIcon, getDeviceTone } from './hvacDevice';
import { listRunTimeStats } from './listRunTimeStats';
import { TargetRow } from './TargetRow';

export function HvacDetailScreen({ vehicle, sensor }: SensorScreenProps<'hvac'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <SensorDetailLayout vehicle={vehicle} sensor={sensor}>
      <Card accessible isHero style={styles.hero}>
        <IconDisc
          icon={getDeviceIcon(sensor)}
          color={TONE_COLORS[getDeviceTone(sensor)].graphic}
          size={88}
        />
        <View style={styles.text}>
          <AppText
            variant="heroValue"
            color={TONE_COLORS[getSensorTone(sensor)].value}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t(`sensors.states.${sensor.state ?? 'off'}`)}
          </AppText>
          <AppText variant="label" color="onSurfaceVariant">
            {describeDeviceTarget(sensor, formatter)}
          </AppText>
        </View>
      </Card>
      {sensor.value === null && (
        <ListGroup>
          <TargetRow device={sensor} />
        </ListGroup>
      )}
      <StateHistoryCard sensor={sensor} listStats={listRunTimeStats} />
    </SensorDetailLayout>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: 20, padding: 20 },
  text: { flex: 1, gap: spacing.xs },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ZoneBar } from '../../components/gauges/ZoneBar';
import { calculateMinKg, type DrawbarThresholds } from '../../domain/rules/drawbarRule';
import type { LiveSensor } from '../../domain/sensor';
import { calculateScaleFraction } from '../../domain/zones';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getDrawbarScale } from './drawbarScale';

/** About half of a label's width, which centres the label on its limit. */
const LABEL_OFFSET = 22;

interface LimitLabelsProps {
  thresholds: DrawbarThresholds;
  isDefault: boolean;
}

const LimitLabels = memo(function LimitLabels({
  thresholds,
  isDefault,
}: LimitLabelsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scale = getDrawbarScale(thresholds);
  const minKg = calculateMinKg(thresholds);
  const maxLabel = t('drawbar.scale.max', {
    value: formatter.formatLimitNumber(thresholds.maxKg, 'mass'),
  });
  const labelProps = {
    variant: 'caption',
    color: 'onSurfaceVariant',
    allowFontScaling: false,
    style: styles.label,
  } as const;

  // The spacers shrink when the limits are close together, so that the labels never overlap.
  return (
    <View style={styles.labels}>
      <View style={[styles.spacer, { width: `${100 * calculateScaleFraction(minKg, scale)}%` }]} />
      <AppText {...labelProps}>
        {t('drawbar.scale.min', { value: formatter.formatLimitNumber(minKg, 'mass') })}
      </AppText>
      <View style={styles.gap} />
      <AppText {...labelProps}>
        {isDefault
          ? t('common.pair', { first: maxLabel, second: t('sensors.defaultLimit') })
          : maxLabel}
      </AppText>
      {!isDefault && (
        <View
          style={[
            styles.spacer,
            { width: `${100 * (1 - calculateScaleFraction(thresholds.maxKg, scale))}%` },
          ]}
        />
      )}
    </View>
  );
});

export function DrawbarZoneBar({ sensor }: { sensor: LiveSensor<'drawbar'> }): ReactNode {
  return (
    <View>
      <ZoneBar sensor={sensor} scale={getDrawbarScale(sensor.thresholds)} />
      <LimitLabels thresholds={sensor.thresholds} isDefault={!sensor.hasSavedThresholds} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', marginTop: 2 },
  label: { flexShrink: 0 },
  spacer: { flexShrink: 1, marginLeft: -LABEL_OFFSET },
  gap: { flexGrow: 1, minWidth: spacing.gap },
});

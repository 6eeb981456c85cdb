import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Icon, type IconName } from '../../components/Icon';
import { useIsCompact } from '../../hooks/useIsCompact';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';

const SIZE = 136;
const COMPACT_SIZE = 96;
const VENT_RADIUS = 32;
const VENT_WIDTH = 2;
const VENT_COUNT = 24;
const VENT_GAP = (2 * Math.PI * VENT_RADIUS) / VENT_COUNT - VENT_WIDTH;

const INDICATOR_ICONS: Partial<Record<Tone, IconName>> = {
  normal: 'check-bold',
  critical: 'exclamation-thick',
};

/** A round gas detector whose indicator and halo show `tone`. */
export function GasDetectorGraphic({ tone }: { tone: Tone }): ReactNode {
  const palette = usePalette();
  const size = useIsCompact() ? COMPACT_SIZE : SIZE;
  const color = palette[TONE_COLORS[tone].graphic];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={68} fill={color} fillOpacity={0.08} />
        <Circle r={56} fill={color} fillOpacity={0.16} />
        <G stroke={palette.onSurfaceVariant}>
          <Circle r={43} fill={palette.surfaceVariant} strokeWidth={2} />
          <Circle
            r={VENT_RADIUS}
            fill="none"
            strokeWidth={8}
            strokeDasharray={[VENT_WIDTH, VENT_GAP]}
          />
        </G>
        <Circle r={21} fill={color} />
      </Svg>
      <View style={styles.indicator}>
        <Icon
          name={INDICATOR_ICONS[tone] ?? 'help'}
          size={Math.round(size / 5.5)}
          color="surface"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { LiveVehicle } from '../../domain/vehicle';
import { useGuardMode } from '../../hooks/useGuardMode';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useSensorSelection } from '../../hooks/useStores';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { TONE_COLORS } from '../../theme/tones';
import { LIMITED_FONT_SCALE } from '../../theme/typography';

const APPEARANCES = {
  off: { icon: 'shield-off-outline', tone: 'neutral' },
  armed: { icon: 'shield-check', tone: 'normal' },
  unarmed: { icon: 'shield-alert', tone: 'warning' },
} as const;

/** Toggles guard mode. Renders nothing while there is nothing to guard and guard mode is off. */
export function GuardButton({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { warningText, setGuardMode } = useGuardMode(vehicle);
  const hasOpenings = useSensorSelection(vehicle.id, (sensors) =>
    sensors.some(({ kind }) => kind === 'opening'),
  );
  if (!hasOpenings && !vehicle.guardMode) return null;

  const onState = warningText === null ? 'armed' : 'unarmed';
  const state = vehicle.guardMode ? onState : 'off';
  const { icon, tone } = APPEARANCES[state];
  const color = TONE_COLORS[tone].graphic;

  return (
    <Card
      role="switch"
      aria-label={t('guard.title')}
      aria-checked={vehicle.guardMode}
      accessibilityHint={warningText ?? t('guard.description')}
      tone={tone}
      onPress={() => setGuardMode(!vehicle.guardMode)}
      style={[styles.button, isCompact ? styles.stacked : styles.inline]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant={isCompact ? 'captionStrong' : 'labelStrong'}
        color={color}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t(`overview.guardButton.${state}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  inline: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.round,
  },
  stacked: { paddingHorizontal: 6, borderRadius: radii.control },
});

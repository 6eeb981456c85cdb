import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { createTint } from '../../theme/palettes';
import { LIMITED_FONT_SCALE } from '../../theme/typography';

const DISC_SIZE = 32;

interface LevelStepProps {
  stepNumber: number;
  title: string;
  description: string;
  distanceCm?: number;
  /** Shows a tick in place of `stepNumber`. */
  isDone?: boolean;
}

export function LevelStep({
  stepNumber,
  title,
  description,
  distanceCm,
  isDone,
}: LevelStepProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const number = distanceCm === undefined ? null : formatter.formatNumber(distanceCm);
  const spokenDistance = number && t('level.centimeters.spoken', { number });

  return (
    <View
      accessible
      aria-label={[title, spokenDistance, description].filter(Boolean).join(', ')}
      style={styles.row}
    >
      {isDone ? (
        <IconDisc icon="check" color="normal" size={DISC_SIZE} />
      ) : (
        <View style={styles.disc}>
          <AppText variant="bodyStrong" color="warning" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {formatter.formatNumber(stepNumber)}
          </AppText>
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
      {number !== null && (
        <ValueText
          number={number}
          unit={t('level.centimeters.symbol')}
          tone="normal"
          variant="mediumValue"
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.card,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.round,
    backgroundColor: createTint(palette.warning),
  },
  text: { flex: 1, gap: 2 },
}));

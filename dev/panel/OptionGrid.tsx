import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { Icon, type IconName } from '../../src/components/Icon';
import { SectionTitle } from '../../src/components/SectionTitle';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../src/theme/metrics';
import { createTint } from '../../src/theme/palettes';

export interface Option {
  title: string;
  description?: string;
  icon?: IconName;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

interface OptionGridProps {
  heading: string;
  optionRole: 'radio' | 'switch';
  /** Precedes each option's title in its accessible name. */
  labelPrefix?: string;
  columnCount: number;
  options: Option[];
}

export function OptionGrid({
  heading,
  optionRole,
  labelPrefix = 'Simulate',
  columnCount,
  options,
}: OptionGridProps): ReactNode {
  const styles = useStyles();
  // The gaps keep one more card of this width from fitting in a row.
  const flexBasis = `${100 / (columnCount + 1)}%` as const;

  return (
    <View>
      <SectionTitle title={heading} />
      <View style={styles.grid}>
        {options.map(({ title, description, icon, isChecked, onChange }) => (
          <Card
            key={title}
            role={optionRole}
            aria-label={`${labelPrefix} ${title}`}
            aria-checked={isChecked}
            onPress={() => onChange(!isChecked)}
            style={[styles.card, { flexBasis }, isChecked && styles.checkedCard]}
          >
            {icon && <Icon name={icon} size={20} color={isChecked ? 'primary' : undefined} />}
            <View style={styles.text}>
              <View style={styles.titleRow}>
                <AppText variant="labelStrong" style={styles.text}>
                  {title}
                </AppText>
                {isChecked && !icon && <Icon name="check" size={16} color="primary" />}
              </View>
              {description !== undefined && (
                <AppText variant="caption" color="onSurfaceVariant">
                  {description}
                </AppText>
              )}
            </View>
          </Card>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
  },
  checkedCard: { borderColor: palette.primary, backgroundColor: createTint(palette.primary) },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NumberFieldControl } from '../../hooks/useNumberForm';
import { spacing } from '../../theme/metrics';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { NumberStepper } from './NumberStepper';

interface NumberStepperCardProps {
  label: string;
  description: string;
  control: NumberFieldControl;
  link?: { label: string; onPress: () => void };
  /** Shown below the stepper. */
  children?: ReactNode;
}

export function NumberStepperCard({
  label,
  description,
  control,
  link,
  children,
}: NumberStepperCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <CardHeader title={label}>
        {link && (
          <View style={styles.link}>
            <AppButton variant="link" {...link} />
          </View>
        )}
      </CardHeader>
      <AppText variant="detail" color="onSurfaceVariant" style={styles.description}>
        {description}
      </AppText>
      <NumberStepper label={label} control={control} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  link: { margin: -11 },
  description: { marginTop: -spacing.sm },
});

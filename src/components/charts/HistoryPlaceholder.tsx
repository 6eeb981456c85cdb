import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';

interface HistoryPlaceholderProps {
  reason: 'loading' | 'failed' | 'empty';
  /** The height of what it replaces, so that nothing moves when that has loaded. */
  minHeight?: number;
}

/** Replaces a chart or timeline that has nothing to draw. */
export function HistoryPlaceholder({ reason, minHeight }: HistoryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.placeholder, { minHeight }]}>
      {reason === 'loading' ? (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.secondary} />
      ) : (
        <>
          <IconDisc
            icon={reason === 'empty' ? 'chart-timeline-variant' : 'database-alert'}
            color="onSurfaceVariant"
            size={48}
          />
          <AppText variant="bodyStrong" isCentered>
            {t(`history.${reason}.title`)}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant" isCentered>
            {t(`history.${reason}.message`)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { LiveIndicator } from '../LiveIndicator';
import { RoundButton } from '../RoundButton';

/** A longer title, such as a long nickname, takes the smaller heading size. */
const MAX_TITLE_LENGTH = 22;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Puts a dot before the subtitle: green when true, grey when false. */
  isLive?: boolean;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  /** A control at the end of the header. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isLive,
  isModal,
  action,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    // The second tap of a double tap arrives while this screen is already closing.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.header}>
      <RoundButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={title.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View style={styles.subtitleRow}>
            {isLive !== undefined && <LiveIndicator isLive={isLive} />}
            <AppText
              variant="label"
              color="onSurfaceVariant"
              numberOfLines={3}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          </View>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 72,
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.gutter,
  },
  titles: { flex: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
});

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { IconPattern } from '../illustrations/IconPattern';
import { GlobalBanners } from './GlobalBanners';

/** Leaves room for a field's error between the field and the keyboard. */
const FOCUSED_FIELD_MARGIN = 64;

interface ScreenProps {
  header?: ReactNode;
  /** The main action, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  hasIconPattern?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, the banners that all screens show, and footer. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollViewRef,
  hasIconPattern,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {hasIconPattern && <IconPattern />}
      {header}
      <GlobalBanners />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  footer: {
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: palette.background,
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

/** A green or grey dot. The text beside it says the same in words. */
export function LiveIndicator({ isLive }: { isLive: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, isLive && styles.live]} />;
}

const useStyles = createThemedStyles((palette) => ({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.onSurfaceVariant },
  live: { backgroundColor: palette.normal },
}));

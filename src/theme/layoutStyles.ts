import { StyleSheet } from 'react-native';

import { spacing } from './metrics';

export const layoutStyles = StyleSheet.create({
  /** One item at each end. The second wraps below the first when both do not fit. */
  headerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

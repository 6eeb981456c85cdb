import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceState } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { NoticeCard } from '../NoticeCard';
import { GasLeakBanners } from './GasLeakBanners';

/** What the owner must see on every screen: a gas leak in any vehicle, and failing storage. */
export const GlobalBanners = memo(function GlobalBanners(): ReactNode {
  const { t } = useTranslation();
  const hasStorageError = useDeviceState('hasStorageError');

  return (
    <>
      <GasLeakBanners style={styles.banner} />
      {hasStorageError && (
        <View role="alert" style={styles.banner}>
          <NoticeCard
            isProminent
            tone="warning"
            icon="database-alert"
            title={t('common.storageError.title')}
            message={t('common.storageError.message')}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.gap },
});

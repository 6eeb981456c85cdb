import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';

const STEPS = [
  { name: 'ground', icon: 'numeric-1-circle' },
  { name: 'floor', icon: 'numeric-2-circle' },
  { name: 'steadies', icon: 'numeric-3-circle' },
  { name: 'people', icon: 'numeric-4-circle' },
] as const;

export function DrawbarMeasuringScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen
      header={
        <ScreenHeader title={t('drawbar.measuring.title')} subtitle={t('sensors.kinds.drawbar')} />
      }
    >
      <Card isHero style={styles.hero}>
        <View style={styles.illustration}>
          <VehicleSideView type="caravan" width={236} />
          <View style={styles.loadArrow}>
            <Icon name="arrow-down-bold" size={30} color="secondary" />
          </View>
        </View>
        <AppText color="onSurfaceVariant" isCentered>
          {t('drawbar.measuring.introduction')}
        </AppText>
      </Card>
      <ListGroup>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            accessible
            icon={icon}
            iconColor="secondary"
            title={t(`drawbar.measuring.${name}.title`)}
            description={t(`drawbar.measuring.${name}.description`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hero: { alignItems: 'center', gap: spacing.gutter, paddingVertical: spacing.lg },
  illustration: { paddingHorizontal: 10, borderBottomWidth: 2, borderBottomColor: palette.outline },
  loadArrow: { position: 'absolute', top: 44, left: 3 },
}));

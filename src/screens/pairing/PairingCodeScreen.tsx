import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BluetoothNotice } from '../../components/BluetoothNotice';
import { UnsavedChangesPrompt } from '../../components/form/UnsavedChangesPrompt';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NoticeCard } from '../../components/NoticeCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useVehicle } from '../../hooks/useStores';
import type { RootScreenProps } from '../../routes';
import { PairButton } from './PairButton';
import { PairingCodeSection } from './PairingCodeSection';
import { usePairingAttempt } from './usePairingAttempt';

/** Takes a paired vehicle's code again, after its hub has refused the stored one. */
export function PairingCodeScreen({
  navigation,
  route,
}: RootScreenProps<'PairingCode'>): ReactNode {
  const { t } = useTranslation();
  const { pairing } = useServices();
  const vehicle = useVehicle(route.params.vehicleId);
  const attempt = usePairingAttempt();
  const isPaired = attempt.outcome?.result === 'paired';

  async function renewCode(): Promise<void> {
    if (!vehicle || !attempt.validateCode()) return;
    Keyboard.dismiss();
    await attempt.submitCode((code, signal) => pairing.renewPairingCode(vehicle, code, signal));
  }

  const renew = useAsyncAction('pairing.renewCode', renewCode);

  useEffect(() => {
    if (isPaired) navigation.goBack();
  }, [isPaired, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={t('pairing.renewal.title')} subtitle={vehicle?.nickname} />}
      footer={<PairButton attempt={attempt} isPending={renew.isPending} onPress={renew.run} />}
    >
      <BluetoothNotice />
      <NoticeCard
        tone="advisory"
        icon="key-variant"
        title={t('pairing.renewal.reason')}
        message={t('pairing.renewal.message')}
      />
      <PairingCodeSection attempt={attempt} isEditable={!renew.isPending} />
      {!isPaired && <UnsavedChangesPrompt hasChanges={attempt.code !== ''} />}
    </Screen>
  );
}

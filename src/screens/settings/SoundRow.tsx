import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';

/** Muting needs a confirmation, because it also mutes the gas alarm. */
export function SoundRow(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const isSoundMuted = useSetting('isSoundMuted');
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleSound(isOn: boolean): void {
    if (isOn) settings.updateSettings({ isSoundMuted: false });
    else setIsConfirming(true);
  }

  function muteSound(): void {
    settings.updateSettings({ isSoundMuted: true });
    setIsConfirming(false);
  }

  return (
    <>
      <SwitchRow
        icon={isSoundMuted ? 'volume-off' : 'volume-high'}
        iconColor={isSoundMuted ? 'warning' : undefined}
        title={t('settings.sound.title')}
        description={isSoundMuted ? t('settings.sound.muted') : undefined}
        isOn={!isSoundMuted}
        onChange={toggleSound}
      />
      {isConfirming && (
        <AppDialog
          title={t('settings.sound.confirmation.title')}
          message={t('settings.sound.confirmation.message')}
          actions={[
            {
              label: t('settings.sound.confirmation.confirm'),
              variant: 'danger',
              onPress: muteSound,
            },
          ]}
          dismissLabel={t('settings.sound.confirmation.cancel')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogContent } from '../../components/AppDialog';
import { NicknameField } from '../../components/form/NicknameField';
import { parseNickname, type Vehicle } from '../../domain/vehicle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

interface RenameVehicleDialogProps {
  vehicle: Vehicle;
  onDismiss: () => void;
}

export function RenameVehicleDialog({ vehicle, onDismiss }: RenameVehicleDialogProps): ReactNode {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const [text, setText] = useState(vehicle.nickname);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  async function saveNickname(): Promise<void> {
    setHasSubmitted(true);
    const nickname = parseNickname(text);
    if (nickname === null) return;
    await vehicles.updateVehicle(vehicle.id, { nickname });
    onDismiss();
  }

  const save = useAsyncAction('vehicle.rename', saveNickname, t('common.saveFailed'));

  return (
    <DialogContent
      title={t('vehicles.rename.title')}
      message={t('vehicles.rename.message')}
      actions={[{ label: t('common.save'), isPending: save.isPending, onPress: save.run }]}
      onDismiss={onDismiss}
    >
      <NicknameField
        autoFocus
        text={text}
        hasSubmitted={hasSubmitted}
        onChangeText={setText}
        onSubmitEditing={() => save.run()}
      />
    </DialogContent>
  );
}

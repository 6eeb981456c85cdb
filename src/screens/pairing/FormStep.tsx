import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { BluetoothNotice } from '../../components/BluetoothNotice';
import { FieldError } from '../../components/form/FieldError';
import { NicknameField } from '../../components/form/NicknameField';
import { UnsavedChangesPrompt } from '../../components/form/UnsavedChangesPrompt';
import { Screen } from '../../components/layout/Screen';
import { parseNickname, type VehicleType } from '../../domain/vehicle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { StepProps } from './addVehicleRoutes';
import { FormSection } from './FormSection';
import { PairButton } from './PairButton';
import { PairingCodeSection } from './PairingCodeSection';
import { StepHeader } from './StepHeader';
import { usePairingAttempt } from './usePairingAttempt';
import { VehicleTypePicker } from './VehicleTypePicker';

export function FormStep({ navigation, route }: StepProps<'FormStep'>): ReactNode {
  const { t } = useTranslation();
  const { pairing, stores } = useServices();
  const showSnackbar = useSnackbar();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const attempt = usePairingAttempt();
  const [nicknameText, setNicknameText] = useState('');
  const [type, setType] = useState<VehicleType | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { hubId, hubName } = route.params;
  const vehicleId = attempt.outcome?.result === 'paired' ? attempt.outcome.vehicleId : null;
  const hasTypeError = hasSubmitted && type === null;

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    setHasSubmitted(true);
    const nickname = parseNickname(nicknameText);
    if (!attempt.validateCode() || nickname === null || type === null) {
      // The field with the error may be scrolled out of view.
      showSnackbar({ text: t('pairing.invalidForm') });
      return;
    }
    // The hub's answer appears below the code field.
    scrollViewRef.current?.scrollTo({ y: 0 });
    await attempt.submitCode((code, signal) =>
      pairing.pairVehicle({ hubId, nickname, type }, code, signal),
    );
  }

  const submit = useAsyncAction('pairing.pairVehicle', submitForm);

  // The step closes after the render that removes the unsaved-changes prompt.
  useEffect(() => {
    if (vehicleId === null) return;
    if (stores.device.getState().notificationPermission === 'undetermined') {
      navigation.reset({ routes: [{ name: 'NotificationStep', params: { vehicleId } }] });
    } else {
      navigation.popTo('Vehicles');
    }
  }, [navigation, stores, vehicleId]);

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<StepHeader stepNumber={3} hubName={hubName} />}
      footer={<PairButton attempt={attempt} isPending={submit.isPending} onPress={submit.run} />}
    >
      <BluetoothNotice />
      <PairingCodeSection attempt={attempt} isEditable={!submit.isPending} />
      <FormSection title={t('vehicles.nickname.label')}>
        <NicknameField
          text={nicknameText}
          hasSubmitted={hasSubmitted}
          editable={!submit.isPending}
          onChangeText={setNicknameText}
        />
      </FormSection>
      <FormSection title={t('pairing.type.label')}>
        <VehicleTypePicker
          selectedType={type}
          hasError={hasTypeError}
          isDisabled={submit.isPending}
          onSelect={setType}
        />
        {hasTypeError && <FieldError message={t('pairing.type.error')} />}
      </FormSection>
      {vehicleId === null && (
        <UnsavedChangesPrompt hasChanges={attempt.code !== '' || nicknameText !== ''} />
      )}
    </Screen>
  );
}

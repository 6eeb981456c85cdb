import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DialogContent } from '../../components/AppDialog';
import { NumberStepper } from '../../components/form/NumberStepper';
import { hvacRule } from '../../domain/rules/climateRules';
import type { LiveSensor } from '../../domain/sensor';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNumberForm } from '../../hooks/useNumberForm';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';

interface TargetDialogProps {
  device: LiveSensor<'hvac'>;
  onClose: () => void;
}

export function TargetDialog({ device, onClose }: TargetDialogProps): ReactNode {
  const { t } = useTranslation();
  const { sensors } = useServices();
  const isCompact = useIsCompact();
  const form = useNumberForm(hvacRule.thresholdFields, device.thresholds);

  async function saveTarget(): Promise<void> {
    if (!form.validateFields()) return;
    await sensors.saveSettings(device, { thresholds: form.values, enabled: device.enabled });
    onClose();
  }

  const save = useAsyncAction('hvac.saveTarget', saveTarget, t('common.saveFailed'));

  return (
    <DialogContent
      title={t('climate.target.title')}
      message={t('climate.target.message')}
      actions={[{ label: t('climate.target.save'), isPending: save.isPending, onPress: save.run }]}
      onDismiss={onClose}
    >
      <View style={isCompact && styles.compactStepper}>
        <NumberStepper
          label={t('climate.target.title')}
          control={form.getControl('targetCelsius')}
        />
      </View>
    </DialogContent>
  );
}

const styles = StyleSheet.create({
  // At 320 dp the stepper needs more width than the dialog's padding leaves.
  compactStepper: { marginHorizontal: -spacing.sm },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { Card } from '../../components/Card';
import { NumberFieldRow } from '../../components/form/NumberFieldRow';
import { NumberStepperCard } from '../../components/form/NumberStepperCard';
import { calculateRecommendedRange } from '../../domain/drawbar';
import { useFormatter } from '../../hooks/useStores';
import { LimitsEditorLayout } from '../sensor/LimitsEditorLayout';
import { LimitsPreviewCard } from '../sensor/LimitsPreviewCard';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { useLimitsEditor } from '../sensor/useLimitsEditor';
import { describeZone, formatLoadRange } from './drawbarText';
import { DrawbarZoneBar } from './DrawbarZoneBar';
import { MaximumFinderDialog } from './MaximumFinderDialog';

export function DrawbarLimitsScreen({ vehicle, sensor }: SensorScreenProps<'drawbar'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const editor = useLimitsEditor(sensor);
  const [isFinderOpen, setIsFinderOpen] = useState(false);
  const { form, previewSensor } = editor;
  const maximumControl = form.getControl('maxKg');

  function selectMaximum(maxKg: number): void {
    maximumControl.setValue(maxKg);
    setIsFinderOpen(false);
  }

  function describeLadenWeight(): string {
    const range = calculateRecommendedRange(form.values);
    if (range === null) return t('drawbar.editor.ladenWeightUnset');
    if (range === 'nearMaximum') return t('drawbar.editor.ladenWeightHeavy');
    return t('drawbar.editor.ladenWeightRange', { range: formatLoadRange(range, formatter) });
  }

  return (
    <LimitsEditorLayout vehicle={vehicle} editor={editor} title={t('drawbar.editor.title')}>
      <LimitsPreviewCard
        sensor={previewSensor}
        statusLabel={describeZone(previewSensor, formatter)}
      >
        <DrawbarZoneBar sensor={previewSensor} />
      </LimitsPreviewCard>
      <NumberStepperCard
        label={t('drawbar.editor.maximum')}
        description={t('drawbar.editor.maximumDescription')}
        control={maximumControl}
        link={{ label: t('drawbar.finder.open'), onPress: () => setIsFinderOpen(true) }}
      />
      <Card>
        <NumberFieldRow
          label={t('drawbar.editor.ladenWeight')}
          description={describeLadenWeight()}
          control={form.getControl('ladenWeightKg')}
        />
      </Card>
      {isFinderOpen && (
        <Portal>
          <MaximumFinderDialog onSelect={selectMaximum} onDismiss={() => setIsFinderOpen(false)} />
        </Portal>
      )}
    </LimitsEditorLayout>
  );
}

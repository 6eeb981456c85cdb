import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberStepperCard } from '../../components/form/NumberStepperCard';
import { ZoneBar } from '../../components/gauges/ZoneBar';
import { getInitialTargetScope, listOtherTyresInScope, listTargetScopes } from '../../domain/tyres';
import { useServices } from '../../hooks/useServices';
import { useFormatter, useSensorsOfKind } from '../../hooks/useStores';
import { LimitsEditorLayout } from '../sensor/LimitsEditorLayout';
import { LimitsPreviewCard } from '../sensor/LimitsPreviewCard';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { createPreviewSensor, useLimitsEditor } from '../sensor/useLimitsEditor';
import { TargetScopeCard } from './TargetScopeCard';
import { describeZone } from './tyreText';

/** The zone bar's ends as shares of the target, which leave room for both red zones. */
const SCALE_SHARES = { min: 0.65, max: 1.3 };

export function TyreLimitsScreen({ vehicle, sensor }: SensorScreenProps<'tyre'>): ReactNode {
  const { t } = useTranslation();
  const { sensors } = useServices();
  const formatter = useFormatter();
  const tyres = useSensorsOfKind(vehicle.id, 'tyre');
  const editor = useLimitsEditor(sensor);
  const [scope, setScope] = useState(() => getInitialTargetScope(sensor, tyres));
  const { form, previewSensor } = editor;
  const { targetBar } = form.values;
  const scopes = listTargetScopes(sensor, tyres);
  const otherTyres = listOtherTyresInScope(sensor, tyres, scope);
  const hasChanges =
    editor.hasChanges || otherTyres.some(({ thresholds }) => thresholds.targetBar !== targetBar);

  // The other tyres take the target and keep their own "Alerts for this sensor".
  const previewTyres = [
    previewSensor,
    ...otherTyres.map((tyre) =>
      createPreviewSensor(tyre, { thresholds: form.values, enabled: tyre.enabled }),
    ),
  ];

  async function saveTargets(): Promise<void> {
    for (const tyre of previewTyres) {
      await sensors.saveSettings(tyre, { thresholds: tyre.thresholds, enabled: tyre.enabled });
    }
  }

  return (
    <LimitsEditorLayout vehicle={vehicle} editor={{ ...editor, hasChanges }} onSave={saveTargets}>
      <LimitsPreviewCard
        sensor={previewSensor}
        statusLabel={describeZone(previewSensor, formatter)}
      >
        <ZoneBar
          sensor={previewSensor}
          scale={{ min: targetBar * SCALE_SHARES.min, max: targetBar * SCALE_SHARES.max }}
        />
      </LimitsPreviewCard>
      <NumberStepperCard
        label={t('tyres.editor.target')}
        description={t('tyres.editor.targetDescription')}
        control={form.getControl('targetBar')}
      />
      {scopes.length > 1 && (
        <TargetScopeCard
          scopes={scopes}
          scope={scope}
          onChangeScope={setScope}
          previewTyres={previewTyres}
        />
      )}
    </LimitsEditorLayout>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberStepperCard } from '../../components/form/NumberStepperCard';
import { ZoneBar } from '../../components/gauges/ZoneBar';
import type { LiveSensor } from '../../domain/sensor';
import { SENSOR_RULES, type ThresholdsByKind } from '../../domain/sensorRules';
import { useFormatter } from '../../hooks/useStores';
import type { Formatter } from '../../i18n/formatter';
import { getGaugeScale } from './getGaugeScale';
import { LimitsEditorLayout } from './LimitsEditorLayout';
import { LimitsPreviewCard } from './LimitsPreviewCard';
import { describeStatus, type NumericKind } from './numericSensorText';
import type { SensorScreenProps } from './SensorScreenProps';
import { useLimitsEditor } from './useLimitsEditor';

/** Makes a threshold without strings a type error. */
type EditorTexts = {
  [Kind in NumericKind]: {
    fields: Record<keyof ThresholdsByKind[Kind], { label: string; description: string }>;
  };
};

/** A second value, such as a battery's volts, has no zone bar, so it precedes the status. */
function describePreview(sensor: LiveSensor<NumericKind>, formatter: Formatter): string {
  const status = describeStatus(sensor, formatter);
  if (sensor.value2 === null) return status;
  return formatter.t('common.pair', {
    first: formatter.formatReading(sensor, 'value2'),
    second: status,
  });
}

/** The editor with one stepper for each of the `thresholdFields` in the sensor's rule. */
export function NumericLimitsScreen<Kind extends NumericKind>({
  vehicle,
  sensor,
}: SensorScreenProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const editor = useLimitsEditor(sensor);
  const { form, previewSensor } = editor;
  const texts: EditorTexts = t('numericSensors', { returnObjects: true });
  const thresholdNames = Object.keys(
    SENSOR_RULES[sensor.kind].thresholdFields,
  ) as (keyof ThresholdsByKind[Kind])[];

  return (
    <LimitsEditorLayout vehicle={vehicle} editor={editor}>
      <LimitsPreviewCard
        sensor={previewSensor}
        statusLabel={describePreview(previewSensor, formatter)}
      >
        <ZoneBar sensor={previewSensor} scale={getGaugeScale(sensor.kind)} />
      </LimitsPreviewCard>
      {thresholdNames.map((name) => {
        const { label, description } = texts[sensor.kind].fields[name];
        return (
          <NumberStepperCard
            key={label}
            label={label}
            description={description}
            control={form.getControl(name)}
          />
        );
      })}
    </LimitsEditorLayout>
  );
}

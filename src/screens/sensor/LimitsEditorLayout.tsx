import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../components/form/EditorScreen';
import { FieldError } from '../../components/form/FieldError';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { MIN_TEMPERATURE_SPAN_CELSIUS } from '../../domain/rules/climateRules';
import type { ThresholdConflict } from '../../domain/rules/SensorRule';
import { SENSOR_RULES, type SensorKind } from '../../domain/sensorRules';
import { convertFromBaseUnit } from '../../domain/units';
import type { LiveVehicle } from '../../domain/vehicle';
import { useServices } from '../../hooks/useServices';
import { useFormatter } from '../../hooks/useStores';
import type { Formatter } from '../../i18n/formatter';
import type { LimitsEditor } from './useLimitsEditor';

function describeConflict(conflict: ThresholdConflict, formatter: Formatter): string {
  const unit = formatter.getUnit('temperature');
  const degreeCount =
    convertFromBaseUnit(MIN_TEMPERATURE_SPAN_CELSIUS, unit) - convertFromBaseUnit(0, unit);
  const span = formatter.appendUnit(formatter.formatNumber(degreeCount), 'temperature');
  return formatter.t(`editor.conflicts.${conflict}`, { span });
}

interface LimitsEditorLayoutProps<Kind extends SensorKind> {
  vehicle: LiveVehicle;
  editor: LimitsEditor<Kind>;
  /** Defaults to "<sensor name> limits". */
  title?: string;
  /** Replaces saving the editor's settings for its own sensor. */
  onSave?: () => Promise<void>;
  /** The preview and the fields. */
  children: ReactNode;
}

export function LimitsEditorLayout<Kind extends SensorKind>({
  vehicle,
  editor,
  title,
  onSave,
  children,
}: LimitsEditorLayoutProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const { sensors } = useServices();
  const formatter = useFormatter();
  const { form, settings, conflict, previewSensor: sensor } = editor;

  function restoreDefaults(): void {
    form.setValues(SENSOR_RULES[sensor.kind].defaultThresholds);
    editor.setEnabled(true);
  }

  return (
    <EditorScreen
      title={title ?? t('editor.title', { name: formatter.formatSensorName(sensor) })}
      subtitle={vehicle.nickname}
      saveLabel={t('editor.save')}
      hasChanges={editor.hasChanges}
      onValidate={() => form.validateFields() && conflict === null}
      onSave={onSave ?? (() => sensors.saveSettings(sensor, settings))}
      onRestoreDefaults={restoreDefaults}
    >
      {children}
      <FieldError message={conflict && describeConflict(conflict, formatter)} />
      <ListGroup>
        <SwitchRow
          title={t('editor.alerts.title')}
          description={t('editor.alerts.description')}
          isOn={settings.enabled}
          onChange={editor.setEnabled}
        />
      </ListGroup>
    </EditorScreen>
  );
}

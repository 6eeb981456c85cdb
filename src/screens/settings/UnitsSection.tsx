import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { ControlRow } from './ControlRow';

const PRESSURE_UNITS = ['bar', 'psi'] as const;
const TEMPERATURE_UNITS = ['C', 'F'] as const;

export function UnitsSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const pressureUnit = useSetting('pressureUnit');
  const tempUnit = useSetting('tempUnit');

  return (
    <ListGroup title={t('settings.units.title')}>
      <ControlRow icon="gauge" title={t('settings.units.pressure')}>
        <SegmentedControl
          label={t('settings.units.pressure')}
          options={PRESSURE_UNITS.map((value) => ({ value, label: t(`units.${value}.symbol`) }))}
          value={pressureUnit}
          onChange={(unit) => settings.updateSettings({ pressureUnit: unit })}
        />
      </ControlRow>
      <ControlRow icon="thermometer" title={t('settings.units.temperature')}>
        <SegmentedControl
          label={t('settings.units.temperature')}
          options={TEMPERATURE_UNITS.map((value) => ({ value, label: t(`units.${value}.symbol`) }))}
          value={tempUnit}
          onChange={(unit) => settings.updateSettings({ tempUnit: unit })}
        />
      </ControlRow>
    </ListGroup>
  );
}

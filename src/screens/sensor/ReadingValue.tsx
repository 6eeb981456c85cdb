import type { ReactNode } from 'react';

import { ValueText } from '../../components/ValueText';
import type { ValueField } from '../../domain/reading';
import type { LiveSensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import { useFormatter } from '../../hooks/useStores';
import { getSensorTone } from '../../theme/tones';
import type { TextVariant } from '../../theme/typography';
import { selectField } from './selectField';

interface ReadingValueProps {
  sensor: LiveSensor;
  field?: ValueField;
  variant: TextVariant;
}

/** A sensor's value with its unit. Of two values, each is coloured by its own limits. */
export function ReadingValue({ sensor, field = 'value', variant }: ReadingValueProps): ReactNode {
  const formatter = useFormatter();
  return (
    <ValueText
      variant={variant}
      tone={getSensorTone(sensor.value2 === null ? sensor : selectField(sensor, field))}
      number={formatter.formatReadingNumber(sensor, field)}
      unit={formatter.formatUnit(getQuantity(sensor.kind, field))}
    />
  );
}

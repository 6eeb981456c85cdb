import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { TileHeader } from '../../components/TileHeader';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { SensorTile } from '../sensor/SensorTile';
import { TileCaption } from '../sensor/TileCaption';
import { describeDeviceTarget, getDeviceIcon, getDeviceTone } from './hvacDevice';

/** A heater or air conditioner in a vehicle that has no interior sensor to show it with. */
export function HvacTile({ sensor }: { sensor: LiveSensor<'hvac'> }): ReactNode {
  const formatter = useFormatter();
  const tone = getSensorTone(sensor);
  const stateLabel = formatter.t(`sensors.states.${sensor.state ?? 'off'}`);
  const caption = describeDeviceTarget(sensor, formatter);

  return (
    <SensorTile sensor={sensor} spokenParts={[stateLabel.toLowerCase(), caption]}>
      <TileHeader
        icon={getDeviceIcon(sensor)}
        title={formatter.formatSensorName(sensor)}
        tone={getDeviceTone(sensor)}
      />
      <AppText
        variant="tileValue"
        color={TONE_COLORS[tone].value}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {stateLabel}
      </AppText>
      <TileCaption text={caption} tone={tone} />
    </SensorTile>
  );
}

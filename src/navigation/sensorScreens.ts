import type { ComponentType } from 'react';

import type { SensorKind } from '../domain/sensorRules';
import { BatteryDetailScreen } from '../screens/battery/BatteryDetailScreen';
import { HvacDetailScreen } from '../screens/climate/HvacDetailScreen';
import { InteriorDetailScreen } from '../screens/climate/InteriorDetailScreen';
import { DrawbarDetailScreen } from '../screens/drawbar/DrawbarDetailScreen';
import { DrawbarLimitsScreen } from '../screens/drawbar/DrawbarLimitsScreen';
import { FillLevelDetailScreen } from '../screens/fillLevel/FillLevelDetailScreen';
import { GasLeakDetailScreen } from '../screens/gasLeak/GasLeakDetailScreen';
import { OpeningsDetailScreen } from '../screens/openings/OpeningsDetailScreen';
import { TyreLimitsScreen } from '../screens/tyres/TyreLimitsScreen';
import { TyresDetailScreen } from '../screens/tyres/TyresDetailScreen';
import { NumericLimitsScreen } from '../screens/sensor/NumericLimitsScreen';
import type { SensorScreenProps } from '../screens/sensor/SensorScreenProps';

type KindScreens<Kind extends SensorKind> = Partial<
  Record<'SensorDetail' | 'SensorLimits', ComponentType<SensorScreenProps<Kind>>>
>;

/** The screen that each sensor kind shows for each route. */
export const SENSOR_SCREENS: { [Kind in SensorKind]: KindScreens<Kind> } = {
  drawbar: { SensorDetail: DrawbarDetailScreen, SensorLimits: DrawbarLimitsScreen },
  freshTank: { SensorDetail: FillLevelDetailScreen, SensorLimits: NumericLimitsScreen },
  wasteTank: { SensorDetail: FillLevelDetailScreen, SensorLimits: NumericLimitsScreen },
  gasLevel: { SensorDetail: FillLevelDetailScreen, SensorLimits: NumericLimitsScreen },
  battery: { SensorDetail: BatteryDetailScreen, SensorLimits: NumericLimitsScreen },
  tyre: { SensorDetail: TyresDetailScreen, SensorLimits: TyreLimitsScreen },
  interiorTemp: { SensorDetail: InteriorDetailScreen, SensorLimits: NumericLimitsScreen },
  hvac: { SensorDetail: HvacDetailScreen },
  gasLeak: { SensorDetail: GasLeakDetailScreen },
  opening: { SensorDetail: OpeningsDetailScreen },
  level: {},
};

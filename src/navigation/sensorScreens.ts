import type { ComponentType } from 'react';

import type { SensorKind } from '../domain/sensorRules';
import { BatteryDetailScreen } from '../screens/battery/BatteryDetailScreen';
import { BatteryLimitsScreen } from '../screens/battery/BatteryLimitsScreen';
import { HvacDetailScreen } from '../screens/climate/HvacDetailScreen';
import { InteriorDetailScreen } from '../screens/climate/InteriorDetailScreen';
import { InteriorLimitsScreen } from '../screens/climate/InteriorLimitsScreen';
import { DrawbarDetailScreen } from '../screens/drawbar/DrawbarDetailScreen';
import { DrawbarLimitsScreen } from '../screens/drawbar/DrawbarLimitsScreen';
import { FillLevelDetailScreen } from '../screens/fillLevel/FillLevelDetailScreen';
import { GasLimitsScreen } from '../screens/fillLevel/GasLimitsScreen';
import { TankLimitsScreen } from '../screens/fillLevel/TankLimitsScreen';
import { GasLeakDetailScreen } from '../screens/gasLeak/GasLeakDetailScreen';
import { OpeningsDetailScreen } from '../screens/openings/OpeningsDetailScreen';
import { TyreLimitsScreen } from '../screens/tyres/TyreLimitsScreen';
import { TyresDetailScreen } from '../screens/tyres/TyresDetailScreen';
import type { SensorScreenProps } from '../screens/sensor/SensorScreenProps';

type KindScreens<Kind extends SensorKind> = Partial<
  Record<'SensorDetail' | 'SensorLimits', ComponentType<SensorScreenProps<Kind>>>
>;

/** The screen that each sensor kind shows for each route. */
export const SENSOR_SCREENS: { [Kind in SensorKind]: KindScreens<Kind> } = {
  drawbar: { SensorDetail: DrawbarDetailScreen, SensorLimits: DrawbarLimitsScreen },
  freshTank: { SensorDetail: FillLevelDetailScreen, SensorLimits: TankLimitsScreen },
  wasteTank: { SensorDetail: FillLevelDetailScreen, SensorLimits: TankLimitsScreen },
  gasLevel: { SensorDetail: FillLevelDetailScreen, SensorLimits: GasLimitsScreen },
  battery: { SensorDetail: BatteryDetailScreen, SensorLimits: BatteryLimitsScreen },
  tyre: { SensorDetail: TyresDetailScreen, SensorLimits: TyreLimitsScreen },
  interiorTemp: { SensorDetail: InteriorDetailScreen, SensorLimits: InteriorLimitsScreen },
  hvac: { SensorDetail: HvacDetailScreen },
  gasLeak: { SensorDetail: GasLeakDetailScreen },
  opening: { SensorDetail: OpeningsDetailScreen },
  level: {},
};

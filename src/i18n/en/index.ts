import { account } from './account';
import { alerts } from './alerts';
import { alertTexts } from './alertTexts';
import { auth } from './auth';
import { battery } from './battery';
import { climate } from './climate';
import { common } from './common';
import { connection } from './connection';
import { detail } from './detail';
import { drawbar } from './drawbar';
import { editor } from './editor';
import { gasLeak } from './gasLeak';
import { guard } from './guard';
import { history } from './history';
import { launch } from './launch';
import { level } from './level';
import { limitsSummary } from './limitsSummary';
import { notificationChannels } from './notificationChannels';
import { numericSensors } from './numericSensors';
import { openings } from './openings';
import { overview } from './overview';
import { pairing } from './pairing';
import { sensors } from './sensors';
import { settings } from './settings';
import { time } from './time';
import { trend } from './trend';
import { tyres } from './tyres';
import { units } from './units';
import { vehicles } from './vehicles';

export const en = {
  account,
  alerts,
  alertTexts,
  auth,
  battery,
  climate,
  common,
  connection,
  detail,
  drawbar,
  editor,
  gasLeak,
  guard,
  history,
  launch,
  level,
  limitsSummary,
  notificationChannels,
  numericSensors,
  openings,
  overview,
  pairing,
  sensors,
  settings,
  time,
  trend,
  tyres,
  units,
  vehicles,
} as const;

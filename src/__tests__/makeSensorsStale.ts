import { act } from '@testing-library/react-native';

import { MINUTE_MS } from '../domain/time';
import { advanceClock } from './renderApp';

/** Stops `sensorIds` for 11 minutes, after which the other sensors of `hub` report again. */
export async function makeSensorsStale(hub, ...sensorIds) {
  for (const sensorId of sensorIds) hub.stopSensor(sensorId);
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await advanceClock(MINUTE_MS);
  await act(async () => hub.repeatFrames());
  await advanceClock(0);
}

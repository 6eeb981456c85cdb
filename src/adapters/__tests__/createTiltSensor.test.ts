import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { calculateTiltAngles } from '../../domain/level';
import { createTiltSensor } from '../createTiltSensor';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

it.each([
  ['level', { android: [0, 0, 1], ios: [0, 0, -1] }, 0, 0],
  ['2° low at the front', { android: [0, -0.0349, 0.9994], ios: [0, 0.0349, -0.9994] }, 2, 0],
  ['2° low on the right', { android: [-0.0349, 0, 0.9994], ios: [0.0349, 0, -0.9994] }, 0, 2],
])('measures a phone that lies face up and %s', (_position, samples, pitch, roll) => {
  const listener = jest.fn();
  createTiltSensor().watchUpVector(listener);
  const [emitSample] = Accelerometer.addListener.mock.lastCall;
  const [x, y, z] = Platform.select(samples);

  emitSample({ x, y, z });

  const [upVector] = listener.mock.lastCall;
  expect(upVector.z).toBeCloseTo(1);
  expect(calculateTiltAngles(upVector)).toEqual({
    pitch: expect.closeTo(pitch),
    roll: expect.closeTo(roll),
  });
});

it('stops the sensor when unsubscribed', () => {
  const subscription = { remove: jest.fn() };
  Accelerometer.addListener.mockReturnValue(subscription);

  createTiltSensor().watchUpVector(jest.fn())();

  expect(subscription.remove).toHaveBeenCalled();
});

import { act, screen, within } from '@testing-library/react-native';

import { createValueFrame } from '../../../../dev/harness/frames';
import { advanceClock, openTab, renderOverview } from '../../../__tests__/renderApp';
import { BUBBLE_RADIUS } from '../bubbleGeometry';

const SETTLING_DURATION_MS = 3000;

/** Lets the phone's sensor start, and its low-pass filter converge. */
export const waitForPhoneSensor = () => advanceClock(SETTLING_DURATION_MS);

/** Like `renderOverview`, then opens the Level tab. The phone starts at pitch 1.2° and roll −0.8°. */
export async function renderLevel(options = {}) {
  const vehicle = await renderOverview(options);
  const { tiltSensor, deviceControls, appLifecycle } = vehicle.phone.dependencies;
  await openTab('Level');
  await waitForPhoneSensor();

  return {
    ...vehicle,
    tiltSensor,
    deviceCounts: deviceControls.counts,
    sendLevel: (pitch, roll) => vehicle.sendFrame(createValueFrame('level', pitch, roll)),
    stopHub: () => act(async () => vehicle.hub.stop()),
    setForeground: (isForeground) => act(async () => appLifecycle.setForeground(isForeground)),
  };
}

export function getBubbleColor() {
  const gauge = screen.getByRole('img', { name: /^Spirit level/ });
  return within(gauge).UNSAFE_getByProps({ r: BUBBLE_RADIUS }).props.fill;
}

export const getPitchTile = () => screen.getByLabelText(/^Pitch,/);
export const getRollTile = () => screen.getByLabelText(/^Roll,/);

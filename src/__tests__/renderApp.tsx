import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeAppLifecycle } from '../../dev/fakes/fakeAppLifecycle';
import { createTestPhone, flushPromises } from '../../dev/harness/testPhone';
import { createVehicleDriver } from '../../dev/harness/vehicleDriver';
import { createSimulatedHub } from '../../dev/simulator/simulatedHub';
import { CARAVAN_HUB, SIMULATED_HUBS } from '../../dev/simulator/simulatedHubs';
import { createApp } from '../createApp';

export const TRANSITION_DURATION_MS = 600;
/** Replaces the presets' window, which has a font scale of 2. */
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function setWindow(changes = {}) {
  act(() => Dimensions.set({ window: { ...PHONE_WINDOW, ...changes } }));
}

/** Runs the timers that are due within `durationMs`, and renders what they change. */
export async function advanceClock(durationMs) {
  await act(flushPromises);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns a signed-out phone, on a fake clock at 09:00, in range of the simulated hubs. */
export async function createPhone({ hubMode = 'repeating', overrides = {} } = {}) {
  jest.useFakeTimers({
    now: new Date(2027, 5, 15, 9, 0),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  setWindow();
  const hubs = SIMULATED_HUBS.map((definition) => createSimulatedHub(definition, hubMode));
  const phone = await createTestPhone(hubs, overrides);
  const getHub = (definition) => hubs.find((hub) => hub.definition === definition);
  return { phone, getHub };
}

/** Launches the whole app on `phone`, with whatever the phone has stored. */
export async function renderApp(phone) {
  phone.services.monitoring.stopMonitoring();
  await flushPromises();
  phone.dependencies.appLifecycle = createFakeAppLifecycle();
  const { App, services } = createApp(phone.dependencies);
  phone.services = services;
  render(<App />);
  await advanceClock(TRANSITION_DURATION_MS);
}

/** Shows the vehicle list of a signed-in owner with one paired, connected vehicle. */
export async function renderVehicleList({
  definition = CARAVAN_HUB,
  nickname = 'Willow',
  type = 'caravan',
  ...phoneOptions
} = {}) {
  const { phone, getHub } = await createPhone(phoneOptions);
  const hub = getHub(definition);
  await phone.signIn();
  const vehicleId = await phone.pairHub(hub, nickname, type);
  await renderApp(phone);
  const sendFrame = (frame) => act(async () => hub.sendFrame(frame));
  return { ...createVehicleDriver(phone, vehicleId), phone, hub, getHub, sendFrame };
}

/** Like `renderVehicleList`, then opens the vehicle. */
export async function renderOverview(options = {}) {
  const vehicle = await renderVehicleList(options);
  await pressButton(new RegExp(`^${vehicle.getVehicle().nickname}`));
  return vehicle;
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceClock(TRANSITION_DURATION_MS);
}

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));

/** Presses twice before React renders in between. */
export async function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceClock(TRANSITION_DURATION_MS);
}

/** A tab's role is `button` on iOS and `tab` on Android. */
export const openTab = (name) =>
  pressElement(screen.getByLabelText(new RegExp(`^${name}(, \\d+ new)?$`)));

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Reports `width` to every view that measures itself, since Jest runs no layout. */
export function reportLayoutWidth(width) {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width, height: width } }, persist() {} };
  const views = screen.root.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  act(() => views.forEach((view) => view.props.onLayout(event)));
}

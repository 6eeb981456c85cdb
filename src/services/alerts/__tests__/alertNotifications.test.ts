import { createConnectedVehicle, shiftClock } from '../../../../dev/harness/connectedVehicle';
import {
  createDrawbarFrame,
  createGasLeakFrame,
  createTyreFrame,
  createValueFrame,
} from '../../../../dev/harness/frames';
import { MINUTE_MS } from '../../../domain/time';

it.each([
  ['Drawbar load near the limit', '93 kg, 7 kg to spare', createDrawbarFrame(93)],
  ['Drawbar load too heavy', '100.4 kg, 0.4 kg over the maximum', createDrawbarFrame(100.4)],
  ['Fresh water low', '8% left', createValueFrame('freshTank', 8)],
  ['Waste water almost full', '95% full', createValueFrame('wasteTank', 95)],
  ['Gas (2) low', '12% left', { s: 'gasLevel-2', k: 'gasLevel', v: 12 }],
  ['Battery low', '12% left', createValueFrame('battery', 12, 12.1)],
  ['Battery voltage low', '11.5 V, below 11.8 V', createValueFrame('battery', 25, 11.5)],
  ['Front left tyre low', '2.1 bar, target 4.5 bar', createTyreFrame('FL', 2.1)],
  ['Tyre (spare) high', '5.4 bar, target 4.5 bar. Warm tyres', createTyreFrame('spare', 5.4)],
  ['Interior too cold', '3.0 °C, below 5 °C', createValueFrame('interiorTemp', 3)],
  ['Interior too hot', '38.0 °C, above 35 °C', createValueFrame('interiorTemp', 38)],
])('notifies "%s" with "%s"', async (title, body, frame) => {
  const { hub, getNotifications } = await createConnectedVehicle();

  hub.sendFrame(frame);

  expect(getNotifications()).toMatchObject([
    { title: `Willow: ${title}`, body: expect.stringContaining(body) },
  ]);
});

it.each([
  ['29.0 psi, target 65.3 psi', createTyreFrame('L', 2)],
  ['37.4 °F, below 41 °F', createValueFrame('interiorTemp', 3)],
])('notifies in the selected units: %s', async (body, frame) => {
  const { hub, phone, getNotifications } = await createConnectedVehicle();
  phone.services.settings.updateSettings({ pressureUnit: 'psi', tempUnit: 'F' });

  hub.sendFrame(frame);

  expect(getNotifications()).toMatchObject([{ body }]);
});

it.each(["Tom & Jo's <van>", 'Ca$$h $& $t(time.today)'])(
  'keeps the new nickname %s as text',
  async (nickname) => {
    const { hub, phone, vehicleId, getNotifications } = await createConnectedVehicle();
    await phone.services.vehicles.updateVehicle(vehicleId, { nickname });

    hub.sendFrame(createGasLeakFrame('leak'));

    expect(getNotifications()).toMatchObject([{ title: `${nickname}: Gas leak detected` }]);
  },
);

it('replaces only the previous notification of the same sensor and type', async () => {
  const { hub, acknowledgeAlerts, getNotifications } = await createConnectedVehicle();
  hub.sendFrame(createTyreFrame('L', 4));
  acknowledgeAlerts();

  hub.sendFrame(createTyreFrame('L', 3));
  hub.sendFrame(createTyreFrame('L', 6));
  hub.sendFrame(createTyreFrame('R', 3));

  const ids = getNotifications().map(({ id }) => id);
  expect(ids[1]).toBe(ids[0]);
  expect(new Set(ids).size).toBe(3);
});

describe('the sound of a repeat', () => {
  it.each([
    { kind: 'drawbar', values: [108, 108], delayMinutes: 59, isSilent: true },
    { kind: 'drawbar', values: [108, 108], delayMinutes: 60, isSilent: false },
    { kind: 'drawbar', values: [108, 93], delayMinutes: 20, isSilent: true },
    { kind: 'drawbar', values: [93, 108], delayMinutes: 20, isSilent: false },
    { kind: 'drawbar', values: [93, 108], delayMinutes: 2, isSilent: false },
    { kind: 'freshTank', values: [8, 8], delayMinutes: 20, isSilent: true },
    { kind: 'battery', values: [8, 8], delayMinutes: 20, isSilent: false },
  ])(
    'has isSilent $isSilent for $kind at $values, $delayMinutes minutes apart',
    async ({ kind, values, delayMinutes, isSilent }) => {
      const { hub, getNotifications } = await createConnectedVehicle();
      hub.sendFrame(createValueFrame(kind, values[0]));
      hub.sendFrame(createValueFrame(kind, 70));
      shiftClock(delayMinutes * MINUTE_MS);

      hub.sendFrame(createValueFrame(kind, values[1]));

      expect(getNotifications()).toMatchObject([{ isSilent: false }, { isSilent }]);
    },
  );

  it('is audible once the earlier event is acknowledged', async () => {
    const { hub, acknowledgeAlerts, getNotifications } = await createConnectedVehicle();
    hub.sendFrame(createDrawbarFrame(108));
    hub.sendFrame(createDrawbarFrame(70));
    acknowledgeAlerts();

    hub.sendFrame(createDrawbarFrame(108));

    expect(getNotifications()).toMatchObject([{ isSilent: false }, { isSilent: false }]);
  });
});

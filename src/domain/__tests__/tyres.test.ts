import { createSensor } from '../sensor';
import {
  getInitialTargetScope,
  getTyreZone,
  listAxles,
  listOtherTyresInScope,
  listTargetScopes,
} from '../tyres';

const FOUR_WHEELS = ['FL', 'FR', 'RL', 'RR'];

const createTyre = (position) =>
  createSensor({ vehicleId: 'vehicle', id: `tyre-${position}` }, 'tyre', null);

it.each([
  [3.59, 'veryLow'],
  [3.6, 'low'],
  [4.04, 'low'],
  [4.05, 'ok'],
  [5.175, 'ok'],
  [5.18, 'high'],
])('puts %d bar in the zone %s of a 4.5 bar target', (value, expectedZone) => {
  expect(getTyreZone({ ...createTyre('L'), value })).toBe(expectedZone);
});

it.each([
  [['L', 'R'], ['single']],
  [FOUR_WHEELS, ['front', 'rear']],
  [['RL'], ['front', 'rear']],
  [['spare'], []],
])('lists the axles of %j as %j', (positions, expectedAxles) => {
  expect(listAxles(positions.map(createTyre))).toEqual(expectedAxles);
});

it.each([
  ['tyre', []],
  ['axle', ['RR']],
  ['all', ['FL', 'FR', 'RR', 'spare']],
])('extends the scope %s of the rear left tyre to %j', (scope, expectedPositions) => {
  const tyres = [...FOUR_WHEELS, 'spare'].map(createTyre);

  const otherTyres = listOtherTyresInScope(createTyre('RL'), tyres, scope);

  expect(otherTyres.map(({ position }) => position)).toEqual(expectedPositions);
});

it.each([
  [['L'], ['tyre']],
  [
    ['L', 'R'],
    ['tyre', 'all'],
  ],
  [FOUR_WHEELS, ['tyre', 'axle', 'all']],
  [
    ['spare', 'bike', 'L'],
    ['tyre', 'all'],
  ],
])('offers the first of %j the scopes %j', (positions, expectedScopes) => {
  const tyres = positions.map(createTyre);

  expect(listTargetScopes(tyres[0], tyres)).toEqual(expectedScopes);
});

it.each([
  [[], 'all'],
  [['RL', 'RR'], 'axle'],
  [FOUR_WHEELS, 'tyre'],
])(
  'with targets saved for %j, starts the front left tyre on %s',
  (savedPositions, expectedScope) => {
    const tyres = FOUR_WHEELS.map((position) => ({
      ...createTyre(position),
      hasSavedThresholds: savedPositions.includes(position),
    }));

    expect(getInitialTargetScope(tyres[0], tyres)).toBe(expectedScope);
  },
);

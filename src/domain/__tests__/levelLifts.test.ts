import { calculateCaravanLifts, calculateMotorhomeLifts, isTooSteep } from '../levelLifts';
import { DEFAULT_DIMENSIONS } from '../vehicle';

describe('calculateCaravanLifts', () => {
  it.each([
    { pitch: 2, roll: -1.2, lowSide: 'left', wheelLiftCm: 4, frontLiftCm: 16 },
    { pitch: 2, roll: 1.2, lowSide: 'right', wheelLiftCm: 4, frontLiftCm: 16 },
    { pitch: -2, roll: 1.2, lowSide: 'right', wheelLiftCm: 4, frontLiftCm: -12 },
    { pitch: -0.6, roll: 2.4, lowSide: 'right', wheelLiftCm: 8, frontLiftCm: 0 },
  ])(
    'gives $wheelLiftCm cm at the $lowSide wheel and $frontLiftCm cm at the front for $pitch°, $roll°',
    ({ pitch, roll, ...expectedLifts }) => {
      expect(calculateCaravanLifts({ pitch, roll }, DEFAULT_DIMENSIONS)).toEqual(expectedLifts);
    },
  );

  it.each([0.5, null])('counts a roll of %s as zero', (roll) => {
    const lifts = calculateCaravanLifts({ pitch: 2, roll }, DEFAULT_DIMENSIONS);

    expect(lifts).toEqual({ lowSide: null, wheelLiftCm: 0, frontLiftCm: 14 });
  });

  it('raises a level front by half the height of the ramp', () => {
    const lifts = calculateCaravanLifts({ pitch: 0.5, roll: 4 }, DEFAULT_DIMENSIONS);

    expect(lifts).toMatchObject({ wheelLiftCm: 14, frontLiftCm: 7 });
  });
});

describe('calculateMotorhomeLifts', () => {
  it.each([
    [2, 0, 'front', null, { FL: 14, FR: 14, RL: 0, RR: 0 }],
    [2, -0.5, 'front', null, { FL: 14, FR: 14, RL: 0, RR: 0 }],
    [0.5, 2, null, 'right', { FL: 0, FR: 7, RL: 0, RR: 7 }],
    [1, -1.2, 'front', 'left', { FL: 11, FR: 7, RL: 4, RR: 0 }],
    [-1, 1.2, 'rear', 'right', { FL: 0, FR: 4, RL: 7, RR: 11 }],
  ])(
    'lifts to the highest wheel at pitch %d and roll %d',
    (pitch, roll, lowEnd, lowSide, wheelLiftsCm) => {
      const lifts = calculateMotorhomeLifts({ pitch, roll }, DEFAULT_DIMENSIONS);

      expect(lifts).toEqual({ lowEnd, lowSide, wheelLiftsCm });
    },
  );

  it('scales the lifts with the dimensions', () => {
    const dimensions = { trackMeters: 1, wheelbaseMeters: 8 };

    const { wheelLiftsCm } = calculateMotorhomeLifts({ pitch: 2, roll: 4 }, dimensions);

    expect(wheelLiftsCm).toEqual({ FL: 28, FR: 35, RL: 0, RR: 7 });
  });
});

it.each([
  [15, -15, false],
  [15.1, 0, true],
  [0, -90, true],
])('isTooSteep at pitch %d and roll %d is %s', (pitch, roll, expected) => {
  expect(isTooSteep({ pitch, roll })).toBe(expected);
});

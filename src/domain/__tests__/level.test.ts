import { applyReference, getLevelStatus } from '../level';
import { smoothUpVector } from '../levelSmoothing';

describe('status', () => {
  it.each([
    [0.3, -0.4, 'level'],
    [0.5, -0.5, 'level'],
    [0.54, -0.54, 'level'],
    [0.55, 0, 'tilted'],
    [0, -0.55, 'tilted'],
    [2, -0.4, 'tilted'],
    [2, null, 'tilted'],
    [0, null, 'unknown'],
  ])('judges pitch %d and roll %s as %s', (pitch, roll, expectedStatus) => {
    expect(getLevelStatus(applyReference({ pitch, roll }))).toBe(expectedStatus);
  });
});

describe('applyReference', () => {
  it('subtracts the reference from each axis', () => {
    const angles = applyReference({ pitch: 2, roll: -1.2 }, { pitch: 0.5, roll: -1.2 });

    expect(angles).toEqual({ pitch: 1.5, roll: 0 });
  });

  it('rounds the decimal difference, not its floating-point approximation', () => {
    const { pitch } = applyReference({ pitch: 0.7, roll: 0 }, { pitch: 0.15, roll: 0 });

    expect(pitch).toBe(0.6);
  });

  it('keeps a missing roll unknown', () => {
    expect(applyReference({ pitch: 1, roll: null }, { pitch: 1, roll: 1 }).roll).toBeNull();
  });
});

describe('smoothUpVector', () => {
  const FLAT = { x: 0, y: 0, z: 1 };
  const TILTED = { x: 0.6, y: 0, z: 0.8 };

  function filterStep(sampleCount, intervalMs) {
    const samples = Array(sampleCount).fill(TILTED);
    return samples.reduce((previous, sample) => smoothUpVector(previous, sample, intervalMs), FLAT);
  }

  it('damps a single outlier', () => {
    expect(filterStep(1, 50).x).toBeLessThan(0.15 * TILTED.x);
  });

  it('follows a lasting change within a second', () => {
    expect(filterStep(20, 50).x).toBeGreaterThan(0.9 * TILTED.x);
  });

  it('responds equally at 5 Hz and at 20 Hz', () => {
    expect(filterStep(2, 200).x).toBeCloseTo(filterStep(8, 50).x, 9);
  });

  it('ignores a sample with a negative elapsed time', () => {
    expect(filterStep(1, -60_000)).toEqual(FLAT);
  });
});

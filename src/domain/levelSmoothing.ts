import type { UpVector } from './level';

/** Damps sensor noise and footsteps, and follows a jockey wheel within about a second. */
const TIME_CONSTANT_MS = 400;

/** A low-pass filter. It weights `sample` by `elapsedMs`, because sample rates differ by phone. */
export function smoothUpVector(previous: UpVector, sample: UpVector, elapsedMs: number): UpVector {
  // `elapsedMs` is negative when the phone's clock was set back.
  const weight = 1 - Math.exp(-Math.max(0, elapsedMs) / TIME_CONSTANT_MS);
  return {
    x: previous.x + weight * (sample.x - previous.x),
    y: previous.y + weight * (sample.y - previous.y),
    z: previous.z + weight * (sample.z - previous.z),
  };
}

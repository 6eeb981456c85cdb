import { getLevelStatus } from '../../../domain/level';
import {
  BUBBLE_RADIUS,
  calculateBubblePosition,
  GAUGE_RADIUS,
  TARGET_RADIUS,
} from '../bubbleGeometry';

function calculateOuterEdge(angles) {
  const { x, y } = calculateBubblePosition(angles);
  return Math.hypot(x, y) + BUBBLE_RADIUS;
}

it('puts the bubble inside the target ring exactly when the vehicle is level', () => {
  const degrees = Array.from({ length: 41 }, (_, index) => (index - 20) / 10);
  const allAngles = degrees.flatMap((pitch) => degrees.map((roll) => ({ pitch, roll })));

  const insideAngles = allAngles.filter((angles) => calculateOuterEdge(angles) <= TARGET_RADIUS);

  expect(insideAngles).toEqual(allAngles.filter((angles) => getLevelStatus(angles) === 'level'));
});

it.each([
  ['rear right', { pitch: 2, roll: -1 }, [1, 1]],
  ['rear left', { pitch: 2, roll: 1 }, [-1, 1]],
  ['front left', { pitch: -0.2, roll: 0.1 }, [-1, -1]],
])('moves the bubble to the %s when that corner is high', (_corner, angles, expectedSigns) => {
  const { x, y } = calculateBubblePosition(angles);

  expect([Math.sign(x), Math.sign(y)]).toEqual(expectedSigns);
});

it('keeps the bubble inside the gauge at the steepest angles', () => {
  expect(calculateOuterEdge({ pitch: 90, roll: -90 })).toBeLessThan(GAUGE_RADIUS);
});

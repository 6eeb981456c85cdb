import { createValueFrame } from '../../dev/harness/frames';
import { BUBBLE_RADIUS, TARGET_RADIUS } from '../../src/screens/level/bubbleGeometry';
import { darkPalette } from '../../src/theme/palettes';
import { expect, test } from '../support/fixtures';

async function isInsideTarget(bubble) {
  const distance = await bubble.evaluate(({ cx, cy }) =>
    Math.hypot(cx.baseVal.value, cy.baseVal.value),
  );
  return distance + BUBBLE_RADIUS < TARGET_RADIUS;
}

test('the bubble turns amber and leaves the target when the front is low', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openVehicle();
  await app.openTab('Level');
  const gauge = page.getByRole('img', { name: /^Spirit level/ });
  const bubble = gauge.locator(`circle[r="${BUBBLE_RADIUS}"]`);

  await app.sendFrame(createValueFrame('level', 0.3, -0.4));
  await expect(app.getText('0.4°')).toBeVisible();
  await expect(bubble).toHaveAttribute('fill', darkPalette.normal);
  await expect.poll(() => isInsideTarget(bubble)).toBe(true);

  await app.sendFrame(createValueFrame('level', 2));
  await expect(app.getText('Raise the front')).toBeVisible();
  await expect(bubble).toHaveAttribute('fill', darkPalette.warning);
  await expect.poll(() => isInsideTarget(bubble)).toBe(false);
});

import { expect, test } from '../support/fixtures';
import { swipeHorizontally } from '../support/swipeHorizontally';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await swipeHorizontally(app.getButton(/^Willow.*, Connected/), -160);
});

test('a swipe reveals Remove, which removes the vehicle once confirmed', async ({ app }) => {
  await app.pressButton('Remove');
  await app.pressButton('Remove vehicle');

  await expect(app.getButton(/^Blue Van/)).toBeVisible();
  await expect(app.getText('Willow')).toHaveCount(0);
});

test('a swipe back hides the actions and does not open the vehicle', async ({ app }) => {
  await swipeHorizontally(app.getButton(/^Willow/), 160);

  await expect(app.getButton('Remove')).toBeHidden();
  await expect(app.getButton('Add vehicle')).toBeVisible();
});

import type { Locator } from '@playwright/test';

/** Drags from the centre of `element`, once it has stopped moving. A negative `offsetX` goes left. */
export async function swipeHorizontally(element: Locator, offsetX: number) {
  const { mouse } = element.page();
  await (await element.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await element.boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 10 });
  await mouse.up();
}

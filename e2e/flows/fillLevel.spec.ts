import { createValueFrame } from '../../dev/harness/frames';
import { expect, test } from '../support/fixtures';

const LIGHT_CRITICAL_COLOR = 'rgb(179, 22, 22)';

test('a fresh tank at 8 % turns red and raises a critical alert', async ({ app }) => {
  await app.launchApp({ settings: { theme: 'light' } });
  await app.openVehicle();

  await app.sendFrame(createValueFrame('freshTank', 8));

  await expect(app.getButton('Fresh water, 8 percent, refill now')).toHaveCSS(
    'border-color',
    LIGHT_CRITICAL_COLOR,
  );
  await app.openTab('Alerts');
  await expect(app.getButton(/^Fresh water low, 8% left, Critical/)).toBeVisible();
});

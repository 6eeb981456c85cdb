import { expect, type Page } from '@playwright/test';

import { CARAVAN_HUB } from '../../dev/simulator/simulatedHubs';
import { TEST_LOGIN } from '../../dev/testLogin';

const ANIMATION_DURATION_MS = 500;

/** Capture options that keep the viewport's height, whatever scrolls. */
export const VIEWPORT_HEIGHT = { maxExtraHeight: 0 };

/** Runs in the page: returns by how much the tallest visible list exceeds its viewport. */
function measureScrollOverflow() {
  const overflows = [...document.querySelectorAll('div')]
    .filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    )
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

export function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true });

  async function loadPage() {
    await page.goto('/');
    await page.evaluate(() => globalThis.hubSimulator.setDriftEnabled(false));
  }

  /** Opens the app with a stored session for `email`, or signed out when `email` is null. */
  async function launchApp({ email = TEST_LOGIN.email as string | null, settings = {} } = {}) {
    const user = { id: email, email, createdAt: new Date().toISOString() };
    const items = {
      installMarker: 'true',
      settings: JSON.stringify({ theme: 'system', ...settings }),
      ...(email && { 'secure.session': JSON.stringify({ token: 'unissued-token', user }) }),
    };
    await page.addInitScript((initialItems) => {
      if (localStorage.length === 0) Object.assign(localStorage, initialItems);
    }, items);
    await loadPage();
  }

  function executeSql(sql: string) {
    return page.evaluate(async (statement) => {
      const database = await globalThis.browserDependencies.openDatabase();
      await database.execute(statement);
    }, sql);
  }

  /** Saves `screenshots/<name>.<theme>.png` in both themes, tall enough to show what scrolls. */
  async function captureScreen(name: string, { maxExtraHeight = 900 } = {}) {
    const viewport = page.viewportSize();
    // A phone has no hover state.
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const extraHeight = Math.min(maxExtraHeight, await page.evaluate(measureScrollOverflow));
    await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
    }
    await page.setViewportSize(viewport);
  }

  return {
    getButton,
    getText,
    pressButton: (name: string | RegExp) => getButton(name).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    fillField: (name: string, text: string) =>
      page.getByRole('textbox', { name, exact: true }).fill(text),

    launchApp,
    executeSql,
    captureScreen,

    /** Opens the test login's vehicles at 320 dp, in psi and °F, with 30-character nicknames. */
    async launchSmallPhone() {
      await page.setViewportSize({ width: 320, height: 568 });
      await launchApp({ settings: { pressureUnit: 'psi', tempUnit: 'F' } });
      await expect(getButton(/^Blue Van/)).toBeVisible();
      await executeSql(`
        UPDATE vehicles SET nickname = CASE nickname
          WHEN 'Willow' THEN 'Willow the Wandering Homestead'
          ELSE 'Blue Van the Wandering Holiday'
        END`);
      await loadPage();
    },

    async openVehicle(nickname = 'Willow') {
      await getButton(new RegExp(`^${nickname}`)).click();
      await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
      await expect(getText(/^Connected/).first()).toBeVisible();
    },

    sendFrame: (frame: object, hubId = CARAVAN_HUB.id) =>
      page.evaluate((call) => globalThis.hubSimulator.sendFrame(call.hubId, call.frame), {
        hubId,
        frame,
      }),

    stopHub: (hubId = CARAVAN_HUB.id) =>
      page.evaluate((id) => globalThis.hubSimulator.stopHub(id), hubId),

    /** Like `captureScreen`, once `expectedText` is visible. */
    async captureState(name: string, expectedText: string | RegExp, options = {}) {
      await expect(getText(expectedText).first()).toBeVisible();
      await captureScreen(name, options);
    },
  };
}

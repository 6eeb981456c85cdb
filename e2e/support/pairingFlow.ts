import type { Page } from '@playwright/test';

import { CARAVAN_HUB } from '../../dev/simulator/simulatedHubs';
import type { RadioState } from '../../dev/simulator/simulatedTransport';

/** An account that has no vehicle. */
export const NEW_OWNER = { email: 'owner@example.com' };

export function setRadioState(page: Page, state: Partial<RadioState>) {
  return page.evaluate(
    (changes) => globalThis.hubSimulator.transport.radio.setState(changes),
    state,
  );
}

/** Goes from the vehicle list to the scan. */
export async function openScanStep(app) {
  await app.pressButton('Add vehicle');
  await app.pressButton('Continue');
}

/** Goes from the vehicle list to the form for the caravan's hub. */
export async function openFormStep(app) {
  await openScanStep(app);
  await app.pressButton(CARAVAN_HUB.name);
}

export async function fillPairingForm(app, page: Page, code = CARAVAN_HUB.pairingCode) {
  await app.fillField('Pairing code', code);
  await app.fillField('Nickname', 'Willow');
  await page.getByRole('radio', { name: 'Caravan' }).click();
}

/** Pairs the caravan's hub as "Willow", starting from the vehicle list. */
export async function pairCaravan(app, page: Page) {
  await openFormStep(app);
  await fillPairingForm(app, page);
  await app.pressButton('Pair');
}

import { screen } from '@testing-library/react-native';

import { openTab, pressElement, renderOverview } from '../../../__tests__/renderApp';

/** Shows the Settings tab of a connected vehicle whose hub has sent no frame. */
export async function renderSettings(overrides = {}) {
  const vehicle = await renderOverview({ hubMode: 'scripted', overrides });
  await openTab('Settings');
  return vehicle;
}

export const getSwitch = (name) => screen.getByRole('switch', { name });
export const getOption = (name) => screen.getByRole('radio', { name });
export const toggleSwitch = (name) => pressElement(getSwitch(name));
export const selectOption = (name) => pressElement(getOption(name));

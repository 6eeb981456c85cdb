import { renderOverview } from '../../../__tests__/renderApp';

/** Shows the Overview of a vehicle whose hub has sent `frames` and nothing else. */
export async function renderFrames(...frames) {
  const vehicle = await renderOverview({ hubMode: 'scripted' });
  for (const frame of frames) await vehicle.sendFrame(frame);
  return vehicle;
}

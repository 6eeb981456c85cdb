import { expect } from './fixtures';

/** Waits until a numeric sensor's history has replaced its spinner. */
export const waitForChart = (app) => expect(app.getText(/^Highest$/).last()).toBeVisible();

import * as z from 'zod';

import { ALERT_TYPES } from '../../src/domain/alertEvent';

const step = z.object({ atSeconds: z.number().nonnegative() });

const replayStepSchema = z.discriminatedUnion('action', [
  // A frame is not validated here, because a replay may reproduce a malformed one.
  step.extend({ action: z.literal('sendFrame'), frame: z.json() }),
  step.extend({ action: z.literal('sendText'), text: z.string() }),
  step.extend({
    action: z.literal('setThresholds'),
    sensorId: z.string(),
    thresholds: z.record(z.string(), z.number().nullable()),
  }),
  step.extend({ action: z.literal('setGuardMode'), enabled: z.boolean() }),
  step.extend({
    action: z.literal('setAlertToggle'),
    type: z.enum(ALERT_TYPES),
    enabled: z.boolean(),
  }),
  step.extend({
    action: z.enum(['acknowledgeAlerts', 'stopHub', 'startHub', 'restartApp', 'advanceClock']),
  }),
]);

export type ReplayStep = z.infer<typeof replayStepSchema>;

export function parseReplaySteps(text: string): ReplayStep[] {
  const result = z.array(replayStepSchema).safeParse(JSON.parse(text));
  if (!result.success) throw new TypeError(z.prettifyError(result.error));

  let previousSeconds = 0;
  for (const [index, { atSeconds }] of result.data.entries()) {
    if (atSeconds < previousSeconds) {
      throw new RangeError(
        `[${index}].atSeconds must be at least ${previousSeconds}, received ${atSeconds}`,
      );
    }
    previousSeconds = atSeconds;
  }
  return result.data;
}

import * as z from 'zod/mini';

import { ALERT_TYPES } from './alertEvent';

const alertTogglesSchema = z.record(z.enum(ALERT_TYPES), z.catch(z.boolean(), true));

// Each field falls back on its own, so that one corrupt value costs no other setting.
const settingsSchema = z.object({
  pressureUnit: z.catch(z.enum(['bar', 'psi']), 'bar'),
  tempUnit: z.catch(z.enum(['C', 'F']), 'C'),
  theme: z.catch(z.enum(['dark', 'light', 'system']), 'dark'),
  isSoundMuted: z.catch(z.boolean(), false),
  isForegroundServiceEnabled: z.catch(z.boolean(), true),
  alertToggles: z.catch(alertTogglesSchema, alertTogglesSchema.parse({})),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function parseSettings(json: unknown): Settings {
  return settingsSchema.safeParse(json).data ?? DEFAULT_SETTINGS;
}

import { z } from 'zod/v3';

import { ALERT_TYPES, type AlertType } from './alertEvent';

const toggleSchema = z.boolean().catch(true);
const alertTogglesSchema = z.object(
  Object.fromEntries(ALERT_TYPES.map((type) => [type, toggleSchema])) as Record<
    AlertType,
    typeof toggleSchema
  >,
);

// Each field falls back on its own, so that one corrupt value costs no other setting.
const settingsSchema = z.object({
  pressureUnit: z.enum(['bar', 'psi']).catch('bar'),
  tempUnit: z.enum(['C', 'F']).catch('C'),
  theme: z.enum(['dark', 'light', 'system']).catch('dark'),
  isSoundMuted: z.boolean().catch(false),
  isForegroundServiceEnabled: z.boolean().catch(true),
  alertToggles: alertTogglesSchema.catch(alertTogglesSchema.parse({})),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function parseSettings(json: unknown): Settings {
  return settingsSchema.safeParse(json).data ?? DEFAULT_SETTINGS;
}

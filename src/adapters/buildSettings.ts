import * as z from 'zod/mini';

const uuidSchema = z.guid('must be a 128-bit UUID');

const buildSettingsSchema = z.object({
  // The passkey page and its assets are served from the root of the origin.
  apiUrl: z
    .string()
    .check(z.regex(/^https?:\/\/[^\s/?#]+\/?$/, 'must be an http(s):// URL without a path')),
  bugsnagApiKey: z.optional(
    z.string().check(z.regex(/^[\da-f]{32}$/i, 'must be 32 hexadecimal digits')),
  ),
  hubGattProfile: z.object({
    serviceUuid: uuidSchema,
    pairingCharacteristicUuid: uuidSchema,
    framesCharacteristicUuid: uuidSchema,
  }),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Validates the app config's `extra`, both at build time and at launch. */
export function parseBuildSettings(extra: unknown): BuildSettings {
  const result = buildSettingsSchema.safeParse(extra);
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return { ...result.data, apiUrl: result.data.apiUrl.replace(/\/$/, '') };
}

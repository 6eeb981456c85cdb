import { z } from 'zod/v3';

const uuidSchema = z.string().uuid('must be a 128-bit UUID');

const buildSettingsSchema = z.object({
  // The passkey page and its assets are served from the root of the origin.
  apiUrl: z.string().regex(/^https?:\/\/[^\s/?#]+\/?$/, 'must be an http(s):// URL without a path'),
  bugsnagApiKey: z
    .string()
    .regex(/^[\da-f]{32}$/i, 'must be 32 hexadecimal digits')
    .optional(),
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
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(`Invalid build settings:\n${problems.join('\n')}`);
  }
  return { ...result.data, apiUrl: result.data.apiUrl.replace(/\/$/, '') };
}

import { z } from 'zod/v3';

export const sessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string(), createdAt: z.string() }),
});

export type Session = z.infer<typeof sessionSchema>;

import { z } from 'zod';

const configSchema = z.object({
  FIREBASE_API_KEY: z.string().min(1),
  FIREBASE_PROJECT_ID: z.string().min(1),
  FIREBASE_APP_ID: z.string().min(1),
  FUNCTIONS_BASE_URL: z.url(),
  TERMS_URL: z.url(),
  PRIVACY_URL: z.url(),
});
export type Config = z.infer<typeof configSchema>;

/** Validates the `extra` section of the Expo configuration. */
export function parseConfig(extra: Record<string, unknown> = {}): Config {
  const result = configSchema.safeParse(extra);
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join('.'));
  throw new Error(`Environment variables missing or invalid at build time: ${names.join(', ')}`);
}

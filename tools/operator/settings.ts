import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { CommandError, EXIT_CODES, resolveUserPath } from './command-line';

const urlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const settingsSchema = z.object({
  FUNCTIONS_BASE_URL: urlSchema,
  FIREBASE_API_KEY: z.string().min(1),
  AUTH_BASE_URL: urlSchema.default('https://identitytoolkit.googleapis.com'),
  OPERATOR_EMAIL: z.email(),
  OPERATOR_PASSWORD: z.string().min(1).optional(),
});
export type Settings = z.output<typeof settingsSchema>;

export type Environment = Partial<Record<string, string>>;

async function readSettingsFile(filePath: string): Promise<Environment> {
  try {
    return parseEnv(await readFile(resolveUserPath(filePath), 'utf8'));
  } catch (error) {
    throw new CommandError(`cannot read --settings: ${(error as Error).message}`, EXIT_CODES.usage);
  }
}

/** A value in the settings file takes precedence over the environment. */
export async function loadSettings(environment: Environment, filePath?: string): Promise<Settings> {
  const fileValues = filePath ? await readSettingsFile(filePath) : {};
  const result = settingsSchema.safeParse({ ...environment, ...fileValues });
  if (!result.success) {
    const names = result.error.issues.map(({ path }) => path.join('.')).join(', ');
    throw new CommandError(
      `missing or invalid settings: ${names}. Set them in the environment or pass --settings FILE; see docs/operating-flyers.md.`,
      EXIT_CODES.usage,
    );
  }
  return result.data;
}

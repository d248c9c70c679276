import { z } from 'zod';
import { flyerSourcesSchema } from './flyers/flyer-sources';

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'must be valid JSON' });
    return z.NEVER;
  }
});

const configurationSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', { error: 'must be an e-mail address' }),
  FLYER_SOURCES: jsonTextSchema.pipe(flyerSourcesSchema),
});

export type Configuration = z.output<typeof configurationSchema>;

/** Throws one error that names every missing or invalid setting, and never prints a value. */
export function parseConfiguration(values: z.input<typeof configurationSchema>): Configuration {
  const result = configurationSchema.safeParse(values);
  if (!result.success) {
    const issues = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new Error(`missing or invalid configuration: ${issues.join('; ')}`);
  }
  return result.data;
}

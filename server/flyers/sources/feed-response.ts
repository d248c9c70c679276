import { z } from 'zod';
import { FlyerSourceError } from '../flyer-row';
import { parseJson } from '../tables/table';
import type { Download } from './download';

export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.') || 'value'}: ${issue?.message}`;
}

/** Downloads `path` below `baseUrl`, and checks the JSON against `schema`. */
export async function downloadJson<T>(
  download: Download,
  baseUrl: string,
  path: string,
  schema: z.ZodType<T>,
): Promise<T> {
  const result = schema.safeParse(parseJson(await download(baseUrl.replace(/\/$/, '') + path)));
  if (!result.success) {
    throw new FlyerSourceError(
      `The response to ${path} has an unknown structure (${describeFirstIssue(result.error)}).`,
    );
  }
  return result.data;
}

/** Identifies a product in a row error, even when its other fields are invalid. */
export function getProductLocation(product: unknown): string {
  const { data } = z.object({ id: z.union([z.string(), z.number()]) }).safeParse(product);
  return data ? `product ${data.id}` : 'product without an id';
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFeedCsv } from '@sparegryde/server/flyers/testing/feed-builders';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { EXIT_CODES } from '../operator/command-line';
import { runPreview } from './run-preview';

const directory = await mkdtemp(join(tmpdir(), 'plan-preview-'));
afterAll(() => rm(directory, { recursive: true }));

const flyerPath = join(directory, 'flyer.csv');
await writeFile(flyerPath, createFeedCsv([{ id: 'a1', heading: 'Hakket oksekød', price: '10' }]));

const previewSchema = z.object({
  totalOre: z.int(),
  slots: z.array(z.object({ portions: z.number() })),
  items: z.array(z.looseObject({})),
});

async function runCommand(extraArguments: string): Promise<{ exitCode: number; result: string }> {
  const commandArguments = `--shopping-date 2026-11-16 --stores netto --adult-count 2 ${extraArguments}`;
  let result = '';
  const exitCode = await runPreview(['--flyer', flyerPath, ...commandArguments.trim().split(' ')], {
    printResult: (text) => (result += text),
    printMessage: () => undefined,
  });
  return { exitCode, result };
}

async function readPreview(extraArguments = ''): Promise<z.infer<typeof previewSchema>> {
  return previewSchema.parse(JSON.parse((await runCommand(extraArguments)).result));
}

test('runPreview traces an offer price to its row in the feed', async () => {
  const expected = { ingredientId: 'minced-beef', packPriceOre: 1000, offerSourceId: 'a1' };
  expect((await readPreview()).items).toContainEqual(expect.objectContaining(expected));
});

test('runPreview prints three dinners of 3.25 portions for a free family', async () => {
  const { slots } = await readPreview('--tier free --child-ages 5,9');
  expect(slots.map(({ portions }) => portions)).toEqual([3.25, 3.25, 3.25]);
});

test('runPreview prints a lower total with --cheapest', async () => {
  expect((await readPreview('--cheapest')).totalOre).toBeLessThan((await readPreview()).totalOre);
});

test.each(['--goals unknown', '--child-ages 18', '--tier free --cheapest', '--adult-count 0'])(
  'runPreview exits with the usage code for %s',
  async (extraArguments) => {
    expect(await runCommand(extraArguments)).toEqual({ exitCode: EXIT_CODES.usage, result: '' });
  },
);

test('runPreview fails when the feed has no offers for the stores', async () => {
  expect(await runCommand('--stores meny')).toEqual({ exitCode: EXIT_CODES.failure, result: '' });
});

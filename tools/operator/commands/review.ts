import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { getReviewQueueEndpoint, type ReviewItem } from '@sparegryde/domain/api/operator';
import { formatAmount } from '@sparegryde/domain/money';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import { parsePositiveNumber } from '@sparegryde/server/flyers/tables/number-cell';
import type { Command } from 'commander';
import truncate from 'lodash/truncate.js';
import type { CommandContext } from '../command-context';
import { CommandError, EXIT_CODES, resolveUserPath } from '../command-line';
import { formatTable } from '../format-table';
import {
  createChainOption,
  createNumberParser,
  createWeekOption,
  type WeekOptions,
} from '../options';
import { writeQueueFile } from '../write-queue-file';

const DEFAULT_ITEM_LIMIT = 25;
const MAX_TEXT_LENGTH = 36;

interface QueueOptions extends WeekOptions {
  chain?: StoreId[];
}

async function loadQueue(
  context: CommandContext,
  { chain, week }: QueueOptions,
): Promise<{ weekId: string; items: ReviewItem[] }> {
  const api = await context.connect();
  const { weekId, items } = await api.call(getReviewQueueEndpoint, { weekId: week });
  return { weekId, items: items.filter(({ storeId }) => !chain || chain.includes(storeId)) };
}

function formatQueue(items: readonly ReviewItem[]): string {
  return formatTable(
    ['Item', 'Chain', 'Heading', 'Description', 'Price', 'Pack', 'Ingredients'],
    items.map((item) => [
      item.id,
      item.storeId,
      truncate(item.productName, { length: MAX_TEXT_LENGTH }),
      truncate(item.description, { length: MAX_TEXT_LENGTH }),
      formatAmount(item.priceOre),
      `${item.packSize} ${item.unit}`,
      item.reason === 'unmatched' ? 'unmatched' : `${item.ingredientIds.join(' ')} (check)`,
    ]),
  );
}

async function saveFile(filePath: string, content: Buffer, canOverwrite: boolean): Promise<void> {
  try {
    await writeFile(resolveUserPath(filePath), content, { flag: canOverwrite ? 'w' : 'wx' });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new CommandError(
      code === 'EEXIST'
        ? `${filePath} exists and may hold decisions; pass --force to overwrite it`
        : `cannot write ${filePath}: ${message}`,
    );
  }
}

export function addReviewCommands(program: Command, context: CommandContext): void {
  program
    .command('review')
    .description('list the offers that plans cannot use yet, most useful first')
    .option(
      '-n, --limit <count>',
      'items to list',
      createNumberParser(parsePositiveNumber),
      DEFAULT_ITEM_LIMIT,
    )
    .addOption(createChainOption())
    .addOption(createWeekOption())
    .action(async (options: QueueOptions & { limit: number }) => {
      const { weekId, items } = await loadQueue(context, options);
      const listedItems = items.slice(0, options.limit);
      context.printResult(
        items.length === 0
          ? `Week ${weekId}: nothing to review.`
          : `Week ${weekId}: ${listedItems.length} of ${items.length} items\n${formatQueue(listedItems)}`,
      );
    });

  program
    .command('export')
    .description('write the review queue to a spreadsheet, for the apply command')
    .argument('<file>', 'an .xlsx or .csv file')
    .option('-f, --force', 'overwrite the file', false)
    .addOption(createChainOption())
    .addOption(createWeekOption())
    .action(async (filePath: string, options: QueueOptions & { force: boolean }) => {
      const format = extname(filePath).slice(1).toLowerCase();
      if (format !== 'csv' && format !== 'xlsx') {
        throw new CommandError(
          `file must end in .xlsx or .csv, received ${filePath}`,
          EXIT_CODES.usage,
        );
      }
      const { weekId, items } = await loadQueue(context, options);
      await saveFile(filePath, await writeQueueFile(items, weekId, format), options.force);
      context.printResult(`Wrote ${items.length} items of ${weekId} to ${filePath}.`);
    });
}

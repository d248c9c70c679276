import { getImportStatusEndpoint } from '@sparegryde/domain/api/operator';
import { getLocalTime } from '@sparegryde/domain/week';
import type { Command } from 'commander';
import type { CommandContext } from '../command-context';
import { formatAttemptProblems } from '../format-problems';
import { formatTable } from '../format-table';
import { createWeekOption, type WeekOptions } from '../options';

function formatTime(timestampMs: number): string {
  return getLocalTime(timestampMs).format('YYYY-MM-DD HH:mm');
}

export function addStatusCommand(program: Command, context: CommandContext): void {
  program
    .command('status')
    .description("show each chain's import for a week")
    .addOption(createWeekOption())
    .action(async ({ week }: WeekOptions) => {
      const api = await context.connect();
      const { weekId, chains } = await api.call(getImportStatusEndpoint, { weekId: week });
      const table = formatTable(
        ['Chain', 'Imported', 'Offers', 'Matched', 'To review', 'Last attempt'],
        chains.map(({ storeId, importedAt, lastAttempt, ...counts }) => [
          storeId,
          importedAt === null ? 'MISSING' : formatTime(importedAt),
          counts.offerCount,
          counts.matchedOfferCount,
          counts.reviewItemCount,
          lastAttempt ? `${lastAttempt.outcome}, ${formatTime(lastAttempt.attemptedAt)}` : 'none',
        ]),
      );
      const problemLines = chains.flatMap(({ lastAttempt }) =>
        lastAttempt ? formatAttemptProblems(lastAttempt) : [],
      );
      context.printResult([`Week ${weekId}`, table, ...problemLines].join('\n'));
    });
}

import {
  fetchFlyersEndpoint,
  importFileEndpoint,
  type ImportReport,
} from '@sparegryde/domain/api/operator';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import { getFileFormat, readFileWithinLimit } from '@sparegryde/server/flyers/read-flyer-file';
import type { Command } from 'commander';
import type { CommandContext } from '../command-context';
import { CommandError, EXIT_CODES, resolveUserPath } from '../command-line';
import { formatAttemptProblems, formatRowErrors } from '../format-problems';
import { formatTable } from '../format-table';
import { createChainOption, createWeekOption, type WeekOptions } from '../options';

interface ImportOptions extends WeekOptions {
  chain?: StoreId[];
}

/** Prints the report, and throws unless every row of every chain was read. */
function reportImport(
  context: CommandContext,
  { weekId, attempts }: ImportReport,
  fileProblemLines: string[] = [],
): void {
  const table = formatTable(
    ['Chain', 'Outcome', 'Rows read', 'Other week', 'Repeated', 'Rejected'],
    attempts.map((attempt) => [
      attempt.storeId,
      attempt.outcome,
      attempt.importedRowCount,
      attempt.otherWeekRowCount,
      attempt.duplicateRowCount,
      attempt.rejectedRowCount,
    ]),
  );
  context.printResult(`Week ${weekId}\n${table}`);
  const problemLines = [...attempts.flatMap(formatAttemptProblems), ...fileProblemLines];
  problemLines.forEach((line) => context.printMessage(line));

  if (attempts.every(({ outcome }) => outcome === 'failed')) {
    const hasOtherWeekRows = attempts.some(({ otherWeekRowCount }) => otherWeekRowCount > 0);
    const hint = hasOtherWeekRows ? ' To import rows of another week, pass --week.' : '';
    throw new CommandError(`nothing was imported, and earlier offers are kept.${hint}`);
  }
  if (problemLines.length > 0) {
    throw new CommandError(
      'the import is incomplete; the rest was saved.',
      EXIT_CODES.partialFailure,
    );
  }
}

export function addImportCommands(program: Command, context: CommandContext): void {
  program
    .command('fetch')
    .description('import chains again from their configured addresses')
    .addOption(createChainOption())
    .addOption(createWeekOption())
    .action(async ({ chain, week }: ImportOptions) => {
      const api = await context.connect();
      context.printMessage(`Fetching ${chain?.join(', ') ?? 'all chains'}…`);
      reportImport(context, await api.call(fetchFlyersEndpoint, { weekId: week, storeIds: chain }));
    });

  program
    .command('import')
    .description('replace the offers of the chains in an offer feed file')
    .argument('<file>', 'a .csv, .xlsx or .json file of at most 20 MB and 50,000 rows')
    .addOption(createChainOption())
    .addOption(createWeekOption())
    .action(async (filePath: string, { chain, week }: ImportOptions) => {
      const format = getFileFormat(filePath);
      const bytes = await readFileWithinLimit(resolveUserPath(filePath));
      const api = await context.connect();
      context.printMessage(`Importing ${filePath} (${Math.ceil(bytes.length / 1024)} kB)…`);
      const report = await api.call(importFileEndpoint, {
        weekId: week,
        storeIds: chain,
        format,
        contentBase64: bytes.toString('base64'),
      });
      const { unassignedRowErrors, unassignedRowCount } = report;
      reportImport(context, report, formatRowErrors(unassignedRowErrors, unassignedRowCount));
    });
}

import { MAX_DECISION_COUNT, saveDecisionsEndpoint } from '@sparegryde/domain/api/operator';
import { getFileFormat, readFileWithinLimit } from '@sparegryde/server/flyers/read-flyer-file';
import type { Command } from 'commander';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import type { CommandContext } from '../command-context';
import { CommandError, EXIT_CODES, resolveUserPath } from '../command-line';
import { formatRowErrors } from '../format-problems';
import { readQueueFile, type LocatedDecision, type QueueFileContent } from '../read-queue-file';

/** Returns the decisions that the server rejected. */
async function saveDecisions(
  context: CommandContext,
  decisions: LocatedDecision[],
): Promise<QueueFileContent['rowErrors']> {
  const api = await context.connect();
  const rowErrors: QueueFileContent['rowErrors'] = [];
  for (const [weekId, weekDecisions] of Object.entries(groupBy(decisions, 'weekId'))) {
    for (const batch of chunk(weekDecisions, MAX_DECISION_COUNT)) {
      context.printMessage(`Saving ${batch.length} decisions for ${weekId}…`);
      const { rejections } = await api.call(saveDecisionsEndpoint, {
        weekId,
        decisions: batch.map(({ decision }) => decision),
      });
      for (const { index, message } of rejections) {
        rowErrors.push({ location: batch[index]?.location ?? weekId, message });
      }
    }
  }
  return rowErrors;
}

export function addApplyCommand(program: Command, context: CommandContext): void {
  program
    .command('apply')
    .description('save the decisions that are filled in on an exported queue')
    .argument('<file>', 'an .xlsx or .csv file from the export command')
    .action(async (filePath: string) => {
      const bytes = await readFileWithinLimit(resolveUserPath(filePath));
      const { decisions, rowErrors } = await readQueueFile(bytes, getFileFormat(filePath));
      if (decisions.length === 0 && rowErrors.length === 0) {
        throw new CommandError(`${filePath} has no decisions; fill in the action or new_ columns`);
      }
      const rejections = decisions.length > 0 ? await saveDecisions(context, decisions) : [];
      const savedCount = decisions.length - rejections.length;
      context.printResult(`Saved ${savedCount} decisions.`);

      const problemLines = formatRowErrors([...rowErrors, ...rejections]);
      problemLines.forEach((line) => context.printMessage(line));
      if (problemLines.length > 0) {
        const exitCode = savedCount > 0 ? EXIT_CODES.partialFailure : EXIT_CODES.failure;
        throw new CommandError('fix the rows above, and apply the file again.', exitCode);
      }
    });
}

import { findFlyerWeekId } from '@sparegryde/server/flyers/find-flyer-week';
import { parseOffers } from '@sparegryde/server/flyers/parse-offers';
import { readFileWithinLimit, readFlyerFile } from '@sparegryde/server/flyers/read-flyer-file';
import { readCsvTable } from '@sparegryde/server/flyers/tables/csv-table';
import { Command } from 'commander';
import {
  configureProgram,
  removeControlCharacters,
  resolveUserPath,
  runProgram,
  type Output,
} from '../operator/command-line';
import { formatRowErrors } from '../operator/format-problems';
import { scoreMatches, type Label, type Pair } from './score-matches';

/** Returns the text of `columnNames` in each row of a CSV file. */
async function readColumns(filePath: string, columnNames: string[]): Promise<string[][]> {
  const records = readCsvTable(await readFileWithinLimit(resolveUserPath(filePath)), columnNames);
  return records.map(({ cells }) =>
    columnNames.map((columnName) => String(cells[columnName] ?? '')),
  );
}

async function readLabels(filePath: string): Promise<Label[]> {
  const rows = await readColumns(filePath, ['offer_id', 'certain', 'uncertain']);
  return rows.map(([sourceId = '', certain = '', uncertain = '']) => ({
    sourceId,
    certainIds: certain.match(/\S+/g) ?? [],
    uncertainIds: uncertain.match(/\S+/g) ?? [],
  }));
}

function formatShare(count: number, totalCount: number): string {
  const percentage = totalCount === 0 ? 'undefined' : `${((100 * count) / totalCount).toFixed(1)}%`;
  return `${percentage} (${count}/${totalCount})`;
}

/** Prints the matcher's errors, precision and recall on a labelled feed file. */
export function runScore(commandArguments: readonly string[], output: Output): Promise<number> {
  const program = configureProgram(new Command('npm run -s flyers:score --'), output)
    .description('Scores ingredient matching against labels, and lists every error.')
    .argument('<feed-file>', 'an offer feed file: .csv, .xlsx or .json')
    .argument('<labels-file>', 'a CSV file with the columns offer_id, certain and uncertain')
    .option(
      '--ingredients <file>',
      'a CSV file whose id column lists the ingredients to score (default: those in the labels)',
    )
    .action(async (feedPath: string, labelsPath: string, options: { ingredients?: string }) => {
      const { rows, rowErrors } = await readFlyerFile(resolveUserPath(feedPath));
      formatRowErrors(rowErrors).forEach((line) => output.printMessage(line));
      const labels = await readLabels(labelsPath);
      const scoredIds = options.ingredients
        ? (await readColumns(options.ingredients, ['id'])).flat()
        : labels.flatMap(({ certainIds, uncertainIds }) => [...certainIds, ...uncertainIds]);
      const offers = parseOffers(rows, findFlyerWeekId(rows));
      const { correctCount, falsePairs, missedPairs } = scoreMatches(
        offers,
        labels,
        new Set(scoredIds),
      );

      const headings = new Map(rows.map(({ sourceId, heading }) => [sourceId, heading]));
      const formatPair = ({ sourceId, ingredientId }: Pair): string =>
        removeControlCharacters(
          `${ingredientId} ${sourceId} ${headings.get(sourceId) ?? '(not in the feed)'}`,
        );
      const matchedOffers = offers.filter(({ ingredientId }) => ingredientId);
      const reviewCount = matchedOffers.filter(({ needsReview }) => needsReview).length;
      output.printResult(
        [
          ...falsePairs.map((pair) => `false: ${formatPair(pair)}`),
          ...missedPairs.map((pair) => `missed: ${formatPair(pair)}`),
          `precision: ${formatShare(correctCount, correctCount + falsePairs.length)}`,
          `recall: ${formatShare(correctCount, correctCount + missedPairs.length)}`,
          `matched offers in review: ${formatShare(reviewCount, matchedOffers.length)}`,
        ].join('\n'),
      );
    });
  return runProgram(program, commandArguments, output);
}

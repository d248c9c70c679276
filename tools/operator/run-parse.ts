import { findFlyerWeekId } from '@sparegryde/server/flyers/find-flyer-week';
import { parseOffers } from '@sparegryde/server/flyers/parse-offers';
import { readFlyerFile } from '@sparegryde/server/flyers/read-flyer-file';
import { Command } from 'commander';
import { configureProgram, resolveUserPath, runProgram, type Output } from './command-line';
import { formatRowErrors } from './format-problems';
import { createWeekOption, type WeekOptions } from './options';

/** Prints a feed file's offers as JSON lines. Fails only when the file has no readable row. */
export function runParse(commandArguments: readonly string[], output: Output): Promise<number> {
  const program = configureProgram(new Command('npm run -s flyers:parse --'), output)
    .description('Prints one JSON line per offer. Rejected rows are listed on standard error.')
    .argument('<file>', 'an offer feed file: .csv, .xlsx or .json')
    .addOption(createWeekOption('the week of most rows'))
    .action(async (filePath: string, { week }: WeekOptions) => {
      const { rows, rowErrors } = await readFlyerFile(resolveUserPath(filePath));
      formatRowErrors(rowErrors).forEach((line) => output.printMessage(line));
      const fileWeekId = findFlyerWeekId(rows);
      const offers = parseOffers(rows, week ?? fileWeekId);
      output.printResult(offers.map((offer) => JSON.stringify(offer)).join('\n'));
    });
  return runProgram(program, commandArguments, output);
}

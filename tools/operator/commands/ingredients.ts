import { ingredients } from '@sparegryde/catalog/ingredients';
import type { Command } from 'commander';
import type { CommandContext } from '../command-context';
import { formatTable } from '../format-table';

export function addIngredientsCommand(program: Command, context: CommandContext): void {
  program
    .command('ingredients')
    .description('list catalog ids for the map command; needs no sign-in')
    .argument('[text]', 'a part of an id or of a Danish or English name', '')
    .action((text: string) => {
      const rows = ingredients
        .map(({ id, name }) => [id, name.da, name.en])
        .filter((row) => row.join(' ').toLowerCase().includes(text.toLowerCase()));
      context.printResult(formatTable(['Id', 'Danish', 'English'], rows));
    });
}

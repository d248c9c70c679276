import { saveDecisionsEndpoint, type Decision } from '@sparegryde/domain/api/operator';
import { packUnitSchema, type PackUnit } from '@sparegryde/domain/schemas/common';
import { parsePositiveNumber, parsePriceOre } from '@sparegryde/server/flyers/tables/number-cell';
import { Option, type Command } from 'commander';
import type { CommandContext } from '../command-context';
import { CommandError, EXIT_CODES } from '../command-line';
import { createNumberParser, createWeekOption, type WeekOptions } from '../options';

interface CorrectOptions extends WeekOptions {
  size?: number;
  unit?: PackUnit;
  price?: number;
}

async function saveDecision(
  context: CommandContext,
  { week }: WeekOptions,
  decision: Decision,
): Promise<void> {
  const api = await context.connect();
  const response = await api.call(saveDecisionsEndpoint, { weekId: week, decisions: [decision] });
  const [rejection] = response.rejections;
  if (rejection) {
    throw new CommandError(rejection.message);
  }
  context.printResult(`Saved: ${decision.action} ${decision.itemId}.`);
}

export function addDecisionCommands(program: Command, context: CommandContext): void {
  const addItemCommand = (name: Decision['action'], description: string): Command =>
    program
      .command(name)
      .description(description)
      .argument('<item>', 'an item id from the review command')
      .addOption(createWeekOption());

  addItemCommand('map', 'set the ingredients of an item')
    .argument('<ingredient...>', 'catalog ids from the ingredients command')
    .action((itemId: string, ingredientIds: string[], options: WeekOptions) =>
      saveDecision(context, options, { action: 'map', itemId, ingredientIds }),
    );

  addItemCommand('correct', "correct an item's size or price; with no option, confirm them")
    .option(
      '--size <amount>',
      'the size of the whole pack',
      createNumberParser(parsePositiveNumber),
    )
    .addOption(new Option('--unit <unit>', 'the unit of --size').choices(packUnitSchema.options))
    .option('--price <kroner>', 'the price of the pack', createNumberParser(parsePriceOre))
    .action((itemId: string, options: CorrectOptions) => {
      const { size: packSize, unit, price: priceOre } = options;
      if ((packSize === undefined) !== (unit === undefined)) {
        throw new CommandError('--size and --unit must be given together', EXIT_CODES.usage);
      }
      return saveDecision(context, options, {
        action: 'correct',
        itemId,
        packSize,
        unit,
        priceOre,
      });
    });

  addItemCommand('ignore', 'keep an item out of plans and the queue; Deals still lists it').action(
    (itemId: string, options: WeekOptions) =>
      saveDecision(context, options, { action: 'ignore', itemId }),
  );

  addItemCommand('reset', 'remove the decisions about an item').action(
    (itemId: string, options: WeekOptions) =>
      saveDecision(context, options, { action: 'reset', itemId }),
  );
}

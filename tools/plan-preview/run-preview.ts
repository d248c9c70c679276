import { findCheapestWeek } from '@sparegryde/domain/planner/cheapest-week';
import { generatePlan } from '@sparegryde/domain/planner/generate-plan';
import { listBlockingRestrictions } from '@sparegryde/domain/planner/hard-goals';
import { createPlanContext, type PlanContext } from '@sparegryde/domain/planner/plan-context';
import { NO_PREFERENCES } from '@sparegryde/domain/planner/search/preferences';
import { MAX_PERSON_COUNT } from '@sparegryde/domain/schemas/person';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getPlannerCatalog } from '@sparegryde/server/controllers/plans/planner-catalog';
import { parseOffers } from '@sparegryde/server/flyers/parse-offers';
import { readFlyerFile } from '@sparegryde/server/flyers/read-flyer-file';
import { Command } from 'commander';
import {
  CommandError,
  configureProgram,
  EXIT_CODES,
  resolveUserPath,
  runProgram,
  type Output,
} from '../operator/command-line';
import { formatRowErrors } from '../operator/format-problems';
import { formatPreview } from './format-preview';
import { createPreviewBasis } from './preview-basis';
import { createPreviewOptions, type PreviewOptions } from './preview-options';

function assertValidOptions({ cheapest, tier, adultCount, childAges = [] }: PreviewOptions): void {
  if (cheapest && tier === 'free') {
    throw new CommandError('--cheapest needs --tier pro', EXIT_CODES.usage);
  }
  const personCount = adultCount + childAges.length;
  if (personCount > MAX_PERSON_COUNT) {
    const message = `a household has at most ${MAX_PERSON_COUNT} persons, received ${personCount}`;
    throw new CommandError(message, EXIT_CODES.usage);
  }
}

function generateWeekPlan(context: PlanContext, isCheapest: boolean): WeekPlan {
  if (context.availableStoreIds.length === 0) {
    throw new CommandError(
      `the flyer has no offers for stores=${context.settings.storeIds.join()}`,
    );
  }
  const plan = generatePlan(context, NO_PREFERENCES);
  if (!plan) {
    const restrictions = listBlockingRestrictions(context, NO_PREFERENCES);
    throw new CommandError(`no plan fits; loosen one of ${JSON.stringify(restrictions)}`);
  }
  if (!isCheapest) return plan;
  return findCheapestWeek(context, { plan, cookedRecipeIds: [] }, NO_PREFERENCES) ?? plan;
}

/** Prints the plan that the server would store for a new household, as one line of JSON. */
export function runPreview(commandArguments: readonly string[], output: Output): Promise<number> {
  const program = configureProgram(new Command('npm run -s plan:preview --'), output)
    .description('Prints the plan for a household and a feed file as JSON. Needs no emulator.')
    .action(async (options: PreviewOptions) => {
      assertValidOptions(options);
      const basis = createPreviewBasis(
        options,
        options.shoppingDate,
        options.tier === 'free' ? 'free' : 'full',
      );
      const { rows, rowErrors } = await readFlyerFile(resolveUserPath(options.flyer));
      formatRowErrors(rowErrors).forEach((line) => output.printMessage(line));
      const offers = parseOffers(rows, basis.weekId);
      const catalog = getPlannerCatalog();

      const startMs = performance.now();
      const plan = generateWeekPlan(
        createPlanContext(basis, catalog, offers),
        options.cheapest ?? false,
      );
      output.printResult(formatPreview(plan, performance.now() - startMs));
    });
  for (const option of createPreviewOptions()) program.addOption(option);
  return runProgram(program, commandArguments, output);
}

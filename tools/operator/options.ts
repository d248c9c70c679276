import { weekIdSchema } from '@sparegryde/domain/schemas/common';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import { addWeeks } from '@sparegryde/domain/week';
import { CellError } from '@sparegryde/server/flyers/tables/read-cell';
import { InvalidArgumentError, Option } from 'commander';

export interface WeekOptions {
  week?: string;
}

export function createWeekOption(
  defaultDescription = 'this week, or next week on a Sunday',
): Option {
  return new Option(
    '-w, --week <week>',
    `ISO week, such as 2026-W47 (default: ${defaultDescription})`,
  ).argParser((value) => {
    const weekId = value.toUpperCase();
    // Most years have no week 53; `addWeeks` maps such an id to week 1 of the next year.
    if (!weekIdSchema.safeParse(weekId).success || addWeeks(weekId, 0) !== weekId) {
      throw new InvalidArgumentError('Expected an ISO week, such as 2026-W47.');
    }
    return weekId;
  });
}

export function createChainOption(): Option {
  return new Option('-c, --chain <chain...>', 'only these chains').choices(STORE_IDS);
}

/** Lets an option take numbers as a spreadsheet cell does, with a decimal comma or point. */
export function createNumberParser(
  parseCell: (cell: string, decimalSeparator: null) => number,
): (value: string) => number {
  return (value) => {
    try {
      return parseCell(value, null);
    } catch (error) {
      throw error instanceof CellError ? new InvalidArgumentError(`It ${error.message}.`) : error;
    }
  };
}

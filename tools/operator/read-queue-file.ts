import { decisionSchema, type Decision, type FileFormat } from '@sparegryde/domain/api/operator';
import { packUnitSchema, weekIdSchema } from '@sparegryde/domain/schemas/common';
import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { describeFirstIssue } from '@sparegryde/server/flyers/sources/feed-response';
import {
  findDecimalSeparator,
  parsePositiveNumber,
  parsePriceOre,
  type DecimalSeparator,
} from '@sparegryde/server/flyers/tables/number-cell';
import {
  CellError,
  readOptionalCell,
  readRequiredCell,
} from '@sparegryde/server/flyers/tables/read-cell';
import { readTable } from '@sparegryde/server/flyers/tables/read-table';
import type { Cell, TableRecord } from '@sparegryde/server/flyers/tables/table';
import { DECISION_COLUMNS, KEY_COLUMNS } from './write-queue-file';

const ACTIONS = ['confirm', 'ignore', 'reset'] as const;

export interface LocatedDecision {
  location: string;
  weekId: string;
  decision: Decision;
}

export interface QueueFileContent {
  decisions: LocatedDecision[];
  rowErrors: { location: string; message: string }[];
}

function parseChoice<T extends string>(cell: Cell, choices: readonly T[]): T {
  const choice = choices.find((candidate) => candidate === String(cell).toLowerCase());
  if (!choice) {
    throw new CellError(`must be one of ${choices.join(', ')}`);
  }
  return choice;
}

function parseWeekId(cell: Cell): string {
  const weekId = String(cell).toUpperCase();
  if (!weekIdSchema.safeParse(weekId).success) {
    throw new CellError('must be an ISO week, such as 2026-W47');
  }
  return weekId;
}

function parseIngredientIds(cell: Cell): string[] {
  const ingredientIds = String(cell)
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
  if (ingredientIds.length === 0 || !ingredientIds.every((id) => ingredientMap.has(id))) {
    throw new CellError('must list catalog ids; find them with the ingredients command');
  }
  return ingredientIds;
}

function readDecisions(record: TableRecord, decimalSeparator: DecimalSeparator): Decision[] {
  const itemId = readRequiredCell(record, 'item_id', (cell) => String(cell).toLowerCase());
  const action = readOptionalCell(record, 'action', (cell) => parseChoice(cell, ACTIONS));
  const ingredientIds = readOptionalCell(record, 'new_ingredients', parseIngredientIds);
  const packSize = readOptionalCell(record, 'new_pack_size', (cell) =>
    parsePositiveNumber(cell, decimalSeparator),
  );
  const unit = readOptionalCell(record, 'new_unit', (cell) =>
    parseChoice(cell, packUnitSchema.options),
  );
  const priceOre = readOptionalCell(record, 'new_price', (cell) =>
    parsePriceOre(cell, decimalSeparator),
  );
  const hasCorrection = packSize !== null || unit !== null || priceOre !== null;

  if (action === 'ignore' || action === 'reset') {
    if (ingredientIds || hasCorrection) {
      throw new CellError(`action "${action}" cannot be combined with new values`);
    }
    return [{ action, itemId }];
  }
  if ((packSize === null) !== (unit === null)) {
    throw new CellError('new_pack_size and new_unit must be given together');
  }
  const decisions: Decision[] = ingredientIds ? [{ action: 'map', itemId, ingredientIds }] : [];
  if (hasCorrection || action === 'confirm') {
    decisions.push({
      action: 'correct',
      itemId,
      packSize: packSize ?? undefined,
      unit: unit ?? undefined,
      priceOre: priceOre ?? undefined,
    });
  }
  return decisions;
}

/** The server refuses a whole request for one value out of range, so each is checked here. */
function validateDecision(decision: Decision): Decision {
  const result = decisionSchema.safeParse(decision);
  if (!result.success) {
    throw new CellError(describeFirstIssue(result.error));
  }
  return result.data;
}

/** Reads the decisions from an exported queue. A row with no decision is skipped. */
export async function readQueueFile(
  bytes: Uint8Array,
  format: FileFormat,
): Promise<QueueFileContent> {
  const records = await readTable(bytes, format, [...KEY_COLUMNS, ...DECISION_COLUMNS]);
  const decimalSeparator = findDecimalSeparator(
    records.flatMap(({ cells }) => [cells.price, cells.new_price, cells.new_pack_size]),
  );
  const content: QueueFileContent = { decisions: [], rowErrors: [] };
  for (const record of records) {
    const { location, syntaxError } = record;
    try {
      if (syntaxError) {
        throw new CellError(syntaxError);
      }
      const weekId = readRequiredCell(record, 'week', parseWeekId);
      const decisions = readDecisions(record, decimalSeparator).map(validateDecision);
      content.decisions.push(...decisions.map((decision) => ({ location, weekId, decision })));
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      content.rowErrors.push({ location, message: error.message });
    }
  }
  return content;
}

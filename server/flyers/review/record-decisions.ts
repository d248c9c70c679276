import { ingredientMap } from '@sparegryde/catalog/ingredients';
import type { Decision } from '@sparegryde/domain/api/operator';
import { getIngredientIds } from '@sparegryde/domain/deals/create-deal';
import { findGramsPerUnit, getIngredient } from '@sparegryde/domain/quantity';
import type { FlyerItem } from '../flyer-item';
import { applyMapping, getReviewedOffer } from './apply-decisions';
import { getDecisionKeys, type Correction, type DecisionChanges } from './remembered-decision';

export interface RecordedDecisions {
  changes: DecisionChanges;
  rejections: { index: number; message: string }[];
}

class DecisionError extends Error {}

function createCorrection(item: FlyerItem, decision: Decision & { action: 'correct' }): Correction {
  const offer = getReviewedOffer(item);
  const { packSize = offer.packSize, unit = offer.unit, priceOre = null } = decision;
  const correctedOffers = item.offers.filter(
    (candidate) => candidate.packSize === offer.packSize && candidate.unit === offer.unit,
  );
  const unconvertibleId = getIngredientIds(correctedOffers).find(
    (id) => findGramsPerUnit(getIngredient(ingredientMap, id), unit) === undefined,
  );
  if (unconvertibleId) {
    throw new DecisionError(`${unconvertibleId} is not sold in ${unit}; give the size in g`);
  }
  return { packSize, unit, priceOre };
}

/** Adds `decision` to `changes`, and returns the item that a following correction applies to. */
function recordDecision(
  item: FlyerItem,
  decision: Decision,
  decidedBy: string,
  changes: DecisionChanges,
): FlyerItem {
  const { mappingKey, sizeKey, priceKey } = getDecisionKeys(item.row);
  switch (decision.action) {
    case 'map': {
      const ingredientIds = [...new Set(decision.ingredientIds)];
      const unknownId = ingredientIds.find((id) => !ingredientMap.has(id));
      if (unknownId) {
        throw new DecisionError(`the catalog has no ingredient "${unknownId}"`);
      }
      changes.set(mappingKey, { ingredientIds, decidedBy });
      return applyMapping(item, ingredientIds);
    }
    case 'ignore':
      changes.set(mappingKey, { ingredientIds: [], decidedBy });
      return item;
    case 'correct': {
      const correction = createCorrection(item, decision);
      // A corrected price holds only while the flyer repeats the same wrong price.
      if (correction.priceOre === null) {
        changes.set(priceKey, null).set(sizeKey, { correction, decidedBy });
      } else {
        changes.set(priceKey, { correction, decidedBy });
      }
      return item;
    }
    case 'reset':
      changes.set(mappingKey, null).set(sizeKey, null).set(priceKey, null);
      return item;
  }
}

/** Turns decisions about a week's `items` into changes to the remembered decisions. */
export function recordDecisions(
  items: readonly FlyerItem[],
  decisions: readonly Decision[],
  decidedBy: string,
): RecordedDecisions {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const recorded: RecordedDecisions = { changes: new Map(), rejections: [] };
  decisions.forEach((decision, index) => {
    try {
      const item = itemsById.get(decision.itemId);
      if (!item) {
        throw new DecisionError(`the week has no item "${decision.itemId}"`);
      }
      itemsById.set(item.id, recordDecision(item, decision, decidedBy, recorded.changes));
    } catch (error) {
      if (!(error instanceof DecisionError)) {
        throw error;
      }
      recorded.rejections.push({ index, message: error.message });
    }
  });
  return recorded;
}

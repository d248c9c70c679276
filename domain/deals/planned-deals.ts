import type { Deal } from '../schemas/deal';
import type { WeekPlan } from '../schemas/week-plan';

export type IsDealPlanned = (deal: Deal) => boolean;

/** Returns a test for whether `plan` buys a deal. A free plan has no `items`, only dish costs. */
export function createIsDealPlanned(plan: WeekPlan | null): IsDealPlanned {
  const itemReferences = (plan?.items ?? []).flatMap(({ storeId, offer }) =>
    offer ? [{ storeId, sourceId: offer.sourceId }] : [],
  );
  const dishReferences = (plan?.dishes ?? [])
    .flatMap((dish) => dish.ingredientCosts)
    .flatMap(({ deal }) => deal ?? []);
  const getKey = ({ storeId, sourceId }: Pick<Deal, 'storeId' | 'sourceId'>): string =>
    `${storeId}/${sourceId}`;
  const plannedKeys = new Set([...itemReferences, ...dishReferences].map(getKey));
  return (deal) => plannedKeys.has(getKey(deal));
}

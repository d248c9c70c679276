import { writeOfferFeed } from '@sparegryde/dev/flyers/offer-feed-writer';
import { getSampleRows } from '@sparegryde/dev/flyers/sample-rows';
import * as deals from '@sparegryde/domain/api/deals';
import { getFlyerStatusEndpoint } from '@sparegryde/domain/api/flyers';
import * as operator from '@sparegryde/domain/api/operator';
import { grantTierEndpoint } from '@sparegryde/domain/api/subscription';
import { createEmptyInput, defineCase, type EndpointCase } from './endpoint-case';

export const flyerCases: EndpointCase[] = [
  defineCase(getFlyerStatusEndpoint, 'signed-in', createEmptyInput),
  defineCase(deals.getDealsEndpoint, 'signed-in', createEmptyInput),
  defineCase(deals.getDealDishesEndpoint, 'signed-in', () => ({ ingredientIds: 'carrot,egg' })),
  defineCase(deals.getDealRecipeEndpoint, 'signed-in', ({ plan }) => ({
    recipeId: plan.recipes[0]?.id ?? '',
  })),

  defineCase(operator.getImportStatusEndpoint, 'operator', createEmptyInput),
  defineCase(operator.getReviewQueueEndpoint, 'operator', createEmptyInput),
  defineCase(operator.saveDecisionsEndpoint, 'operator', async ({ backend }) => {
    const operatorUser = await backend.createUser({ isOperator: true });
    const { items } = await operatorUser.call(operator.getReviewQueueEndpoint, {});
    return { decisions: [{ action: 'reset' as const, itemId: items[0]?.id ?? '' }] };
  }),
  defineCase(operator.fetchFlyersEndpoint, 'operator', createEmptyInput),
  defineCase(operator.importFileEndpoint, 'operator', async ({ plan }) => ({
    format: 'csv' as const,
    storeIds: ['meny' as const],
    contentBase64: (await writeOfferFeed(getSampleRows(plan.weekId), 'csv')).toString('base64'),
  })),
  defineCase(grantTierEndpoint, 'operator', async ({ backend }) => ({
    email: (await backend.createUser()).email,
    grant: { tier: 'pro' as const, lastDate: '2099-12-31' },
  })),
];

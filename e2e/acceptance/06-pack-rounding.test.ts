import { createPlannerCatalog } from '@sparegryde/domain/planner/planner-catalog';
import {
  createTestIngredient,
  createTestOffer,
  createTestRecipe,
} from '@sparegryde/domain/testing/builders';
import { SAMPLE_INGREDIENTS } from '@sparegryde/domain/testing/sample-ingredients';
import { createSamplePlan } from '@sparegryde/domain/testing/sample-plan';
import { SAMPLE_RECIPES } from '@sparegryde/domain/testing/sample-recipes';
import { expect, test } from 'vitest';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';
import { openShop } from '../support/shop-page';
import { applyPlanToList } from '../support/shopping';
import { TEST_WEEK_ID } from '../support/test-backend';

const BROCCOLI = createTestIngredient({ id: 'broccoli' });
/** Two adults eat the first dinner at three meals, so the plan cooks exactly one batch. */
const SOUP = createTestRecipe({
  id: 'broccoli-soup',
  servingsBase: 6,
  freezable: false,
  ingredients: [{ ingredientId: BROCCOLI.id, qty: 600, unit: 'g' }],
});
const OFFER = createTestOffer({
  ingredientId: BROCCOLI.id,
  productName: 'Broccoli',
  packSize: 500,
  priceOre: 2000,
  validTo: '2027-01-16',
});

test('acceptance check 6: 600 g of a 500 g offer at 20,00 shows as 2 packs for 40,00', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser({ tier: 'pro' });
  const plan = createSamplePlan({
    userId: user.userId,
    weekId: TEST_WEEK_ID,
    catalog: createPlannerCatalog([...SAMPLE_RECIPES, SOUP], [...SAMPLE_INGREDIENTS, BROCCOLI]),
    recipeIds: { dinnerA: SOUP.id },
    offers: [OFFER],
  });
  await applyPlanToList(backend, plan);
  const page = await openScopedApp({ backend, email: user.email });
  await openShop(page);

  const rowText = await page.getByRole('checkbox', { name: 'broccoli' }).innerText();
  expect(rowText).toContain('2 × 500 g');
  expect(rowText).toContain('40,00');
});

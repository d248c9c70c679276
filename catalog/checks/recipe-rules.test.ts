import { stepSchema, type Recipe, type Step } from '@sparegryde/domain/schemas/recipe';
import { expect, test } from 'vitest';
import { ingredientMap } from '../ingredients';
import { findViolations } from './recipe-rules';

const TEXT = { da: 'Rør rundt.', en: 'Stir.' };

function createStep(id: string, fields: Partial<Step>): Step {
  return stepSchema.parse({ id, text: TEXT, activeMin: 1, ...fields });
}

/** Returns a valid snack of oats; `firstStepFields` overrides the step that uses them. */
function createRecipe(fields: Partial<Recipe>, firstStepFields: Partial<Step> = {}): Recipe {
  return {
    id: 'oats',
    name: TEXT,
    description: TEXT,
    mealType: 'snack',
    servingsBase: 1,
    preparation: 'assemble',
    freezable: false,
    vegetarian: true,
    fish: false,
    childFriendly: false,
    ingredients: [{ ingredientId: 'oats', qty: 70, unit: 'g' }],
    steps: [
      createStep('a', { ingredientIds: ['oats'], ...firstStepFields }),
      createStep('b', { dependsOn: ['a'] }),
      createStep('c', { dependsOn: ['b'] }),
      createStep('d', { dependsOn: ['c'] }),
    ],
    reheating: TEXT,
    ...fields,
  };
}

function formatViolations(recipe: Recipe): string {
  return findViolations(recipe, ingredientMap).join('\n');
}

test('findViolations returns nothing for a valid recipe', () => {
  expect(formatViolations(createRecipe({}))).toBe('');
});

test('findViolations accepts times, temperatures and sizes in step text', () => {
  const text = { da: 'Bag 2 cm tern 5 minutter ved 200 °C.', en: 'Bake 2 cm dice for 5 minutes.' };
  expect(formatViolations(createRecipe({}, { text }))).toBe('');
});

test.each<[string, Partial<Step>, string]>([
  ['a dependency cycle', { dependsOn: ['d'] }, 'not an earlier step'],
  ['an unused ingredient', { ingredientIds: [] }, 'used in no step'],
  ['an unlisted ingredient', { ingredientIds: ['oats', 'milk'] }, 'not in ingredients'],
  ['shares below 1', { ingredientShares: { oats: 0.5 } }, 'must sum to 1'],
  ['an oven with no temperature', { equipment: 'oven' }, 'ovenTemperatureC'],
  ['an amount in the text', { text: { ...TEXT, da: 'Tilsæt 2 dl.' } }, 'contains an amount'],
  ['an assemble recipe of 11 minutes', { passiveMin: 7 }, 'received 11'],
  ['an assemble recipe with a pot', { equipment: 'pot' }, 'requires equipment=none'],
])('findViolations reports %s', (_condition, stepFields, expectedMessage) => {
  expect(formatViolations(createRecipe({}, stepFields))).toContain(expectedMessage);
});

test.each([
  ['an unknown ingredient', 'unknown', 70, 'does not exist'],
  ['a processed ingredient', 'bacon', 100, 'is processed'],
  ['a wrong fish flag', 'salmon', 100, 'fish=true'],
  ['too little energy', 'oats', 10, 'kcal must be'],
  ['too much added sugar', 'sugar', 16, 'addedSugar must be'],
  ['poultry with no doneness check', 'chicken-breast', 200, 'doneness check'],
])('findViolations reports %s', (_condition, ingredientId, qty, expectedMessage) => {
  const recipe = createRecipe({ ingredients: [{ ingredientId, qty, unit: 'g' }] });
  expect(formatViolations(recipe)).toContain(expectedMessage);
});

import * as fc from 'fast-check';
import { roundOre } from '../money';
import { ALLERGENS, type Ingredient } from '../schemas/ingredient';
import type { Offer } from '../schemas/offer';
import { GOALS, personSchema, type Person } from '../schemas/person';
import type { StoreId } from '../schemas/store';
import { DAY_INDEXES } from '../week';
import { createTestOffer, createTestPerson, createTestSettings } from './builders';
import type { SampleOptions } from './sample-plan';

const STORE_CHOICES: StoreId[] = ['netto', 'lidl', 'meny', 'bilka'];
const dayArbitrary = fc.constantFrom(...DAY_INDEXES);

/** Offers from a fifth of the regular unit price to above it, some of which no plan may use. */
export function createOfferArbitrary(ingredients: readonly Ingredient[]): fc.Arbitrary<Offer> {
  return fc
    .record({
      id: fc.uuid(),
      ingredient: fc.constantFrom(...ingredients),
      storeId: fc.constantFrom(...STORE_CHOICES),
      sizeFactor: fc.constantFrom(0.5, 1, 1.5, 3),
      pricePercent: fc.integer({ min: 20, max: 120 }),
      loyaltyOnly: fc.boolean(),
      soldByWeight: fc.constantFrom(false, false, false, true),
      purchaseLimit: fc.constantFrom(null, { maxPackCount: 2, excessPriceOre: null }),
      validTo: fc.constantFrom('2026-11-20', '2026-11-20', '2026-11-14'),
    })
    .map(({ ingredient, sizeFactor, pricePercent, ...fields }) => {
      const { packSize, unit, priceOre } = ingredient.regularPack;
      return createTestOffer({
        ...fields,
        ingredientId: ingredient.id,
        packSize: packSize * sizeFactor,
        unit,
        priceOre: roundOre((priceOre * sizeFactor * pricePercent) / 100),
      });
    });
}

function createPersonsArbitrary(ingredients: readonly Ingredient[]): fc.Arbitrary<Person[]> {
  const personArbitrary = fc
    .record({
      age: fc.constantFrom(3, 9, 15, 30, 45, 70),
      goals: fc.subarray([...GOALS], { maxLength: 2 }),
      allergens: fc.subarray([...ALLERGENS], { maxLength: 1 }),
      excludedIngredientIds: fc.subarray(
        ingredients.map(({ id }) => id),
        { maxLength: 2 },
      ),
      externalMeals: fc.array(
        fc.record({ day: dayArbitrary, meal: fc.constantFrom('lunch', 'dinner') }),
        { maxLength: 3 },
      ),
    })
    .map((fields) => createTestPerson(fields))
    .filter((person) => personSchema.safeParse(person).success);
  return fc
    .array(personArbitrary, { minLength: 1, maxLength: 4 })
    .map((persons) => persons.map((person, index) => ({ ...person, id: `person-${index}` })));
}

/** Random households, weeks and offers for `createSampleContext`. Netto always has a flyer. */
export function createScenarioArbitrary(
  ingredients: readonly Ingredient[],
): fc.Arbitrary<SampleOptions> {
  return fc.record({
    scope: fc.constantFrom('full', 'full', 'full', 'free'),
    persons: createPersonsArbitrary(ingredients),
    settings: fc
      .record({
        maxStoreCount: fc.integer({ min: 1, max: 3 }),
        loyaltyStoreIds: fc.subarray(STORE_CHOICES),
        isStudent: fc.constantFrom(false, false, true),
      })
      .map((fields) => createTestSettings({ ...fields, storeIds: STORE_CHOICES.slice(0, 3) })),
    adjustments: fc.record({
      startDay: fc.constantFrom(null, null, 1, 3),
      awayDays: fc.subarray([...DAY_INDEXES], { maxLength: 2 }),
      guests: fc.array(fc.record({ day: dayArbitrary, count: fc.integer({ min: 1, max: 6 }) }), {
        maxLength: 1,
      }),
    }),
    offers: fc
      .array(createOfferArbitrary(ingredients), { minLength: 100, maxLength: 300 })
      .map((offers) => [createTestOffer(), ...offers]),
  });
}

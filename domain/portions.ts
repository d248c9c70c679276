import type { Person } from './schemas/person';

/** The daily energy that one standard portion of every meal is sized for. */
export const STANDARD_DAILY_KCAL = 2000;

/** Returns the number of standard portions that `person` eats at each meal. */
export function getPortionFactor(person: Person): number {
  if (person.portionFactorOverride !== null) return person.portionFactorOverride;
  if (person.age < 7) return 0.5;
  if (person.age <= 12) return 0.75;
  return person.kcalTarget / STANDARD_DAILY_KCAL;
}

export function getDefaultKcalTarget(age: number): number {
  if (age <= 3) return 1100;
  if (age <= 6) return 1500;
  if (age <= 10) return 1850;
  if (age <= 12) return 2200;
  return STANDARD_DAILY_KCAL;
}

/** Returns a person with default targets and no goals or exclusions. */
export function createPerson(fields: Pick<Person, 'id' | 'name' | 'isChild' | 'age'>): Person {
  return {
    ...fields,
    goals: [],
    allergens: [],
    excludedIngredientIds: [],
    kcalTarget: getDefaultKcalTarget(fields.age),
    proteinTargetG: null,
    portionFactorOverride: null,
    externalMeals: [],
  };
}

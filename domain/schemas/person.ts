import { z } from 'zod';
import { catalogIdSchema, dayIndexSchema, entityIdSchema } from './common';
import { allergenSchema } from './ingredient';

export const GOALS = [
  'highProtein',
  'highFibre',
  'noAddedSugar',
  'lowCarb',
  'highCarb',
  'moderateKcal',
  'vegetarian',
  'fishTwice',
] as const;
export const goalSchema = z.enum(GOALS);
export type Goal = z.infer<typeof goalSchema>;

export const ADULT_AGE = 18;
export const ADULT_ONLY_GOALS: readonly Goal[] = ['lowCarb', 'moderateKcal'];
export const MAX_PERSON_COUNT = 10;

/** A meal that a person eats elsewhere every week, such as lunch at daycare. */
export const externalMealSchema = z.object({
  day: dayIndexSchema,
  meal: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
});
export type ExternalMeal = z.infer<typeof externalMealSchema>;

/** Persons are stored inside their household's document, which supplies `householdId`. */
export const personSchema = z
  .object({
    id: entityIdSchema,
    name: z.string().trim().min(1).max(40),
    isChild: z.boolean(),
    age: z.int().min(1).max(120),
    goals: z.array(goalSchema).max(GOALS.length),
    allergens: z.array(allergenSchema).max(14),
    excludedIngredientIds: z.array(catalogIdSchema).max(200),
    kcalTarget: z.int().min(800).max(5000),
    proteinTargetG: z.int().min(10).max(300).nullable(),
    portionFactorOverride: z.number().min(0.25).max(2.5).nullable(),
    externalMeals: z.array(externalMealSchema).max(28),
  })
  .refine((person) => !person.isChild || person.age < ADULT_AGE, {
    path: ['age'],
    error: `age must be below ${ADULT_AGE} when isChild is true`,
  })
  .refine((person) => !(person.goals.includes('lowCarb') && person.goals.includes('highCarb')), {
    path: ['goals'],
    error: 'goals must not contain both lowCarb and highCarb',
  })
  .refine(
    (person) =>
      person.age >= ADULT_AGE || !person.goals.some((goal) => ADULT_ONLY_GOALS.includes(goal)),
    { path: ['goals'], error: `lowCarb and moderateKcal require age ${ADULT_AGE} or higher` },
  );
export type Person = z.infer<typeof personSchema>;

export const personListSchema = z
  .array(personSchema)
  .min(1)
  .max(MAX_PERSON_COUNT)
  .refine((persons) => new Set(persons.map((person) => person.id)).size === persons.length, {
    error: 'person ids must be unique',
  });

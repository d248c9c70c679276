import { scheduleBatches } from '@sparegryde/domain/prep/schedule';
import { createSession } from '@sparegryde/domain/prep/session';
import type { PrepDish, PrepSession } from '@sparegryde/domain/schemas/prep-session';
import { stepSchema } from '@sparegryde/domain/schemas/recipe';
import { getPlanId } from '@sparegryde/domain/schemas/week-plan';
import { createTestRecipe } from '@sparegryde/domain/testing/builders';

/** A week with no plan, so that the session neither replaces a real one nor marks a dish cooked. */
const WEEK_ID = '2000-W01';

const DISH: PrepDish = {
  recipe: createTestRecipe({
    id: 'timer-test',
    name: { da: 'Test af timer', en: 'Timer test' },
    ingredients: [{ ingredientId: 'water', qty: 200, unit: 'ml' }],
    steps: [
      stepSchema.parse({
        id: 'start-timer',
        text: { da: 'Start timeren, og lås telefonen.', en: 'Start the timer and lock the phone.' },
        activeMin: 1,
        passiveMin: 1,
        equipment: 'pot',
        ingredientIds: ['water'],
      }),
      stepSchema.parse({
        id: 'confirm-alarm',
        text: { da: 'Tjek, at timeren ringede.', en: 'Check that the timer rang.' },
        activeMin: 1,
        dependsOn: ['start-timer'],
      }),
    ],
  }),
  portions: 4,
  fridgeLifeDays: 2,
  boxes: [{ day: null, meal: 'dinner', personName: null, portions: 4 }],
  ingredients: [{ id: 'water', name: { da: 'Vand', en: 'Water' }, isStaple: true }],
};

/** Returns a session that has not started, and whose first step has a 1-minute timer. */
export function createOneMinuteSession({
  userId,
  householdId,
}: Pick<PrepSession, 'userId' | 'householdId'>): PrepSession {
  return createSession({
    userId,
    householdId,
    weekPlanId: getPlanId(householdId, WEEK_ID),
    weekId: WEEK_ID,
    night: 1,
    dishes: [DISH],
    timeline: scheduleBatches([DISH]).timeline,
  });
}

import { suggestWeeklyBudgetOre } from '@sparegryde/domain/budget';
import { personSchema } from '@sparegryde/domain/schemas/person';
import {
  INITIAL_PLANNING_SETTINGS,
  planningSettingsSchema,
  type PlanningSettings,
} from '@sparegryde/domain/schemas/planning-settings';
import { storeIdSchema } from '@sparegryde/domain/schemas/store';
import { z } from 'zod';
import { createUserStore } from './user-store';

export const ONBOARDING_STEPS = ['stores', 'shopping', 'persons', 'budget'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export const useOnboardingStore = createUserStore({
  name: 'onboarding',
  schemaVersion: 1,
  schema: z.object({
    step: z.enum(ONBOARDING_STEPS),
    // A draft may hold an unfinished postcode and no store.
    settings: planningSettingsSchema.extend({
      postcode: z.string(),
      storeIds: z.array(storeIdSchema),
    }),
    persons: z.array(personSchema),
  }),
  initialState: { step: 'stores', settings: INITIAL_PLANNING_SETTINGS, persons: [] },
});

export function updateDraftSettings(changes: Partial<PlanningSettings>): void {
  useOnboardingStore.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

/** Opens `step`. A budget that still has its initial value is first fitted to the household. */
export function advanceToStep(step: OnboardingStep): void {
  const { settings, persons } = useOnboardingStore.getState();
  const isBudgetInitial = settings.weeklyBudgetOre === INITIAL_PLANNING_SETTINGS.weeklyBudgetOre;
  if (step === 'budget' && isBudgetInitial) {
    updateDraftSettings({ weeklyBudgetOre: suggestWeeklyBudgetOre(persons) });
  }
  useOnboardingStore.setState({ step });
}

export function clearOnboardingDraft(): void {
  useOnboardingStore.setState(useOnboardingStore.getInitialState());
}

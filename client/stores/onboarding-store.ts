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

export function clearOnboardingDraft(): void {
  useOnboardingStore.setState(useOnboardingStore.getInitialState());
}

import type { PlanningSettings } from '@sparegryde/domain/schemas/planning-settings';

/** The props of the form parts that onboarding and Settings share. */
export interface SettingsFieldsProps {
  settings: PlanningSettings;
  onChange: (changes: Partial<PlanningSettings>) => void;
  isDisabled?: boolean;
}

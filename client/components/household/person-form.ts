import { getDefaultKcalTarget } from '@sparegryde/domain/portions';
import {
  ADULT_AGE,
  ADULT_ONLY_GOALS,
  GOALS,
  personSchema,
  type Goal,
  type Person,
} from '@sparegryde/domain/schemas/person';
import without from 'lodash/without';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

/** A person whose numbers are the text of their fields. An empty target means the default. */
export interface PersonFormValues extends Omit<Person, 'age' | 'kcalTarget' | 'proteinTargetG'> {
  age: string;
  kcalTarget: string;
  proteinTargetG: string;
}

export interface PersonFieldsProps {
  control: Control<PersonFormValues, unknown, Person>;
}

const CONFLICTING_GOALS: Partial<Record<Goal, Goal>> = { lowCarb: 'highCarb', highCarb: 'lowCarb' };

export function createFormValues(person: Person): PersonFormValues {
  const hasDefaultKcalTarget = person.kcalTarget === getDefaultKcalTarget(person.age);
  return {
    ...person,
    age: String(person.age),
    kcalTarget: hasDefaultKcalTarget ? '' : String(person.kcalTarget),
    proteinTargetG: String(person.proteinTargetG ?? ''),
  };
}

export function getAvailableGoals({
  isChild,
  age,
}: Pick<PersonFormValues, 'isChild' | 'age'>): Goal[] {
  const isMinor = isChild || (age !== '' && Number(age) < ADULT_AGE);
  return isMinor ? without(GOALS, ...ADULT_ONLY_GOALS) : [...GOALS];
}

export function toggleGoal(goals: readonly Goal[], goal: Goal): Goal[] {
  if (goals.includes(goal)) return without(goals, goal);
  return [...goals.filter((otherGoal) => otherGoal !== CONFLICTING_GOALS[goal]), goal];
}

/** The result is not validated: an unfinished number becomes 0 or NaN. */
export function convertFormValues(values: PersonFormValues): Person {
  const age = Number(values.age);
  return {
    ...values,
    age,
    goals: getAvailableGoals(values).filter((goal) => values.goals.includes(goal)),
    kcalTarget: values.kcalTarget === '' ? getDefaultKcalTarget(age) : Number(values.kcalTarget),
    proteinTargetG: values.proteinTargetG === '' ? null : Number(values.proteinTargetG),
  };
}

/** Validates with the schema that the server uses; its issue paths are the field names. */
export const personFormSchema = z
  .custom<PersonFormValues>()
  .transform(convertFormValues)
  .pipe(personSchema);

import { createPerson } from '@sparegryde/domain/portions';
import { isoDateSchema } from '@sparegryde/domain/schemas/common';
import { allergenSchema, type Allergen } from '@sparegryde/domain/schemas/ingredient';
import { ADULT_AGE, goalSchema, MAX_PERSON_COUNT } from '@sparegryde/domain/schemas/person';
import type { Goal, Person } from '@sparegryde/domain/schemas/person';
import {
  DEFAULT_STUDENT_BUDGET_ORE,
  INITIAL_PLANNING_SETTINGS,
} from '@sparegryde/domain/schemas/planning-settings';
import type { PlanningSettings } from '@sparegryde/domain/schemas/planning-settings';
import { STORE_IDS, storeIdSchema, type StoreId } from '@sparegryde/domain/schemas/store';
import { InvalidArgumentError, Option } from 'commander';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';

const PREVIEW_ADULT_AGE = 35;
const PREVIEW_POSTCODE = '1000';

export interface HouseholdOptions {
  stores: StoreId[];
  adultCount: number;
  childAges?: number[];
  goals?: Goal[];
  allergens?: Allergen[];
  maxStoreCount?: number;
  student?: boolean;
}

export interface PreviewOptions extends HouseholdOptions {
  flyer: string;
  shoppingDate: string;
  tier: 'free' | 'pro';
  cheapest?: boolean;
}

function createParser<T>(schema: z.ZodType<T>): (value: string) => T {
  return (value) => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

function createListParser<T>(schema: z.ZodType<T>): (value: string) => T[] {
  return (value) => value.split(',').map((item) => createParser(schema)(item.trim()));
}

function createCountSchema(maxCount: number): z.ZodType<number> {
  return z.coerce.number().int().min(1).max(maxCount);
}

export function createPreviewOptions(): Option[] {
  return [
    new Option('--flyer <file>', 'an offer feed file: .csv, .xlsx or .json').makeOptionMandatory(),
    new Option('--shopping-date <date>', 'YYYY-MM-DD; a Sunday plans the week after it')
      .argParser(createParser(isoDateSchema))
      .makeOptionMandatory(),
    new Option('--stores <ids>', `comma-separated: ${STORE_IDS.join(', ')}`)
      .argParser(createListParser(storeIdSchema))
      .makeOptionMandatory(),
    new Option('--adult-count <count>')
      .argParser(createParser(createCountSchema(MAX_PERSON_COUNT)))
      .makeOptionMandatory(),
    new Option('--child-ages <ages>', 'comma-separated').argParser(
      createListParser(createCountSchema(ADULT_AGE - 1)),
    ),
    new Option('--goals <goals>', 'comma-separated goals of the adults').argParser(
      createListParser(goalSchema),
    ),
    new Option('--allergens <allergens>', 'comma-separated').argParser(
      createListParser(allergenSchema),
    ),
    new Option(
      '--max-store-count <count>',
      `default: ${INITIAL_PLANNING_SETTINGS.maxStoreCount}`,
    ).argParser(createParser(createCountSchema(STORE_IDS.length))),
    new Option('--student', 'student mode with the default budget'),
    new Option('--tier <tier>').choices(['free', 'pro']).default('pro'),
    new Option('--cheapest', 'the plan after "Cheapest week"; needs the pro tier'),
  ];
}

export function createPersons(options: HouseholdOptions): Person[] {
  const { adultCount, childAges = [], goals = [], allergens = [] } = options;
  const adults = Array.from({ length: adultCount }, (_, index): Person => {
    const id = `adult-${index + 1}`;
    return {
      ...createPerson({ id, name: id, isChild: false, age: PREVIEW_ADULT_AGE }),
      goals,
      allergens,
    };
  });
  const children = childAges.map((age, index) => {
    const id = `child-${index + 1}`;
    return createPerson({ id, name: id, isChild: true, age });
  });
  return [...adults, ...children];
}

export function createSettings(options: HouseholdOptions): PlanningSettings {
  const {
    stores,
    maxStoreCount = INITIAL_PLANNING_SETTINGS.maxStoreCount,
    student = false,
  } = options;
  return {
    ...INITIAL_PLANNING_SETTINGS,
    postcode: PREVIEW_POSTCODE,
    storeIds: uniq(stores),
    maxStoreCount,
    isStudent: student,
    weeklyBudgetOre: student
      ? DEFAULT_STUDENT_BUDGET_ORE
      : INITIAL_PLANNING_SETTINGS.weeklyBudgetOre,
  };
}

import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  findPrepNight,
  getPortionStorage,
  listUsesToFreeze,
  PREP_NIGHT_DAYS,
} from '../planner/food-safety';
import { calculatePlanNeeds, getRecipe, listCookingSessions } from '../pricing/needs';
import type { LocalizedText } from '../schemas/common';
import type { PrepSession } from '../schemas/prep-session';
import type { WeekPlan } from '../schemas/week-plan';
import { getDateInWeek, getTimestamp } from '../week';
import { findPreparedStorage } from './labels';
import { getFridgeLifeDays } from './prep-dishes';

const THAW_REMINDER_HOUR = 20;

export interface ThawInput {
  plan: WeekPlan;
  sessions: readonly PrepSession[];
  cookedRecipeIds: readonly string[];
  /** When true, raw meat is thawed for a prep night that is still ahead, not for its cook day. */
  usesPrepNights: boolean;
  today: string;
}

interface ThawItem {
  /** The day on which the item is eaten or cooked. */
  day: number;
  /** The dish in a box, or the raw ingredient. */
  name: LocalizedText;
}

export interface ThawReminder {
  day: number;
  /** The evening before `day`. */
  atMs: number;
  names: LocalizedText[];
}

function listFrozenBoxes({ plan, sessions }: ThawInput): ThawItem[] {
  const stockSlots = plan.slots.filter(({ isFromFreezer, portions }) => isFromFreezer && portions);
  const cookedSlots = listCookingSessions(plan.slots).flatMap(({ day, recipeId, slots }) =>
    slots.filter((slot) => {
      const storage =
        findPreparedStorage(sessions, plan.weekId, slot) ??
        getPortionStorage(slot.day - day, getFridgeLifeDays(plan, recipeId));
      return slot.role !== 'freezer' && storage === 'freezer';
    }),
  );
  return [...stockSlots, ...cookedSlots].flatMap(({ day, recipeId }) => {
    const { name, servedFrozen } = getRecipe(plan.recipes, recipeId);
    return servedFrozen ? [] : [{ day, name }];
  });
}

/** Returns the day on which a dish that is planned for `day` gets cooked, or null if it has been. */
function findCookDay(input: ThawInput, recipeId: string, day: number): number | null {
  const { plan, sessions, cookedRecipeIds, usesPrepNights, today } = input;
  const cookingSessions = listCookingSessions(plan.slots).filter(
    (cooking) => cooking.recipeId === recipeId,
  );
  const slot = cookingSessions.find((cooking) => cooking.day === day)?.slots[0];
  if (!slot || findPreparedStorage(sessions, plan.weekId, slot) !== null) return null;
  if (cookingSessions.length === 1 && cookedRecipeIds.includes(recipeId)) return null;

  const night = usesPrepNights ? findPrepNight(slot, getRecipe(plan.recipes, recipeId)) : null;
  const isNightAhead =
    night !== null && getDateInWeek(plan.weekId, PREP_NIGHT_DAYS[night]) >= today;
  return isNightAhead ? PREP_NIGHT_DAYS[night] : day;
}

function listFrozenIngredients(input: ThawInput): ThawItem[] {
  return calculatePlanNeeds(input.plan).flatMap((need) =>
    listUsesToFreeze(need, input.plan).flatMap((use) => {
      const day = findCookDay(input, use.recipeId, use.day);
      return day === null ? [] : [{ day, name: need.ingredient.name }];
    }),
  );
}

/** Returns one reminder for each evening on which something must leave the freezer, in order. */
export function listThawReminders(input: ThawInput): ThawReminder[] {
  const items = [...listFrozenIngredients(input), ...listFrozenBoxes(input)];
  const reminders = Object.entries(groupBy(items, 'day')).map(([dayKey, dayItems]) => {
    const day = Number(dayKey);
    return {
      day,
      atMs: getTimestamp(getDateInWeek(input.plan.weekId, day - 1), THAW_REMINDER_HOUR),
      names: uniqBy(dayItems, ({ name }) => name.en).map(({ name }) => name),
    };
  });
  return sortBy(reminders, 'day');
}

import { z } from 'zod';
import {
  catalogIdSchema,
  dayIndexSchema,
  entityIdSchema,
  isoDateSchema,
  timestampSchema,
  weekIdSchema,
} from './common';
import { ingredientSchema } from './ingredient';
import { timerSchema } from './prep-timer';
import { mealTypeSchema, recipeSchema } from './recipe';
import { DISH_POSITIONS } from './week-plan';

export const PREP_NIGHTS = [1, 2] as const;

export const storageSchema = z.enum(['fridge', 'freezer']);
export type Storage = z.infer<typeof storageSchema>;

/** One person's food at one meal. */
const boxSchema = z.object({
  /** Null for a spare portion, which no meal of the week is planned for. */
  day: dayIndexSchema.nullable(),
  meal: mealTypeSchema,
  /** Null for a guest and for a spare portion. */
  personName: z.string().max(40).nullable(),
  /** Standard portions. */
  portions: z.number().positive(),
});
export type Box = z.infer<typeof boxSchema>;

/** A copy of all that cooking a dish needs, so that a change to the plan cannot affect it. */
const prepDishSchema = z.object({
  recipe: recipeSchema,
  portions: z.number().positive(),
  fridgeLifeDays: z.int().positive(),
  boxes: z.array(boxSchema),
  ingredients: z.array(ingredientSchema.pick({ id: true, name: true, isStaple: true })),
});
export type PrepDish = z.infer<typeof prepDishSchema>;

export const labelSchema = boxSchema.extend({
  /** Unique within its session. */
  id: z.string(),
  recipeId: catalogIdSchema,
  storage: storageSchema,
  cookedDate: isoDateSchema,
  eatByDate: isoDateSchema,
});
export type Label = z.infer<typeof labelSchema>;

/** `${recipeId}/${step.id}`, or `oven/…` for preheating. */
const stepIdSchema = z.string().min(1).max(170);

const timelineEntrySchema = z.object({
  stepId: stepIdSchema,
  startMin: z.number().nonnegative(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const completedStepSchema = z.object({
  stepId: stepIdSchema,
  /** When the hands-on work ended. */
  completedAt: timestampSchema,
  /** Null when the step has no waiting time, and once the cook has ended the timer. */
  timer: timerSchema.nullable(),
});
export type CompletedStep = z.infer<typeof completedStepSchema>;

export const prepSessionSchema = z.object({
  schemaVersion: z.literal(1),
  /** The cook, and the only user who may write the session. */
  userId: entityIdSchema,
  householdId: entityIdSchema,
  weekPlanId: z.string().max(140),
  weekId: weekIdSchema,
  night: z.literal(PREP_NIGHTS),
  state: z.enum(['notStarted', 'running', 'paused', 'done']),
  dishes: z.array(prepDishSchema).min(1).max(DISH_POSITIONS.length),
  /** The schedule at the start. Its order stays the order of preference while cooking. */
  timeline: z.array(timelineEntrySchema),
  /** In order of completion. */
  completedSteps: z.array(completedStepSchema),
  /** Null while no step can start. */
  currentStep: z.object({ stepId: stepIdSchema, startedAt: timestampSchema }).nullable(),
  /** Empty until the state is `done`. */
  labels: z.array(labelSchema),
  /** Increases with every change. */
  updatedAt: timestampSchema,
});
export type PrepSession = z.infer<typeof prepSessionSchema>;

export function getPrepSessionId({
  userId,
  weekId,
  night,
}: Pick<PrepSession, 'userId' | 'weekId' | 'night'>): string {
  return `${userId}_${weekId}_${night}`;
}

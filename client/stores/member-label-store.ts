import { weekIdSchema } from '@sparegryde/domain/schemas/common';
import { labelSchema, type Label } from '@sparegryde/domain/schemas/prep-session';
import { z } from 'zod';
import { createUserStore } from './user-store';

/** Two weeks are open on Sunday. */
const MAX_WEEK_COUNT = 2;

/** The boxes from the finished prep nights of the household's other members. */
export const useMemberLabelStore = createUserStore({
  name: 'member-labels',
  schemaVersion: 1,
  schema: z.object({
    weeks: z.array(z.object({ weekId: weekIdSchema, labels: z.array(labelSchema) })),
  }),
  initialState: { weeks: [] },
});

export function setMemberLabels(weekId: string, labels: Label[]): void {
  useMemberLabelStore.setState(({ weeks }) => {
    const otherWeeks = weeks.filter((week) => week.weekId !== weekId);
    return { weeks: [{ weekId, labels }, ...otherWeeks].slice(0, MAX_WEEK_COUNT) };
  });
}

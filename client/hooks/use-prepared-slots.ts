import { findPreparedStorage } from '@sparegryde/domain/prep/labels';
import type { Storage } from '@sparegryde/domain/schemas/prep-session';
import type { Slot } from '@sparegryde/domain/schemas/week-plan';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMemberLabelStore } from '../stores/member-label-store';
import { usePrepSessionStore } from '../stores/prep-session-store';

/** Returns a function that tells where a slot's box is, or null if no member's prep night has cooked it. */
export function usePreparedSlots(weekId: string): (slot: Slot) => Storage | null {
  const finishedSessions = usePrepSessionStore(
    useShallow(({ sessions }) => sessions.filter(({ state }) => state === 'done')),
  );
  const memberWeeks = useMemberLabelStore(({ weeks }) => weeks);
  return useCallback(
    (slot) => findPreparedStorage([...finishedSessions, ...memberWeeks], weekId, slot),
    [finishedSessions, memberWeeks, weekId],
  );
}

import type { PrepNight } from '@sparegryde/domain/planner/food-safety';
import {
  isSessionActive,
  reduceSession,
  supersedesSession,
  type SessionAction,
} from '@sparegryde/domain/prep/session';
import {
  getPrepSessionId,
  prepSessionSchema,
  type PrepSession,
} from '@sparegryde/domain/schemas/prep-session';
import union from 'lodash/union';
import { z } from 'zod';
import { createTransientUserStore, createUserStore } from './user-store';

/** Two nights each of last week, this week and next week. */
const MAX_SYNCED_SESSION_COUNT = 6;

export const usePrepSessionStore = createUserStore({
  name: 'prep-sessions',
  schemaVersion: 1,
  schema: z.object({
    /** The one written last comes first. */
    sessions: z.array(prepSessionSchema),
    /** The sessions with changes that the server has not received. */
    unsyncedIds: z.array(z.string()),
    usesPrepNights: z.boolean(),
  }),
  initialState: { sessions: [], unsyncedIds: [], usesPrepNights: false },
});

/** The completed step that the cook has gone back to read, or null for the current step. */
export const useViewedStepStore = createTransientUserStore<{ stepId: string | null }>({
  stepId: null,
});

export function setViewedStepId(stepId: string | null): void {
  useViewedStepStore.setState({ stepId });
}

export function setUsesPrepNights(usesPrepNights: boolean): void {
  usePrepSessionStore.setState({ usesPrepNights });
}

export function useActiveSession(): PrepSession | null {
  return usePrepSessionStore(({ sessions }) => sessions.find(isSessionActive) ?? null);
}

export function usePrepSession(weekId: string, night: PrepNight): PrepSession | null {
  return usePrepSessionStore(
    ({ sessions }) =>
      sessions.find((session) => session.weekId === weekId && session.night === night) ?? null,
  );
}

export function findStoredSession(sessionId: string): PrepSession | undefined {
  const { sessions } = usePrepSessionStore.getState();
  return sessions.find((session) => getPrepSessionId(session) === sessionId);
}

function storeSession(session: PrepSession, unsyncedIds: string[]): void {
  const otherSessions = usePrepSessionStore
    .getState()
    .sessions.filter((other) => getPrepSessionId(other) !== getPrepSessionId(session));
  const sessions = [session, ...otherSessions].filter(
    (kept, index) =>
      index < MAX_SYNCED_SESSION_COUNT ||
      isSessionActive(kept) ||
      unsyncedIds.includes(getPrepSessionId(kept)),
  );
  usePrepSessionStore.setState({ sessions, unsyncedIds });
}

/** Applies `action` to the stored version of `session`, and queues the result for the server. */
export function dispatchSessionAction(
  session: PrepSession,
  action: SessionAction,
  nowMs: number,
): PrepSession {
  const sessionId = getPrepSessionId(session);
  const storedSession = action.type === 'start' ? session : findStoredSession(sessionId);
  if (!storedSession) return session;
  const nextSession = reduceSession(storedSession, action, nowMs);
  if (nextSession !== storedSession) {
    storeSession(nextSession, union(usePrepSessionStore.getState().unsyncedIds, [sessionId]));
  }
  return nextSession;
}

/** Takes over a session from the server, unless this phone's version supersedes it. */
export function mergeServerSession(session: PrepSession): void {
  const { sessions, unsyncedIds } = usePrepSessionStore.getState();
  const sessionId = getPrepSessionId(session);
  const storedSession = findStoredSession(sessionId);
  const activeSession = sessions.find(isSessionActive);
  // A night that was left running on another phone must not displace the one being cooked here.
  if (isSessionActive(session) && activeSession && activeSession !== storedSession) return;
  if (!storedSession || supersedesSession(session, storedSession)) {
    storeSession(session, unsyncedIds);
  }
}

import { getPrepSessionsEndpoint, savePrepSessionEndpoint } from '@sparegryde/domain/api/prep';
import { getPrepSessionId, type PrepSession } from '@sparegryde/domain/schemas/prep-session';
import without from 'lodash/without';
import type { ApiClient } from '../services/api/api-client';
import { getErrorCode, isConnectionError, type AppErrorCode } from '../services/app-error';
import { setMemberLabels } from './member-label-store';
import { planWeeksResource } from './plan-store';
import { findStoredSession, mergeServerSession, usePrepSessionStore } from './prep-session-store';
import { useSessionStore } from './session-store';
import { streakResource } from './streak-resource';
import { createTransientUserStore } from './user-store';

/** A session that is refused with one of these stays on the phone, but is not sent again. */
const PERMANENT_ERROR_CODES: AppErrorCode[] = ['invalid-request', 'not-found', 'owner-required'];

const useUploadStore = createTransientUserStore({ isUploading: false });

function isSignedIn({ userId }: PrepSession): boolean {
  return useSessionStore.getState().user?.id === userId;
}

/** Leaves the session in the queue when it has changed since `sentSession` was sent. */
function dequeueSession(sentSession: PrepSession): void {
  const sessionId = getPrepSessionId(sentSession);
  if (findStoredSession(sessionId) !== sentSession) return;
  usePrepSessionStore.setState(({ unsyncedIds }) => ({
    unsyncedIds: without(unsyncedIds, sessionId),
  }));
}

function findUnsyncedSession(): PrepSession | undefined {
  const { sessions, unsyncedIds } = usePrepSessionStore.getState();
  return sessions.find((session) => unsyncedIds.includes(getPrepSessionId(session)));
}

async function uploadSession(api: ApiClient, session: PrepSession): Promise<void> {
  try {
    const response = await api.call(savePrepSessionEndpoint, { session });
    if (!isSignedIn(session)) return;
    dequeueSession(session);
    mergeServerSession(response.session);
    if (session.state === 'done') {
      void planWeeksResource.refresh(api);
      void streakResource.refresh(api);
    }
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error;
    dequeueSession(session);
  }
}

function reportFailure(operation: string, error: unknown): void {
  if (!isConnectionError(error)) console.warn(`${operation} failed`, error);
}

/** Sends the queued sessions, one request at a time. After a failure they stay queued. */
export async function uploadPrepSessions(api: ApiClient): Promise<void> {
  if (useUploadStore.getState().isUploading) return;
  useUploadStore.setState({ isUploading: true });
  try {
    let session = findUnsyncedSession();
    while (session && isSignedIn(session)) {
      await uploadSession(api, session);
      session = findUnsyncedSession();
    }
  } catch (error) {
    reportFailure('Uploading prep sessions', error);
  } finally {
    useUploadStore.setState({ isUploading: false });
  }
}

/** Fetches what the household has cooked on other phones, and the user before signing in again. */
export async function downloadPrepSessions(api: ApiClient, weekId: string): Promise<void> {
  const userId = useSessionStore.getState().user?.id;
  try {
    const { sessions, memberLabels } = await api.call(getPrepSessionsEndpoint, { weekId });
    sessions.filter(isSignedIn).forEach(mergeServerSession);
    if (useSessionStore.getState().user?.id === userId) setMemberLabels(weekId, memberLabels);
  } catch (error) {
    reportFailure(`Downloading prep sessions (weekId=${weekId})`, error);
  }
}

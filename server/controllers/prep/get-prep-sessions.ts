import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { getPrepSessionsEndpoint } from '@sparegryde/domain/api/prep';
import { PREP_NIGHTS } from '@sparegryde/domain/schemas/prep-session';
import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import { getHousehold } from '../../models/households';
import { findPrepSession } from '../../models/prep-sessions';
import type { UserContext } from '../../request-context';

export async function getPrepSessions(
  { services: { database }, user }: UserContext,
  { weekId }: EndpointRequest<typeof getPrepSessionsEndpoint>,
): Promise<EndpointResponse<typeof getPrepSessionsEndpoint>> {
  const { memberUserIds } = await getHousehold(database, user.householdId);
  const storedSessions = await Promise.all(
    memberUserIds.flatMap((userId) =>
      PREP_NIGHTS.map((night) => findPrepSession(database, { userId, weekId, night })),
    ),
  );
  const [sessions, memberSessions] = partition(compact(storedSessions), { userId: user.id });
  const memberLabels = memberSessions
    .filter(({ state, householdId }) => state === 'done' && householdId === user.householdId)
    .flatMap(({ labels }) => labels);
  return { sessions, memberLabels };
}

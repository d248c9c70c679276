import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { getPrepSessionsEndpoint } from '@sparegryde/domain/api/prep';
import { PREP_NIGHTS } from '@sparegryde/domain/schemas/prep-session';
import { findPrepSession } from '../../models/prep-sessions';
import type { UserContext } from '../../request-context';

export async function getPrepSessions(
  { services, user }: UserContext,
  { weekId }: EndpointRequest<typeof getPrepSessionsEndpoint>,
): Promise<EndpointResponse<typeof getPrepSessionsEndpoint>> {
  const sessions = await Promise.all(
    PREP_NIGHTS.map((night) =>
      findPrepSession(services.database, { userId: user.id, weekId, night }),
    ),
  );
  return { sessions: sessions.filter((session) => session !== undefined) };
}

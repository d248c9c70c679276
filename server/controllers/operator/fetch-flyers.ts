import type { EndpointRequest } from '@sparegryde/domain/api/endpoint';
import type { fetchFlyersEndpoint, ImportReport } from '@sparegryde/domain/api/operator';
import type { UserContext } from '../../request-context';
import { importFlyers } from '../flyers/import-flyers';

export async function fetchFlyers(
  { services }: UserContext,
  { weekId, storeIds }: EndpointRequest<typeof fetchFlyersEndpoint>,
): Promise<ImportReport> {
  return importFlyers(services, weekId, storeIds);
}

import type { EndpointRequest } from '@sparegryde/domain/api/endpoint';
import type { fetchFlyersEndpoint, ImportReport } from '@sparegryde/domain/api/operator';
import type { UserContext } from '../../request-context';
import { importFlyers } from '../flyers/import-flyers';
import { followUpImport } from './follow-up-import';

export async function fetchFlyers(
  context: UserContext,
  { weekId, storeIds }: EndpointRequest<typeof fetchFlyersEndpoint>,
): Promise<ImportReport> {
  const report = await importFlyers(context.services, weekId, storeIds);
  await followUpImport(context, report);
  return report;
}

import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { FileFormat, importFileEndpoint } from '@sparegryde/domain/api/operator';
import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import { getPlanningWeekId } from '@sparegryde/domain/week';
import { selectReportedRowErrors } from '../../flyers/chain-import';
import { FlyerSourceError, type FlyerContent } from '../../flyers/flyer-row';
import { readFlyerBytes } from '../../flyers/read-flyer-file';
import type { UserContext } from '../../request-context';
import { importFlyerContent } from '../flyers/import-flyers';
import { followUpImport } from './follow-up-import';

async function readUpload(contentBase64: string, format: FileFormat): Promise<FlyerContent> {
  try {
    return await readFlyerBytes(Buffer.from(contentBase64, 'base64'), format);
  } catch (error) {
    throw error instanceof FlyerSourceError ? new ApiError('invalid-file', error.message) : error;
  }
}

function listStoreIds({ rows, rowErrors }: FlyerContent): StoreId[] {
  const namedStoreIds = new Set([...rows, ...rowErrors].map(({ storeId }) => storeId));
  return STORE_IDS.filter((storeId) => namedStoreIds.has(storeId));
}

export async function importFile(
  context: UserContext,
  request: EndpointRequest<typeof importFileEndpoint>,
): Promise<EndpointResponse<typeof importFileEndpoint>> {
  const content = await readUpload(request.contentBase64, request.format);
  if (content.rows.length === 0 && content.rowErrors.length === 0) {
    throw new ApiError('invalid-file', 'The file has no offer rows.');
  }
  const { weekId = getPlanningWeekId(context.nowMs), storeIds = listStoreIds(content) } = request;
  const report = await importFlyerContent(context.services, weekId, content, storeIds);
  await followUpImport(context, report);
  const unassignedRowErrors = content.rowErrors.filter(({ storeId }) => storeId === null);
  return {
    ...report,
    unassignedRowErrors: selectReportedRowErrors(unassignedRowErrors),
    unassignedRowCount: unassignedRowErrors.length,
  };
}

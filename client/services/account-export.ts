import { exportAccountEndpoint } from '@sparegryde/domain/api/account';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { registerSignOutCleanup } from '../stores/session-store';
import type { ApiClient } from './api/api-client';

function getExportFile(): File {
  return new File(Paths.cache, 'sparegryde-data.json');
}

// On Android the receiving app may read the file after `shareAsync` has resolved, so it is kept.
registerSignOutCleanup(async () => {
  const file = getExportFile();
  if (file.exists) file.delete();
});

/** Writes the user's data to a JSON file and opens the share sheet with it. */
export async function shareAccountExport(api: ApiClient): Promise<void> {
  const accountData = await api.call(exportAccountEndpoint, {});
  const file = getExportFile();
  file.create({ overwrite: true });
  await file.write(JSON.stringify(accountData, null, 2));
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

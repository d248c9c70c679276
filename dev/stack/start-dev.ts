import { once } from 'node:events';
import path from 'node:path';
import { HTTP_FUNCTION_NAMES } from '@sparegryde/domain/api/endpoint';
import { getDateInWeek, getTimestamp } from '@sparegryde/domain/week';
import { findFlyerWeekId } from '@sparegryde/server/flyers/find-flyer-week';
import { FlyerSourceError } from '@sparegryde/server/flyers/flyer-row';
import { readFlyerFile } from '@sparegryde/server/flyers/read-flyer-file';
import axios from 'axios';
import { program } from 'commander';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from '../addresses';
import { createDevServices } from '../server/create-dev-services';
import { setClock, type DevStateStore } from '../server/dev-state';
import { seedTestUsers } from '../server/seed-test-users';
import { DATA_ROOT, startBackend, triggerFlyerImport } from './backend';
import { startExpo } from './expo';
import { runWithLifecycle } from './lifecycle';
import { assertPortsAvailable } from './prerequisites';
import { printInstructions } from './print-instructions';
import { StartupError } from './startup-error';

const FLYER_CLOCK_HOUR = 8;

const { lan: isLan, flyer: flyerFilePath } = program
  .name('npm run dev --')
  .description('Starts the emulators, the sample servers and Expo.')
  .option('--lan', 'accept connections from a phone on the local network', false)
  .option('--flyer <file>', 'import this feed file, and set the clock to the Monday of its week')
  .parse()
  .opts<{ lan: boolean; flyer?: string }>();

async function readFlyerWeekId(filePath: string): Promise<string> {
  try {
    return findFlyerWeekId((await readFlyerFile(filePath)).rows);
  } catch (error) {
    throw error instanceof FlyerSourceError ? new StartupError(error.message) : error;
  }
}

async function seedData(stateStore: DevStateStore): Promise<void> {
  await triggerFlyerImport();
  const services = createDevServices({ stateStore });
  await seedTestUsers(services);
  await services.database.terminate();
}

/** The emulator starts a function's process on its first request, which takes seconds. */
async function warmUpFunctions(): Promise<void> {
  const functionsUrl = getFunctionsUrl(LOOPBACK_HOST);
  await Promise.all(
    HTTP_FUNCTION_NAMES.map((name) =>
      axios.get(`${functionsUrl}/${name}`, { validateStatus: null }),
    ),
  );
}

await runWithLifecycle(async (lifecycle) => {
  const flyerWeekId = flyerFilePath && (await readFlyerWeekId(flyerFilePath));
  const dataDirectory = path.join(DATA_ROOT, flyerWeekId ? `flyer-${flyerWeekId}` : 'sample');
  await assertPortsAvailable({ expo: PORTS.expo });

  console.log('Starting the emulators…');
  const { stateStore, emulators } = await startBackend(lifecycle, {
    dataDirectory,
    isLan,
    isWatching: true,
    flyerFilePath,
  });
  if (flyerWeekId) {
    setClock(stateStore, getTimestamp(getDateInWeek(flyerWeekId, 0), FLYER_CLOCK_HOUR));
  }

  console.log('Importing flyers and starting Expo…');
  const expo = await startExpo(path.join(dataDirectory, 'expo.log'), isLan, lifecycle.signal);
  lifecycle.onStop(expo.stop);
  await Promise.all([seedData(stateStore), warmUpFunctions()]);
  lifecycle.signal.throwIfAborted();
  printInstructions(dataDirectory, isLan);

  await Promise.race([once(lifecycle.signal, 'abort'), emulators.exited, expo.exited]);
  if (!lifecycle.signal.aborted) {
    throw new StartupError(`The emulators or Expo stopped. See the logs in ${dataDirectory}.`);
  }
  console.log('\nStopping and saving data…');
});

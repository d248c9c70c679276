import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { REPOSITORY_ROOT } from '@sparegryde/tools/repository-root';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { startBackgroundProcess, type BackgroundProcess } from './background-process';

export const FUNCTIONS_DIRECTORY_NAME = 'functions';

const RULES_FILE_NAME = 'firestore.rules';
const EXPORT_DIRECTORY_NAME = 'export';
const ALL_INTERFACES_HOST = '0.0.0.0';

function createFirebaseConfiguration(isLan: boolean): object {
  // A phone talks only to Auth and Functions, so Firestore always stays on loopback.
  const phoneHost = isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  return {
    functions: [{ source: FUNCTIONS_DIRECTORY_NAME, codebase: 'default' }],
    firestore: { rules: RULES_FILE_NAME },
    emulators: {
      singleProjectMode: false,
      ui: { enabled: false },
      auth: { host: phoneHost, port: PORTS.auth },
      functions: { host: phoneHost, port: PORTS.functions },
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore },
      tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
    },
  };
}

/** Runs the emulators as a Firebase project in `dataDirectory`, which keeps their data on exit. */
export async function startEmulators(
  dataDirectory: string,
  isLan: boolean,
  signal: AbortSignal,
): Promise<BackgroundProcess> {
  await mkdir(path.join(dataDirectory, EXPORT_DIRECTORY_NAME), { recursive: true });
  await copyFile(
    path.join(REPOSITORY_ROOT, RULES_FILE_NAME),
    path.join(dataDirectory, RULES_FILE_NAME),
  );
  await writeFile(
    path.join(dataDirectory, 'firebase.json'),
    JSON.stringify(createFirebaseConfiguration(isLan), null, 2),
  );

  return startBackgroundProcess(
    {
      command: 'firebase',
      args: [
        'emulators:start',
        '--only=auth,firestore,functions',
        `--project=${PROJECT_ID}`,
        `--import=${EXPORT_DIRECTORY_NAME}`,
        '--export-on-exit',
      ],
      workingDirectory: dataDirectory,
      // `npm_config_offline` skips the CLI's check for a newer firebase-functions.
      environment: {
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        npm_config_offline: 'true',
      },
      logPath: path.join(dataDirectory, 'emulators.log'),
      readyPattern: /All emulators ready/,
    },
    signal,
  );
}

import path from 'node:path';
import { REPOSITORY_ROOT } from '@sparegryde/tools/repository-root';
import { execa } from 'execa';
import { PORTS } from '../addresses';
import { startBackgroundProcess, type BackgroundProcess } from './background-process';

const DEV_PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function startExpo(
  logPath: string,
  isLan: boolean,
  signal: AbortSignal,
): Promise<BackgroundProcess> {
  return startBackgroundProcess(
    {
      command: 'expo',
      args: ['start', isLan ? '--lan' : '--localhost', `--port=${PORTS.expo}`],
      workingDirectory: DEV_PROJECT_DIRECTORY,
      environment: EXPO_ENVIRONMENT,
      logPath,
      readyPattern: /Waiting on/,
    },
    signal,
  );
}

/** Writes the browser preview of the dev entry to `outputDirectory` as static files. */
export async function exportPreview(outputDirectory: string, signal: AbortSignal): Promise<void> {
  await execa('expo', ['export', '--platform=web', `--output-dir=${outputDirectory}`], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
    cancelSignal: signal,
  });
}

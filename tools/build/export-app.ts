import { execFileSync } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { REPOSITORY_ROOT } from '../repository-root';
import { assertNoDevSources } from './assert-no-dev-sources';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;
const CLIENT_DIRECTORY = path.join(REPOSITORY_ROOT, 'client');

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

async function checkBundle(platform: string): Promise<void> {
  const directory = path.join(CLIENT_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = (await readdir(directory)).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const sourceMap = sourceMapSchema.parse(JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')));
  assertNoDevSources(platform, sourceMap.sources);

  const { size } = await stat(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, is ${size}`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, no file of dev/.`);
}

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])],
  {
    cwd: CLIENT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);
for (const platform of PLATFORMS) await checkBundle(platform);

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext, type BuildOptions } from 'esbuild';
import pick from 'lodash/pick.js';
import serverManifest from '../../server/package.json';
import { REPOSITORY_ROOT } from '../repository-root';

/** The Firebase CLI and runtime load these from the deployed package; all other code is inlined. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

/** Prepares `outputDirectory` as a functions source. Call `rebuild` or `watch` on the result. */
export async function createFunctionsBundler(
  entryPath: string,
  outputDirectory: string,
): Promise<BuildContext<BuildOptions & { metafile: true }>> {
  const manifest = {
    name: 'sparegryde-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(serverManifest.dependencies, EXTERNAL_PACKAGES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  return context({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node22',
    external: EXTERNAL_PACKAGES,
    sourcemap: true,
    metafile: true,
    logLevel: 'warning',
  });
}

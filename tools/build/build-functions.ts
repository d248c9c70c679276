import path from 'node:path';
import { REPOSITORY_ROOT } from '../repository-root';
import { assertNoDevSources } from './assert-no-dev-sources';
import { createFunctionsBundler } from './bundle-functions';

const outputDirectory = path.join(REPOSITORY_ROOT, 'server/dist');
const bundler = await createFunctionsBundler('server/index.ts', outputDirectory);
try {
  const { metafile } = await bundler.rebuild();
  assertNoDevSources('functions', Object.keys(metafile.inputs));
  console.log(`Built the functions in ${path.relative(REPOSITORY_ROOT, outputDirectory)}.`);
} finally {
  await bundler.dispose();
}

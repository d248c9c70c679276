import path from 'node:path';
import { REPOSITORY_ROOT } from '../repository-root';

/** Accepts paths that are absolute, relative to the repository, or rooted at it as Metro writes them. */
function isDevSource(sourcePath: string): boolean {
  const relativePath = sourcePath.replace(REPOSITORY_ROOT + path.sep, '');
  return /^(\.{0,2}\/)*(node_modules\/@sparegryde\/)?dev\//.test(relativePath);
}

export function assertNoDevSources(bundleName: string, sourcePaths: readonly string[]): void {
  const devSourcePaths = sourcePaths.filter(isDevSource);
  if (devSourcePaths.length > 0) {
    throw new Error(`bundle ${bundleName} contains files of dev/: ${devSourcePaths.join(', ')}`);
  }
}

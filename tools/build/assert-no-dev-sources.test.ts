import path from 'node:path';
import { expect, test } from 'vitest';
import { REPOSITORY_ROOT } from '../repository-root';
import { assertNoDevSources } from './assert-no-dev-sources';

test.each([
  'dev/server/index.ts',
  '/dev/client/fake-billing.ts',
  '../dev/test-users.ts',
  path.join(REPOSITORY_ROOT, 'dev/test-users.ts'),
])('assertNoDevSources throws for %s', (sourcePath) => {
  expect(() => assertNoDevSources('ios', [sourcePath])).toThrow(sourcePath);
});

test('assertNoDevSources accepts a dev directory inside a dependency', () => {
  expect(() => assertNoDevSources('ios', ['/node_modules/expo/src/dev/index.ts'])).not.toThrow();
});

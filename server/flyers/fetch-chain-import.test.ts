import { expect, test } from 'vitest';
import type { ChainImport } from './chain-import';
import { fetchChainImport } from './fetch-chain-import';
import type { FlyerSource } from './flyer-sources';
import { USER_AGENT, type DownloadOptions } from './sources/download';
import { MAX_FILE_BYTES } from './tables/table';
import { createFeedCsv, createRemaPage, createRemaProduct } from './testing/feed-builders';
import { startFeedServer } from './testing/feed-server';

const WEEK_ID = '2026-W47';
const OPTIONS: DownloadOptions = {
  requestTimeoutMs: 20_000,
  totalTimeoutMs: 40_000,
  maxRetryCount: 2,
  baseRetryDelayMs: 1,
};

function fetchNetto(
  url: string,
  format: FlyerSource['format'] = 'csv',
  options: Partial<DownloadOptions> = {},
): Promise<ChainImport> {
  return fetchChainImport('netto', { format, url }, WEEK_ID, { ...OPTIONS, ...options });
}

test('fetchChainImport identifies the app in the User-Agent header', async () => {
  const server = await startFeedServer((response) => response.end(createFeedCsv([{}])));
  await fetchNetto(server.url);
  expect(server.requests[0]?.headers['user-agent']).toBe(USER_AGENT);
});

test('fetchChainImport fails when the server does not answer within requestTimeoutMs', async () => {
  const server = await startFeedServer(() => undefined);
  const { attempt } = await fetchNetto(server.url, 'csv', { requestTimeoutMs: 50 });
  expect(attempt.failureMessage).toMatch(/timed out/);
});

test('fetchChainImport fails when the body does not end within totalTimeoutMs', async () => {
  const server = await startFeedServer((response) => response.write('chain,'));
  const { attempt } = await fetchNetto(server.url, 'csv', { totalTimeoutMs: 100 });
  expect(attempt.failureMessage).toMatch(/timed out/);
});

test('fetchChainImport fails when Retry-After exceeds totalTimeoutMs', async () => {
  const server = await startFeedServer((response) =>
    response.writeHead(429, { 'Retry-After': '3600' }).end(),
  );
  const { attempt } = await fetchNetto(server.url, 'csv', { totalTimeoutMs: 200 });
  expect(attempt.failureMessage).toMatch(/timed out/);
});

test.each([401, 403])('fetchChainImport stops after one request on HTTP %i', async (status) => {
  const server = await startFeedServer((response) => response.writeHead(status).end());
  const { attempt } = await fetchNetto(server.url);
  expect(attempt.failureMessage).toContain(`refused access with HTTP ${status}`);
  expect(server.requests).toHaveLength(1);
});

test.each([429, 500, 503])('fetchChainImport retries HTTP %i until it succeeds', async (status) => {
  const server = await startFeedServer((response, _url, requestNumber) =>
    requestNumber < 3 ? response.writeHead(status).end() : response.end(createFeedCsv([{}])),
  );
  const { items } = await fetchNetto(server.url);
  expect(items).toHaveLength(1);
});

test('fetchChainImport fails after maxRetryCount retries of HTTP 500', async () => {
  const server = await startFeedServer((response) => response.writeHead(500).end());
  const { attempt } = await fetchNetto(server.url);
  expect(attempt.failureMessage).toContain('answered HTTP 500');
  expect(server.requests).toHaveLength(3);
});

test('fetchChainImport leaves the query out of a failure message', async () => {
  const server = await startFeedServer((response) => response.writeHead(404).end());
  const { attempt } = await fetchNetto(`${server.url}/feed?key=secret`);
  expect(attempt.failureMessage).toBe(`${server.url}/feed answered HTTP 404.`);
});

test.each(['json', 'rema-1000', 'lidl'] as const)(
  'fetchChainImport fails when a %s source sends malformed JSON',
  async (format) => {
    const server = await startFeedServer((response) => response.end('{"data": ['));
    const { attempt } = await fetchNetto(server.url, format);
    expect(attempt.failureMessage).toMatch(/JSON is malformed/);
  },
);

test('fetchChainImport fails when a feed has an unknown structure', async () => {
  const server = await startFeedServer((response) => response.end('{"products": []}'));
  const { attempt } = await fetchNetto(server.url, 'rema-1000');
  expect(attempt.failureMessage).toMatch(/unknown structure/);
});

test('fetchChainImport fails when the feed is empty', async () => {
  const server = await startFeedServer((response) => response.end('[]'));
  const { attempt } = await fetchNetto(server.url, 'json');
  expect(attempt.failureMessage).toBe('The source has no usable offer for 2026-W47.');
});

test('fetchChainImport fails when every offer has expired before the week', async () => {
  const staleCsv = createFeedCsv([{ valid_from: '2026-11-07', valid_to: '2026-11-13' }]);
  const server = await startFeedServer((response) => response.end(staleCsv));
  const { attempt } = await fetchNetto(server.url);
  expect(attempt).toMatchObject({ failureMessage: expect.any(String), otherWeekRowCount: 1 });
});

test('fetchChainImport fails when the response exceeds MAX_FILE_BYTES', async () => {
  const server = await startFeedServer((response) =>
    response.end(Buffer.alloc(MAX_FILE_BYTES + 1)),
  );
  const { attempt } = await fetchNetto(server.url);
  expect(attempt.failureMessage).toContain(String(MAX_FILE_BYTES));
});

test('fetchChainImport fails when the chain has no source', async () => {
  const { attempt } = await fetchChainImport('meny', undefined, WEEK_ID);
  expect(attempt.failureMessage).toMatch(/No source is configured/);
});

test("fetchChainImport takes only the chain's own rows from a shared file", async () => {
  const sharedCsv = createFeedCsv([{ chain: 'bilka' }, { chain: 'netto' }]);
  const server = await startFeedServer((response) => response.end(sharedCsv));
  const { items } = await fetchNetto(server.url);
  expect(items.map(({ row }) => row.storeId)).toEqual(['netto']);
});

test("fetchChainImport follows REMA 1000's feed to its second page", async () => {
  const server = await startFeedServer((response, url) =>
    response.end(createRemaPage([createRemaProduct({ id: url.searchParams.get('page') })], 2)),
  );
  const source = { format: 'rema-1000', url: server.url } as const;
  const { items } = await fetchChainImport('rema-1000', source, WEEK_ID, OPTIONS);
  expect(items.map(({ row }) => row.sourceId)).toEqual(['1', '2']);
});

test('fetchChainImport keeps no rows of the first page when the second fails', async () => {
  const server = await startFeedServer((response, _url, requestNumber) =>
    requestNumber === 1
      ? response.end(createRemaPage([createRemaProduct()], 2))
      : response.writeHead(404).end(),
  );
  const source = { format: 'rema-1000', url: server.url } as const;
  const { items } = await fetchChainImport('rema-1000', source, WEEK_ID, OPTIONS);
  expect(items).toEqual([]);
});

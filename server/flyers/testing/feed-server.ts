import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** `requestNumber` starts at 1. A handler that sends nothing leaves the request hanging. */
type RequestHandler = (response: ServerResponse, url: URL, requestNumber: number) => void;

export interface FeedServer {
  url: string;
  requests: IncomingMessage[];
}

/** Starts a server on loopback, which stops when the current test ends. */
export async function startFeedServer(handleRequest: RequestHandler): Promise<FeedServer> {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response, new URL(request.url ?? '/', 'http://127.0.0.1'), requests.length);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

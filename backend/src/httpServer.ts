import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError } from './errors.ts';

const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than the 60 s for which proxies reuse a connection. Closing it first makes them answer 502. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Listens on `address`. Port 0 selects a free port. */
export async function startServer(
  address: { port: number; host?: string },
  listener?: RequestListener,
): Promise<{ server: Server; port: number }> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener).listen(address);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on port ${address.port} (${error.code}): free it, or set PORT.`);
  });
  return { server, port: (server.address() as AddressInfo).port };
}

/** Refuses new connections and resolves when the running requests have been answered. */
export async function drainServer(server: Server): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  await once(server.close(), 'close');
  clearInterval(idleCheck);
}

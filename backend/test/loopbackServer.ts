import type { RequestListener, Server } from 'node:http';
import { drainServer, startServer } from '../src/httpServer.ts';

interface LoopbackServer {
  server: Server;
  url: string;
  /** Also ends the requests that are still running. */
  close: () => Promise<void>;
}

/** Listens on a free loopback port. */
export async function startLoopbackServer(listener?: RequestListener): Promise<LoopbackServer> {
  const { server, port } = await startServer({ port: 0, host: '127.0.0.1' }, listener);
  return {
    server,
    url: `http://127.0.0.1:${port}`,
    close() {
      server.closeAllConnections();
      return drainServer(server);
    },
  };
}

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpServer {
  url: string;
  close(): void;
}

/** Serves `handler` on 127.0.0.1. Port 0 selects a free port. */
export async function listenOnLoopback(handler: RequestListener, port = 0): Promise<HttpServer> {
  const server = createServer(handler).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

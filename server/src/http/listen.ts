import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the 60 s after which common load balancers drop an idle connection, so that they close it first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface HttpListener {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have been answered. */
  close(): Promise<void>;
}

export async function startListener(app: RequestListener, port: number, host: string): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // `server.close` leaves open a keep-alive connection that becomes idle after the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}

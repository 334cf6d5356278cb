import { once } from 'node:events';

import type { Express } from 'express';

import type { AppDependencies } from './app';
import { startListener } from './http/listen';
import { runMaintenanceJobs } from './maintenance';
import { initializeServerState } from './serverState/service';

const MAINTENANCE_INTERVAL_MS = 60_000;

interface ListenOptions {
  port: number;
  host: string;
}

/** Serves `app` until SIGTERM or SIGINT, then answers the requests in progress and closes the database. */
export async function runServer(
  app: Express,
  { database, logger, emailHashKey }: AppDependencies,
  { port, host }: ListenOptions,
): Promise<void> {
  await initializeServerState(database, emailHashKey);
  await runMaintenanceJobs(database, logger);
  const listener = await startListener(app, port, host);
  const maintenanceTimer = setInterval(() => runMaintenanceJobs(database, logger), MAINTENANCE_INTERVAL_MS);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  // Shown at every LOG_LEVEL, because with PORT=0 nothing else names the port.
  logger.child({}, { level: 'info' }).info(`Server listening on port ${listener.port}`);

  await shutdownSignal;
  logger.info('Shutting down');
  clearInterval(maintenanceTimer);
  await listener.close();
  await database.$client.end();
}

import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards graphile-worker's errors and warnings. Its line for each completed job is debug output. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}

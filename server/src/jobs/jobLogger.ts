import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from '../logger.js';

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(scope => (level: string, message) => {
    if (level === 'error') logger.error(scope, message);
    else if (level === 'warning') logger.warn(scope, message);
    else logger.debug(scope, message);
  });
}

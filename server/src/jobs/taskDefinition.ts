import type { Services } from '../services.js';

export interface TaskDefinition {
  name: string;
  /** A cron expression in UTC, for a task that also runs on a schedule. */
  schedule?: string;
  /** For a task that computes for seconds; a worker runs one such job at a time. */
  isLongRunning?: boolean;
  /** `payload` is stored JSON: validate it before use. */
  run(services: Services, payload: unknown): Promise<void>;
}

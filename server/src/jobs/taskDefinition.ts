import type { Services } from '../services.js';

export interface TaskDefinition {
  name: string;
  /** A cron expression in UTC, for a task that also runs on a schedule. */
  schedule?: string;
  /** `payload` is stored JSON: validate it before use. */
  run(services: Services, payload: unknown): Promise<void>;
}

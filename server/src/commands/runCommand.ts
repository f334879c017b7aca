import { resolve } from 'node:path';
import { isConnectionError } from '../database/connectionErrors.js';

/** npm runs a script in the package directory and records where the command was typed in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Runs an entry point; a failure prints its message and exits with status 1. */
export async function runCommand(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    if (isConnectionError(error)) console.error('No PostgreSQL server answers at DATABASE_URL.');
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

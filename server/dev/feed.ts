import { setTimeout } from 'node:timers/promises';
import { ingestMatch } from '../src/feed/ingestMatch.js';
import type { FeedMatch } from '../src/feed/schemas.js';
import type { Services } from '../src/services.js';

/** A source of live updates for the dev server. */
export interface Feed {
  description: string;
  /** Sends every update that is due at `now` and has not been sent. */
  advanceTo(now: Date): Promise<void>;
}

const TICK_INTERVAL_MS = 1000;

/** Ingests the updates with `from` < updatedAt <= `to`, oldest first. */
export async function ingestUpdates(
  services: Services,
  updates: FeedMatch[],
  from: Date,
  to: Date,
): Promise<void> {
  const dueUpdates = updates
    .filter(({ updatedAt }) => from < new Date(updatedAt) && new Date(updatedAt) <= to)
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
  for (const update of dueUpdates) await ingestMatch(services, update);
}

/** Advances `feed` until `signal` aborts. A failed tick is repeated, since ingest ignores repeated updates. */
export async function runFeed(feed: Feed, { clock, logger }: Services, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await feed.advanceTo(clock.now()).catch((err: unknown) => {
      if (!signal.aborted) logger.error({ err }, 'Feed tick failed');
    });
    await setTimeout(TICK_INTERVAL_MS);
  }
}

import { runInTransaction } from '../database/database.js';
import { ApiError, GuruBusyError, QuotaExceededError, RateLimitedError } from '../http/errors.js';
import { lockMatches } from '../feed/storeMatches.js';
import type { Services } from '../services.js';
import { lockUserTier, TIER_LIMITS, type Tier } from '../usage/tiers.js';
import { createPrediction } from './createPrediction.js';
import { getCurrentState } from './currentState.js';
import { insertLivePrediction } from './liveQueries.js';
import { loadMatchOutlook, type MatchOutlook } from './matchOutlook.js';
import type { Regeneration } from './schemas.js';

const COOLDOWN_MS = 120_000;

export function getRegeneration(
  { match, livePredictions }: MatchOutlook,
  tier: Tier,
  now: Date,
): Regeneration {
  const regenerations = livePredictions.filter(({ prediction }) => prediction.cause === 'regeneration');
  const limit = TIER_LIMITS[tier].regenerations;
  const usage = { limit, usedCount: regenerations.length, availableAt: null, retryAfterSeconds: null };
  if (match.group !== 'live') return { ...usage, state: 'notLive' };
  if (limit === 0) return { ...usage, state: 'locked' };
  if (regenerations.length >= limit) return { ...usage, state: 'limitReached' };

  const [latest] = regenerations;
  const waitMs = latest ? Date.parse(latest.prediction.createdAt) + COOLDOWN_MS - now.getTime() : 0;
  if (waitMs <= 0) return { ...usage, state: 'available' };
  return {
    ...usage,
    state: 'cooldown',
    availableAt: new Date(now.getTime() + waitMs).toISOString(),
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  };
}

function assertAvailable({ state, limit, retryAfterSeconds }: Regeneration): void {
  switch (state) {
    case 'notLive':
      throw new ApiError(
        409,
        'match_not_live',
        'A prediction can be regenerated only while the match is live.',
      );
    case 'locked':
      throw new QuotaExceededError(
        'regenerations',
        'Regenerating a prediction needs the Striker or Guru plan.',
      );
    case 'limitReached':
      throw new QuotaExceededError(
        'regenerations',
        `You have used all ${limit} regenerations for this match.`,
      );
    case 'cooldown':
      throw new RateLimitedError(
        'You can regenerate once every 2 minutes.',
        retryAfterSeconds ?? 0,
        'regeneration_cooldown',
      );
    case 'available':
  }
}

/** The stored prediction is the charge, so a failure uses no quota. */
export async function regeneratePrediction(
  { database, clock }: Services,
  matchId: string,
  userId: string,
): Promise<void> {
  await runInTransaction(database, async transaction => {
    // Without the match lock, a goal could be stored between the read and the insert, and then be hidden by it.
    await lockMatches(transaction, [matchId]);
    const tier = await lockUserTier(transaction, userId);
    const now = clock.now();
    const outlook = await loadMatchOutlook(transaction, matchId, userId, now);
    assertAvailable(getRegeneration(outlook, tier, now));
    const { match, storedMatch, timeline, preMatch } = outlook;
    if (!preMatch) throw new GuruBusyError(new Error(`No pre-match prediction yet for matchId=${matchId}`));
    const state = getCurrentState(storedMatch, timeline);
    const content = createPrediction(preMatch.forecast, state, { home: match.home, away: match.away });
    await insertLivePrediction(transaction, { matchId, userId, cause: 'regeneration', state, content }, now);
  });
}

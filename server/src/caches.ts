import { ActiveAlertCache } from './alerts/activeAlertCache.js';
import { MatchListCache } from './matches/matchListCache.js';
import { CooldownCache } from './triggers/cooldowns.js';

/** One process's copies of what PostgreSQL holds. Each starts empty and fills itself. */
export interface Caches {
  activeAlertCache: ActiveAlertCache;
  cooldownCache: CooldownCache;
  matchListCache: MatchListCache;
}

export function createCaches(): Caches {
  return {
    activeAlertCache: new ActiveAlertCache(),
    cooldownCache: new CooldownCache(),
    matchListCache: new MatchListCache(),
  };
}

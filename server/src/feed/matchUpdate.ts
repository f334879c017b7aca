import type { Market } from '../matches/market.js';
import type { Score } from '../matches/schemas.js';
import type { StoredMatch } from '../matches/storedMatch.js';
import type { Timeline } from '../timeline/timeline.js';
import type { FeedMatch } from './schemas.js';

/** One row of a results file. `score` is null for a fixture that has not been played. */
export interface ResultRecord extends Pick<
  FeedMatch,
  'id' | 'league' | 'season' | 'home' | 'away' | 'kickoff'
> {
  score: Score | null;
  halfTimeScore: Score | null;
  market: Market | null;
  totals: StoredMatch['totals'];
}

export type MatchUpdate =
  { source: 'feed'; record: FeedMatch } | { source: 'resultsFile'; record: ResultRecord };

export interface MatchState {
  match: StoredMatch;
  timeline: Timeline | undefined;
}

export interface MatchChange {
  update: MatchUpdate;
  previous: MatchState | undefined;
  current: MatchState;
}

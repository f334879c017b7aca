import { isDeepStrictEqual } from 'node:util';
import { hasStarted, type StoredMatch } from '../matches/storedMatch.js';
import type { MatchState, ResultRecord } from './matchUpdate.js';

function getResultFields({ score, halfTimeScore, totals }: ResultRecord) {
  return {
    status: score ? ('finished' as const) : ('scheduled' as const),
    homeScore: score?.home ?? 0,
    awayScore: score?.away ?? 0,
    halfTimeScore,
    totals,
  };
}

function createMatch(record: ResultRecord, now: Date): StoredMatch {
  return {
    id: record.id,
    source: 'resultsFile',
    leagueId: record.league.id,
    season: record.season,
    round: null,
    homeId: record.home.id,
    awayId: record.away.id,
    kickoff: new Date(record.kickoff),
    minute: null,
    addedMinute: null,
    hasReachedHalfTime: false,
    market: record.market,
    events: null,
    updatedAt: now,
    receivedAt: now,
    ...getResultFields(record),
  };
}

/** The feed is the better source: a results file only supplies what the feed has not. */
function completeFeedMatch(record: ResultRecord, stored: StoredMatch): StoredMatch {
  const match = { ...stored, market: stored.market ?? record.market };
  if (record.score && !hasStarted(stored.status)) return { ...match, ...getResultFields(record) };
  if (stored.status !== 'finished') return match;
  return {
    ...match,
    halfTimeScore: stored.halfTimeScore ?? record.halfTimeScore,
    totals: stored.minute === null && record.score ? record.totals : stored.totals,
  };
}

function updateMatch(record: ResultRecord, stored: StoredMatch): StoredMatch {
  if (stored.source === 'feed') return completeFeedMatch(record, stored);
  if (stored.status === 'finished' && !record.score) return stored;
  return {
    ...stored,
    ...getResultFields(record),
    season: record.season,
    kickoff: new Date(record.kickoff),
    market: record.market ?? stored.market,
  };
}

/** Applies a results-file row to a match. Returns undefined when the row changes nothing. */
export function mergeResultRecord(
  record: ResultRecord,
  previous: MatchState | undefined,
  now: Date,
): MatchState | undefined {
  if (!previous) return { match: createMatch(record, now), timeline: undefined };
  const match = updateMatch(record, previous.match);
  // JSON drops undefined stats, as the stored row does.
  const isUnchanged = isDeepStrictEqual(
    { ...match, totals: JSON.parse(JSON.stringify(match.totals)) as unknown },
    previous.match,
  );
  return isUnchanged ? undefined : { match, timeline: previous.timeline };
}

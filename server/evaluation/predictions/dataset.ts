import { resolveArgumentPath } from '../../src/commands/runCommand.js';
import type { ResultRecord } from '../../src/feed/matchUpdate.js';
import { mergeFeedMatch } from '../../src/feed/mergeFeedMatch.js';
import { readUpdates } from '../../src/feed/readUpdates.js';
import type { FeedMatch } from '../../src/feed/schemas.js';
import type { Market } from '../../src/matches/market.js';
import type { Forecast } from '../../src/predictions/model/forecast.js';
import {
  findRegulationFigures,
  toMatchResult,
  type MatchResult,
} from '../../src/predictions/model/matchResult.js';
import { PRE_MATCH_PARAMETERS } from '../../src/predictions/model/parameters.js';
import { DAY_MS, type Fixture } from '../../src/predictions/model/ratings.js';
import { walkForward } from '../../src/predictions/model/walkForward.js';
import type { Timeline } from '../../src/timeline/timeline.js';

export interface DatasetMatch extends Fixture {
  id: string;
  leagueId: string;
  homeName: string;
  awayName: string;
  market: Market | null;
  /** Null for an unplayed fixture. */
  result: MatchResult | null;
  timeline: Timeline | null;
}

const SAME_FIXTURE_MS = 1.5 * DAY_MS;

function getIdentity({ id, league, home, away, kickoff }: ResultRecord | FeedMatch) {
  const fixture = { homeId: home.id, awayId: away.id, kickoffMs: Date.parse(kickoff) };
  return { ...fixture, id, leagueId: league.id, homeName: home.name, awayName: away.name };
}

function convertResultRecord(record: ResultRecord): DatasetMatch {
  const identity = getIdentity(record);
  const { score: goals, totals, market } = record;
  return {
    ...identity,
    market,
    result: goals && toMatchResult({ ...identity, goals, totals, market }),
    timeline: null,
  };
}

function convertFeedMatch(record: FeedMatch): DatasetMatch[] {
  const merged = mergeFeedMatch(record, undefined, new Date(record.updatedAt));
  if (!merged) return [];
  const identity = getIdentity(record);
  const { status, homeScore, awayScore, totals, market } = merged.match;
  const timeline = merged.timeline ?? null;
  const figures = (timeline && findRegulationFigures(timeline)) ?? {
    goals: { home: homeScore, away: awayScore },
    totals,
  };
  const result = status === 'finished' ? toMatchResult({ ...identity, market, ...figures }) : null;
  return [{ ...identity, market, result, timeline }];
}

async function readMatches(path: string): Promise<DatasetMatch[]> {
  const matches: DatasetMatch[] = [];
  for await (const row of readUpdates(path)) {
    if ('skipReason' in row) console.warn(`${path}: line ${row.lineNumber} skipped: ${row.skipReason}`);
    else if (row.record.source === 'feed') matches.push(...convertFeedMatch(row.record.record));
    else matches.push(convertResultRecord(row.record.record));
  }
  return matches;
}

/** Of two records of one fixture, keeps the timeline's identity and the results file's result. */
function mergeRecords(first: DatasetMatch, second: DatasetMatch): DatasetMatch {
  const [primary, secondary] = second.timeline || !first.result ? [second, first] : [first, second];
  const result = secondary.result ?? primary.result;
  return { ...primary, result: result && { ...result, kickoffMs: primary.kickoffMs } };
}

function mergeDuplicates(matches: DatasetMatch[]): DatasetMatch[] {
  const matchesByPairing = groupBy(matches, match => `${match.leagueId} ${match.homeId} ${match.awayId}`);
  return [...matchesByPairing.values()].flatMap(meetings => {
    const merged: DatasetMatch[] = [];
    for (const match of meetings.toSorted((a, b) => a.kickoffMs - b.kickoffMs)) {
      const previous = merged.at(-1);
      const isDuplicate = previous && match.kickoffMs - previous.kickoffMs < SAME_FIXTURE_MS;
      if (isDuplicate) merged[merged.length - 1] = mergeRecords(previous, match);
      else merged.push(match);
    }
    return merged;
  });
}

export function groupBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

/** Reads results (`.csv`) and timeline (`.ndjson`, `.ndjson.gz`) files, in kickoff order. */
export async function readDataset(paths: string[]): Promise<DatasetMatch[]> {
  if (paths.length === 0) throw new Error('Expected at least one FILE argument');
  const matchesByFile: DatasetMatch[][] = [];
  for (const path of paths) {
    try {
      matchesByFile.push(await readMatches(resolveArgumentPath(path)));
    } catch (cause) {
      throw new Error(`${path}: ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
    }
  }
  return mergeDuplicates(matchesByFile.flat()).sort((a, b) => a.kickoffMs - b.kickoffMs);
}

/** Forecasts the matches that `isTarget` accepts, each league on its own, as the server does. */
export function forecastDataset(
  matches: DatasetMatch[],
  isTarget: (match: DatasetMatch) => boolean,
  parameters = PRE_MATCH_PARAMETERS,
): { fixture: DatasetMatch; forecast: Forecast }[] {
  return [...groupBy(matches, match => match.leagueId).values()].flatMap(leagueMatches => {
    const results = leagueMatches.map(match => match.result).filter(result => result !== null);
    return walkForward(results, leagueMatches.filter(isTarget), parameters).forecasts;
  });
}

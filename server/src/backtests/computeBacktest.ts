import { compileRule } from '../alerts/evaluator.js';
import type { AlertRule } from '../alerts/schemas.js';
import type { Queryable } from '../database/database.js';
import { listTeams } from '../leagues/queries.js';
import { getDayRange } from '../matches/days.js';
import { listMatchesById } from '../matches/queries.js';
import { findStat, getMatchTime } from '../timeline/timeline.js';
import { getTriggerOutcomes, OUTCOME_NAMES, OUTCOME_STATS } from '../triggers/outcomes.js';
import { Baseline, createPerOutcome, toScannedMatch, type ScannedMatch } from './baseline.js';
import { rankBlockers } from './blockers.js';
import { findTriggerIndexes, hasRuleData } from './findTriggers.js';
import {
  countPendingMatches,
  findDataRange,
  findLeagues,
  listFinishedMatchIds,
  streamMatches,
} from './matchQueries.js';
import { estimateLift, toOutcomeReport, TriggerLog } from './outcomeStatistics.js';
import type { Backtest, BacktestExample, BacktestResult } from './schemas.js';
import { buildTips } from './tips.js';
import { rankGroups, TriggerTally } from './triggerTally.js';

/** Tips and blockers use the latest matches only, which bounds a run's memory. */
const TIP_MATCH_COUNT = 4000;
const BLOCKER_MATCH_COUNT = 500;
const TOP_LEAGUE_COUNT = 50;
const TOP_TEAM_COUNT = 10;
const EXAMPLE_COUNT = 8;
const PENDING_TIP =
  'Guru is still computing win probability for these newly added matches. Try again in a few minutes.';

export type BacktestRequest = Pick<Backtest, 'draft' | 'from' | 'to' | 'timeZone' | 'leagueIds'>;
type ReportProgress = (processedCount: number, matchCount: number) => Promise<void>;

interface ExampleTrigger {
  match: ScannedMatch;
  index: number;
}

export function createEmptyResult(): BacktestResult {
  const { byMinute, byPeriod, byScoreState } = new TriggerTally();
  return {
    matchesScanned: 0,
    matchesSkipped: 0,
    matchesPending: 0,
    triggers: 0,
    rate: 0,
    triggeredMatchCount: 0,
    triggeredMatchShare: 0,
    byLeague: [],
    byTeam: [],
    byMinute,
    byScoreState,
    byPeriod,
    blockers: [],
    outcomes: createPerOutcome(() => null),
    examples: [],
    refinements: [],
    tips: [],
    dataRange: null,
  };
}

async function scanMatches(
  database: Queryable,
  rule: AlertRule,
  matchIds: string[],
  reportProgress: ReportProgress,
) {
  const compiledRule = compileRule(rule);
  const tally = new TriggerTally();
  const baselines = createPerOutcome(outcome => new Baseline(outcome));
  const triggerLog = new TriggerLog();
  const latestMatches: ScannedMatch[] = [];
  const latestTriggers: ExampleTrigger[] = [];

  // Newest first, so that the matches to keep come first and every other one is short-lived garbage.
  const batches = streamMatches(database, matchIds.toReversed(), rule, OUTCOME_STATS);
  for await (const { matches, processedCount } of batches) {
    for (const match of matches.filter(match => hasRuleData(rule, match)).map(toScannedMatch)) {
      const triggerIndexes = findTriggerIndexes(compiledRule, match);
      tally.addMatch(compiledRule, match, triggerIndexes);
      triggerLog.addMatch(match, triggerIndexes);
      for (const outcome of OUTCOME_NAMES) baselines[outcome].addMatch(match);
      if (latestMatches.length < TIP_MATCH_COUNT) latestMatches.push(match);
      if (latestTriggers.length < EXAMPLE_COUNT && triggerIndexes[0] !== undefined) {
        latestTriggers.push({ match, index: triggerIndexes[0] });
      }
    }
    await reportProgress(processedCount, matchIds.length);
  }
  const outcomes = createPerOutcome(outcome =>
    toOutcomeReport(estimateLift(triggerLog, outcome, baselines[outcome])),
  );
  return { tally, outcomes, latestMatches: latestMatches.reverse(), latestTriggers };
}

async function loadExamples(
  database: Queryable,
  triggers: ExampleTrigger[],
  now: Date,
): Promise<BacktestExample[]> {
  const listedMatches = await listMatchesById(
    database,
    triggers.map(({ match }) => match.id),
    now,
  );
  return triggers.flatMap(({ match: { id, timeline }, index }) => {
    const listedMatch = listedMatches.find(candidate => candidate.id === id);
    if (!listedMatch) return [];
    return {
      matchId: id,
      kickoff: listedMatch.kickoff,
      homeTeam: listedMatch.homeTeam,
      awayTeam: listedMatch.awayTeam,
      ...getMatchTime(timeline, index),
      homeScore: findStat(timeline, 'goals', 'home', index),
      awayScore: findStat(timeline, 'goals', 'away', index),
      outcomes: getTriggerOutcomes(timeline, index, false),
    };
  });
}

async function explainEmptyScan(
  database: Queryable,
  { leagueIds, timeZone }: BacktestRequest,
  matchesSkipped: number,
): Promise<BacktestResult> {
  const dataRange = await findDataRange(database, leagueIds, timeZone);
  const cause =
    matchesSkipped > 0
      ? 'No match in this range has the minute-by-minute stats that this alert needs.'
      : 'No match finished in this range.';
  const advice = dataRange
    ? `There is data from ${dataRange.from} to ${dataRange.to}.`
    : 'These leagues have no data yet.';
  return { ...createEmptyResult(), matchesSkipped, dataRange, tips: [`${cause} ${advice}`] };
}

/** A rejection of `reportProgress` stops the run. */
export async function computeBacktest(
  database: Queryable,
  request: BacktestRequest,
  now: Date,
  reportProgress: ReportProgress,
): Promise<BacktestResult> {
  const { draft, from, to, timeZone, leagueIds } = request;
  const rule = { ...draft, leagueIds };
  const matchIds = await listFinishedMatchIds(database, getDayRange(from, to, timeZone), leagueIds);
  const matchesPending = await countPendingMatches(database, matchIds, rule);
  const { tally, outcomes, latestMatches, latestTriggers } = await scanMatches(
    database,
    rule,
    matchIds,
    reportProgress,
  );
  const matchesSkipped = matchIds.length - tally.matchCount;
  if (tally.matchCount === 0 && matchesPending > 0) {
    return { ...createEmptyResult(), matchesSkipped, matchesPending, tips: [PENDING_TIP] };
  }
  if (tally.matchCount === 0) return explainEmptyScan(database, request, matchesSkipped);

  const topTeams = rankGroups(tally.byTeamId, TOP_TEAM_COUNT);
  const teams = await listTeams(
    database,
    topTeams.map(group => group.id),
  );
  const leagues = await findLeagues(database, [...tally.byLeagueId.keys()]);
  const triggeredMatchShare = tally.triggeredMatchCount / tally.matchCount;
  return {
    matchesScanned: tally.matchCount,
    matchesSkipped,
    matchesPending,
    triggers: tally.triggerCount,
    rate: tally.triggerCount / tally.matchCount,
    triggeredMatchCount: tally.triggeredMatchCount,
    triggeredMatchShare,
    byLeague: rankGroups(tally.byLeagueId, TOP_LEAGUE_COUNT).flatMap(({ id, ...counts }) => {
      const league = leagues.get(id);
      return league ? { league, ...counts } : [];
    }),
    byTeam: topTeams.flatMap(({ id, ...counts }) => {
      const team = teams.find(candidate => candidate.id === id);
      return team ? { team, ...counts } : [];
    }),
    byMinute: tally.byMinute,
    byScoreState: tally.byScoreState,
    byPeriod: tally.byPeriod,
    blockers: rankBlockers(rule, latestMatches.slice(-BLOCKER_MATCH_COUNT)),
    outcomes,
    examples: await loadExamples(database, latestTriggers, now),
    ...(await buildTips({ draft, rule, matches: latestMatches, triggeredMatchShare, leagues })),
    dataRange: null,
  };
}

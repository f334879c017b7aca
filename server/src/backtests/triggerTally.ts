import { findMatchedTeam } from '../alerts/conditionResults.js';
import type { CompiledRule } from '../alerts/evaluator.js';
import { SnapshotReader } from '../alerts/snapshotReader.js';
import { FULL_TIME_MINUTE, LAST_MINUTE } from '../timeline/matchClock.js';
import type { HistoricalMatch } from './matchQueries.js';

const PERIOD_MINUTES = 15;
const EXTRA_TIME_PERIOD_INDEX = FULL_TIME_MINUTE / PERIOD_MINUTES;

interface GroupCounts {
  matchCount: number;
  triggerCount: number;
}

function countMatch(groups: Map<string, GroupCounts>, id: string): GroupCounts {
  const counts = groups.get(id) ?? { matchCount: 0, triggerCount: 0 };
  groups.set(id, counts);
  counts.matchCount++;
  return counts;
}

function incrementCount(counts: number[], index: number): void {
  counts[index] = (counts[index] ?? 0) + 1;
}

function getPeriodIndex(minute: number): number {
  return Math.min(Math.floor(Math.max(minute - 1, 0) / PERIOD_MINUTES), EXTRA_TIME_PERIOD_INDEX);
}

/** Where and when a rule triggers. */
export class TriggerTally {
  matchCount = 0;
  triggerCount = 0;
  triggeredMatchCount = 0;
  readonly byLeagueId = new Map<string, GroupCounts>();
  readonly byTeamId = new Map<string, GroupCounts>();
  readonly byMinute = new Array<number>(LAST_MINUTE + 1).fill(0);
  readonly byPeriod = new Array<number>(EXTRA_TIME_PERIOD_INDEX + 1).fill(0);
  readonly byScoreState = { level: 0, homeLead: 0, awayLead: 0 };

  /** A trigger counts for the team that matched; when the rule names none, for both teams. */
  addMatch(rule: CompiledRule, match: HistoricalMatch, triggerIndexes: number[]): void {
    this.matchCount++;
    this.triggerCount += triggerIndexes.length;
    if (triggerIndexes.length > 0) this.triggeredMatchCount++;
    countMatch(this.byLeagueId, match.leagueId).triggerCount += triggerIndexes.length;
    const homeCounts = countMatch(this.byTeamId, match.homeId);
    const awayCounts = countMatch(this.byTeamId, match.awayId);

    for (const index of triggerIndexes) {
      const reader = new SnapshotReader(match, index);
      const matchedTeam = findMatchedTeam(rule, reader);
      if (matchedTeam !== 'away') homeCounts.triggerCount++;
      if (matchedTeam !== 'home') awayCounts.triggerCount++;
      incrementCount(this.byMinute, reader.minute);
      incrementCount(this.byPeriod, getPeriodIndex(reader.minute));
      if (reader.homeLead === 0) this.byScoreState.level++;
      if (reader.homeLead > 0) this.byScoreState.homeLead++;
      if (reader.homeLead < 0) this.byScoreState.awayLead++;
    }
  }
}

/** The groups that triggered, those with the most triggers first. */
export function rankGroups(groups: Map<string, GroupCounts>, limit: number) {
  return [...groups]
    .map(([id, counts]) => ({ id, ...counts, rate: counts.triggerCount / counts.matchCount }))
    .filter(group => group.triggerCount > 0)
    .sort((first, second) => second.triggerCount - first.triggerCount || second.rate - first.rate)
    .slice(0, limit);
}

import { z } from 'zod';
import { teamSideSchema } from '../matches/schemas.js';
import type { TeamSide } from '../timeline/timeline.js';
import { isConditionMet, type CompiledCondition, type CompiledRule } from './evaluator.js';
import { findTeam } from './measures.js';
import type { SnapshotReader } from './snapshotReader.js';

export const conditionResultSchema = z
  .object({
    status: z.enum(['met', 'notMet', 'noData']),
    value: z.number().nullable(),
    side: teamSideSchema.nullable().describe('The team that was measured; null for a total or no such team.'),
  })
  .meta({ id: 'ConditionResult' });
export type ConditionResult = z.output<typeof conditionResultSchema>;

/** The team that meets more of `conditions`; home when both meet as many. */
function chooseEitherTeam(conditions: CompiledCondition[], reader: SnapshotReader): TeamSide {
  let awayAdvantage = 0;
  for (const condition of conditions) {
    if (condition.home === condition.away) continue;
    if (isConditionMet(condition, reader, 'away')) awayAdvantage++;
    if (isConditionMet(condition, reader, 'home')) awayAdvantage--;
  }
  return awayAdvantage > 0 ? 'away' : 'home';
}

/** Calls `transform` with each condition and the team that its `either` stands for: with logic `all`, one team. */
export function mapConditions<Result>(
  { conditions, logic }: CompiledRule,
  reader: SnapshotReader,
  transform: (condition: CompiledCondition, reader: SnapshotReader, eitherTeam: TeamSide) => Result,
): Result[] {
  const sharedTeam = logic === 'all' ? chooseEitherTeam(conditions, reader) : undefined;
  return conditions.map(condition =>
    transform(condition, reader, sharedTeam ?? chooseEitherTeam([condition], reader)),
  );
}

function getConditionResult(
  condition: CompiledCondition,
  reader: SnapshotReader,
  team: TeamSide,
): ConditionResult {
  const measure = condition[team];
  const value = reader.readMeasure(measure);
  const side = measure.side === 'total' ? null : findTeam(reader.match, measure.side, reader.index);
  if (Number.isNaN(value)) return { status: 'noData', value: null, side };
  return {
    status: isConditionMet(condition, reader, team) ? 'met' : 'notMet',
    value: Number.isFinite(value) ? Math.round(value * 10) / 10 : null,
    side,
  };
}

/** Each condition's value and status at the reader's snapshot. */
export function getConditionResults(rule: CompiledRule, reader: SnapshotReader): ConditionResult[] {
  return mapConditions(rule, reader, getConditionResult);
}

/** The team that met an `either` condition, else the first team that met any condition. */
export function findMatchedTeam(rule: CompiledRule, reader: SnapshotReader): TeamSide | null {
  const metTeams = getConditionResults(rule, reader).map(({ status, side }) =>
    status === 'met' ? side : null,
  );
  const eitherIndex = rule.conditions.findIndex(({ home, away }, index) => home !== away && metTeams[index]);
  return metTeams[eitherIndex] ?? metTeams.find(team => team !== null) ?? null;
}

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
export function chooseEitherTeam(conditions: CompiledCondition[], reader: SnapshotReader): TeamSide {
  const countMet = (team: TeamSide) =>
    conditions.filter(condition => isConditionMet(condition, reader, team)).length;
  return countMet('away') > countMet('home') ? 'away' : 'home';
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
export function getConditionResults(
  { conditions, logic }: CompiledRule,
  reader: SnapshotReader,
): ConditionResult[] {
  const sharedTeam = logic === 'all' ? chooseEitherTeam(conditions, reader) : undefined;
  return conditions.map(condition =>
    getConditionResult(condition, reader, sharedTeam ?? chooseEitherTeam([condition], reader)),
  );
}

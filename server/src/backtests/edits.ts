import { METRICS } from '../alerts/metrics.js';
import {
  ONCE_PER_MATCH_COOLDOWN_MIN,
  ruleInputSchema,
  SCORE_STATES,
  type AlertRule,
  type Condition,
} from '../alerts/schemas.js';
import {
  describeCondition,
  describeMinuteRange,
  getConditionLabel,
  getScoreStateLabel,
} from '../alerts/summary.js';
import { FULL_TIME_MINUTE } from '../timeline/matchClock.js';

/** One change to a rule, with the words that the tip shows. */
export interface Edit {
  /** What the edit changes; two tips never share one. */
  target: string;
  title: string;
  description: string;
  changes: Partial<AlertRule>;
}

export function applyEdit<Rule extends AlertRule>(rule: Rule, { changes }: Edit): Rule {
  return { ...rule, ...changes };
}

/** Keeps the edits that give a valid rule which differs from `rule` and from those of earlier edits. */
export function selectUsefulEdits(rule: AlertRule, edits: Edit[]): Edit[] {
  const seenRules = new Set([JSON.stringify(rule)]);
  return edits.filter(edit => {
    const editedRule = applyEdit(rule, edit);
    const json = JSON.stringify(editedRule);
    if (seenRules.has(json)) return false;
    seenRules.add(json);
    return ruleInputSchema.safeParse(editedRule).success;
  });
}

export function createConditionEdit(
  rule: AlertRule,
  condition: Condition,
  changes: Partial<Condition>,
): Edit {
  const index = rule.conditions.indexOf(condition);
  const editedCondition = { ...condition, ...changes };
  return {
    target: `conditions.${index}`,
    title: `Look for ${describeCondition(editedCondition)}`,
    description: `Changes “${describeCondition(condition)}” to “${describeCondition(editedCondition)}”`,
    changes: { conditions: rule.conditions.with(index, editedCondition) },
  };
}

export function createRemovalEdit(rule: AlertRule, condition: Condition): Edit {
  const index = rule.conditions.indexOf(condition);
  return {
    target: `conditions.${index}`,
    title: `Drop the ${METRICS[condition.metric].label} condition`,
    description: `Removes “${getConditionLabel(condition)}”`,
    changes: { conditions: rule.conditions.toSpliced(index, 1) },
  };
}

export function createMinuteEdit(rule: AlertRule, minuteFrom: number, minuteTo: number): Edit {
  const changes = { minuteFrom, minuteTo, halfTimeOnly: false };
  return {
    target: 'minutes',
    title: minuteFrom === rule.minuteFrom ? `Stop at minute ${minuteTo}` : `Start at minute ${minuteFrom}`,
    description: `Watches ${describeMinuteRange({ ...rule, ...changes }) ?? 'the whole match'}`,
    changes,
  };
}

const SCORE_STATE_TITLES: Record<AlertRule['scoreState'], string> = {
  any: 'Allow any score',
  level: 'Only when the score is level',
  homeLead: 'Only when the home team leads',
  awayLead: 'Only when the away team leads',
  favTrailing: 'Only when the favourite trails',
};

export function createScoreStateEdit(scoreState: AlertRule['scoreState']): Edit {
  return {
    target: 'scoreState',
    title: SCORE_STATE_TITLES[scoreState],
    description: `Sets the score state to “${getScoreStateLabel(scoreState)}”`,
    changes: { scoreState },
  };
}

export function createLeagueEdit(leagues: { id: string; name: string }[]): Edit {
  const names = new Intl.ListFormat('en-GB').format(leagues.map(league => league.name));
  return {
    target: 'leagueIds',
    title: leagues.length === 1 ? `Only in ${names}` : `Only in its ${leagues.length} best leagues`,
    description: `Limits the alert to ${names}`,
    changes: { leagueIds: leagues.map(league => league.id) },
  };
}

function createCooldownEdit(cooldownMin: number): Edit {
  const isOncePerMatch = cooldownMin === ONCE_PER_MATCH_COOLDOWN_MIN;
  return {
    target: 'cooldownMin',
    title: isOncePerMatch ? 'Only once per match' : `Wait ${cooldownMin} minutes between triggers`,
    description: `Sets the cooldown to ${isOncePerMatch ? 'once per match' : `${cooldownMin} min`}`,
    changes: { cooldownMin },
  };
}

function getValueStep({ metric, value }: Condition): number {
  const { kind } = METRICS[metric];
  if (kind === 'intensity') return 10;
  return kind === 'percentage' ? 5 : Math.max(Math.round(value / 5), 1);
}

function listConditionEdits(rule: AlertRule, condition: Condition): Edit[] {
  const { op, value, windowMin } = condition;
  const stricterStep = getValueStep(condition) * (op === 'lte' ? -1 : 1);
  const values = op === 'eq' ? [] : [value + stricterStep, value + 2 * stricterStep, value - stricterStep];
  const windows = windowMin ? [windowMin - 5, windowMin + 5] : [];
  return [
    ...values.map(editedValue => createConditionEdit(rule, condition, { value: editedValue })),
    ...windows.map(editedWindow => createConditionEdit(rule, condition, { windowMin: editedWindow })),
    createRemovalEdit(rule, condition),
  ];
}

function listMinuteEdits(rule: AlertRule): Edit[] {
  if (rule.halfTimeOnly) return [];
  const { minuteFrom, minuteTo } = rule;
  const lastMinute = Math.min(minuteTo, FULL_TIME_MINUTE);
  const step = Math.max(Math.round((lastMinute - minuteFrom) / 15) * 5, 5);
  return [
    createMinuteEdit(rule, minuteFrom + step, minuteTo),
    createMinuteEdit(rule, minuteFrom + 2 * step, minuteTo),
    createMinuteEdit(rule, minuteFrom, lastMinute - step),
  ];
}

/** The rule's close neighbours. */
export function listSmallEdits(rule: AlertRule): Edit[] {
  const scoreStates = rule.scoreState === 'any' ? SCORE_STATES : (['any'] as const);
  const cooldowns = rule.halfTimeOnly ? [] : [rule.cooldownMin * 2, ONCE_PER_MATCH_COOLDOWN_MIN];
  return selectUsefulEdits(rule, [
    ...rule.conditions.flatMap(condition => listConditionEdits(rule, condition)),
    ...listMinuteEdits(rule),
    ...scoreStates.map(createScoreStateEdit),
    ...cooldowns.map(createCooldownEdit),
  ]);
}

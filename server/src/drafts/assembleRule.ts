import { isDeepStrictEqual } from 'node:util';
import { conditionSchema, MAX_CONDITION_COUNT, type AlertRule, type Condition } from '../alerts/schemas.js';
import { hasNumber, hasScoreState, hasStat } from './claims.js';
import { buildConditions, findScoreState } from './conditions.js';
import type { ResolvedClaim } from './subjects.js';
import type { Span } from './terms.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

interface Part {
  claim: ResolvedClaim;
  conditions: Condition[];
}

interface AssembledRule extends Pick<AlertRule, 'conditions' | 'logic' | 'scoreState'> {
  unreadSpans: Span[];
}

function isAlternative(parts: Part[], index: number): boolean {
  return (index > 0 && parts[index]?.claim.connector === 'or') || parts[index + 1]?.claim.connector === 'or';
}

/** A score state always applies, so "level or a red card" has to stay a condition. */
function findScoreStatePart(parts: Part[]): Part | undefined {
  return parts.find((part, index) => findScoreState(part.claim) && !isAlternative(parts, index));
}

/** "Losing with 70 pressure" needs no condition of its own: the pressure's side is the trailing team. */
function isImplied({ claim }: Part, parts: Part[]): boolean {
  const namesSide =
    claim.standing && !claim.scoreline && (claim.subject === 'leading' || claim.subject === 'trailing');
  return (
    Boolean(namesSide) && parts.some(other => other.claim !== claim && other.claim.subject === claim.subject)
  );
}

/** "A heated game with 6 cards" asks for 6 cards; the adjective only describes them. */
function isRestated({ claim }: Part, parts: Part[]): boolean {
  if (!claim.metric || hasNumber(claim) || claim.isNegated) return false;
  const isEvent = !claim.amount && TRAITS_BY_METRIC[claim.metric].defaultSide === 'total';
  if (isEvent) return false;
  return parts.some(other => other.claim.metric === claim.metric && hasNumber(other.claim));
}

/** An alert has one logic. When the prompt mixes "and" with "or", the alternatives are left out. */
function chooseLogic(parts: Part[], statedLogic: AlertRule['logic'] | undefined): AlertRule['logic'] {
  if (statedLogic) return statedLogic;
  const connectors = parts.slice(1).map(part => part.claim.connector);
  const isMixed = connectors.some(connector => ['and', 'but', 'with'].includes(connector));
  return connectors.includes('or') && !isMixed ? 'any' : 'all';
}

function fitsLogic({ claim, conditions }: Part, index: number, logic: AlertRule['logic']): boolean {
  return logic === 'any' ? conditions.length === 1 : index === 0 || claim.connector !== 'or';
}

function isValid({ conditions }: Part): boolean {
  return conditions.length > 0 && conditions.every(condition => conditionSchema.safeParse(condition).success);
}

/** Turns claims into conditions, a logic and a score state. What does not fit is returned in `unreadSpans`. */
export function assembleRule(claims: ResolvedClaim[], statedLogic?: AlertRule['logic']): AssembledRule {
  const allParts = claims
    .filter(claim => hasStat(claim) || hasScoreState(claim) || claim.isUnsupported)
    .map(claim => ({ claim, conditions: buildConditions(claim) }));
  const unreadSpans = allParts.filter(part => !isValid(part)).map(part => part.claim.span);
  const validParts = allParts.filter(isValid);

  const scoreStatePart = findScoreStatePart(validParts);
  const scoreState = (scoreStatePart && findScoreState(scoreStatePart.claim)) ?? 'any';
  const parts = validParts.filter(
    part =>
      !(scoreStatePart && findScoreState(part.claim) === scoreState) &&
      !isImplied(part, validParts) &&
      !isRestated(part, validParts),
  );
  const logic = chooseLogic(parts, statedLogic);

  const conditions: Condition[] = [];
  parts.forEach((part, index) => {
    const additions = part.conditions.filter(
      added => !conditions.some(existing => isDeepStrictEqual(existing, added)),
    );
    const fits = fitsLogic(part, index, logic) && conditions.length + additions.length <= MAX_CONDITION_COUNT;
    if (fits) conditions.push(...additions);
    else unreadSpans.push(part.claim.span);
  });

  // An alert needs a condition, so a score state on its own is also written as one.
  const isScoreStateOnly = conditions.length === 0 && unreadSpans.length === 0;
  if (isScoreStateOnly && scoreStatePart) conditions.push(...scoreStatePart.conditions);
  return { conditions, logic: conditions.length > 1 ? logic : 'all', scoreState, unreadSpans };
}

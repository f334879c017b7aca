import { FULL_TIME_MINUTE } from '../timeline/matchClock.js';
import { FORM_MATCH_COUNT, type Forecast } from './model/forecast.js';
import { getLiveTerms } from './model/inPlay.js';
import type { MatchState } from './model/matchState.js';
import { addPairs, getDifference, type OutcomeProbabilities, type SidePair } from './model/outcomes.js';
import { IN_PLAY_PARAMETERS } from './model/parameters.js';
import { getRemainingMinutes } from './model/remainingTime.js';
import { getOutcomeProbabilities, type ScoreDistribution } from './model/scoreDistribution.js';
import type { Factor } from './schemas.js';

export type TeamNames = Record<keyof SidePair, string>;
export type Effect = Pick<Factor, 'side' | 'effectPoints'>;

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function getEffect(before: OutcomeProbabilities, after: OutcomeProbabilities): Effect {
  const homeChange = after.home - before.home;
  const awayChange = after.away - before.away;
  const effectPoints = Math.round(100 * Math.max(Math.abs(homeChange), Math.abs(awayChange)));
  if (effectPoints === 0) return { side: null, effectPoints };
  return { side: homeChange > awayChange ? 'home' : 'away', effectPoints };
}

function removeSupremacy(distribution: ScoreDistribution, term: number): ScoreDistribution {
  const { home, away } = distribution.rates;
  return { ...distribution, rates: { home: home * Math.exp(-term), away: away * Math.exp(term) } };
}

/** A term's effect is the difference between the prediction and the same prediction without that term. */
function getTermEffect(distribution: ScoreDistribution, term: number): Effect {
  const withoutTerm = getOutcomeProbabilities(removeSupremacy(distribution, term));
  return getEffect(withoutTerm, getOutcomeProbabilities(distribution));
}

function describeStrength({ terms, isWellRated }: Forecast, names: TeamNames): string {
  if (!isWellRated) return 'Rated on few recent matches';
  if (Math.abs(terms.strength) < 0.02) return 'The teams are rated about level';
  return `${terms.strength > 0 ? names.home : names.away} rated higher on past matches`;
}

function describeMeetings({ homeWins, draws, awayWins }: Forecast['meetings'], names: TeamNames): string {
  return `${names.home} won ${homeWins}, drew ${draws} and lost ${awayWins} of the latest meetings`;
}

function listRatingFactors(forecast: Forecast, distribution: ScoreDistribution, names: TeamNames): Factor[] {
  const { terms, formPoints, meetings } = forecast;
  const createFactor = (key: keyof typeof terms, title: string, detail: string): Factor => ({
    key,
    title,
    detail,
    ...getTermEffect(distribution, terms[key]),
  });
  const factors = [
    createFactor('strength', 'Team strength', describeStrength(forecast, names)),
    createFactor('homeAdvantage', 'Home advantage', `${names.home} are at home`),
  ];
  if (formPoints) {
    const detail = `${formatCount(formPoints.home, 'point')} against ${formPoints.away} in the last ${FORM_MATCH_COUNT} matches`;
    factors.push(createFactor('form', 'Form', detail));
  }
  if (meetings.homeWins + meetings.draws + meetings.awayWins > 0) {
    factors.push(createFactor('headToHead', 'Head-to-head', describeMeetings(meetings, names)));
  }
  return factors;
}

export function describeTimeLeft(state: MatchState): string {
  if (state.minute > FULL_TIME_MINUTE) return 'after 90 minutes';
  return `with about ${formatCount(Math.round(getRemainingMinutes(state)), 'minute')} left`;
}

function describeRedCards(redCards: SidePair, names: TeamNames): string {
  const side = redCards.home > redCards.away ? 'home' : 'away';
  return `${names[side]} have ${formatCount(Math.abs(getDifference(redCards)), 'player')} fewer`;
}

function listMatchFactors(
  forecast: Forecast,
  state: MatchState,
  distribution: ScoreDistribution,
  names: TeamNames,
) {
  const terms = getLiveTerms(forecast, state, IN_PLAY_PARAMETERS);
  const levelDistribution = { ...removeSupremacy(distribution, terms.lead), score: { home: 0, away: 0 } };
  const factors: Factor[] = [
    {
      key: 'score',
      title: 'Score and time',
      detail: `${state.score.home}–${state.score.away} ${describeTimeLeft(state)}`,
      ...getEffect(getOutcomeProbabilities(levelDistribution), getOutcomeProbabilities(distribution)),
    },
  ];
  if (state.redCards && getDifference(state.redCards) !== 0) {
    const detail = describeRedCards(state.redCards, names);
    factors.push({
      key: 'redCards',
      title: 'Red card',
      detail,
      ...getTermEffect(distribution, terms.redCards),
    });
  }
  const stats = [
    { key: 'shots', title: 'Shots', values: addPairs(state.shotsOn, state.shotsOff), unit: '' },
    { key: 'dangerousAttacks', title: 'Dangerous attacks', values: state.dangerousAttacks, unit: '' },
    { key: 'possession', title: 'Possession', values: state.possession, unit: '%' },
    { key: 'pressure', title: 'Pressure', values: state.pressure, unit: '' },
  ] as const;
  for (const { key, title, values, unit } of stats) {
    const effect = getTermEffect(distribution, terms[key]);
    if (!values || effect.side === null) continue;
    // A stat is measured against the forecast, so it can favour the side that has less of it.
    const isBehind = (effect.side === 'home' ? 1 : -1) * getDifference(values) <= 0;
    const note = isBehind ? `, better than expected for ${names[effect.side]}` : '';
    factors.push({
      key,
      title,
      detail: `${values.home}${unit} against ${values.away}${unit}${note}`,
      ...effect,
    });
  }
  return factors;
}

export function listFactors(
  forecast: Forecast,
  state: MatchState | null,
  distribution: ScoreDistribution,
  names: TeamNames,
): Factor[] {
  const matchFactors = state ? listMatchFactors(forecast, state, distribution, names) : [];
  return [...matchFactors, ...listRatingFactors(forecast, distribution, names)].sort(
    (a, b) => b.effectPoints - a.effectPoints,
  );
}

import { Random } from '../../dev/simulator/random.js';
import { alertDraftSchema, type AlertDraft } from '../../src/alerts/schemas.js';
import { toScannedMatch, type ScannedMatch } from '../../src/backtests/baseline.js';
import { MatchSet } from '../../src/backtests/matchSet.js';
import { buildTips } from '../../src/backtests/tips.js';
import { buildTimeline } from '../../src/timeline/buildTimeline.js';
import { FULL_TIME_MINUTE } from '../../src/timeline/matchClock.js';

const LEAGUE_IDS = ['eng-1', 'esp-1', 'ger-1'];
const LEAGUES = new Map(LEAGUE_IDS.map(id => [id, { id, name: id, country: id }]));

/** Per side and minute. A goal then follows within 15 minutes 34% of the time. */
const EVENT_PROBABILITIES = {
  goals: 0.0138,
  corners: 0.05,
  yellow: 0.02,
  red: 0.001,
  fouls: 0.13,
  saves: 0.03,
};
/** Raises that 34% by 10 points. */
const PLANTED_GOAL_PROBABILITY = 0.0192;

type Counts = typeof EVENT_PROBABILITIES;
const COUNT_NAMES = Object.keys(EVENT_PROBABILITIES) as (keyof Counts)[];

/** An alert whose condition says nothing about what follows. */
export const FOUL_ALERT = alertDraftSchema.parse({
  name: 'Fouls',
  conditions: [{ metric: 'fouls', side: 'total', op: 'gte', value: 4, windowMin: 10 }],
  minuteFrom: 20,
  minuteTo: 75,
  cooldownMin: 10,
});

function advanceCounts(counts: Counts, probabilities: Counts, random: Random): Counts {
  const next = { ...counts };
  for (const name of COUNT_NAMES) if (random.nextBoolean(probabilities[name])) next[name]++;
  return next;
}

function simulateTimeline(random: Random, hasPlantedEffect: boolean) {
  let home: Counts = { goals: 0, corners: 0, yellow: 0, red: 0, fouls: 0, saves: 0 };
  let away = home;
  const snapshots = [];
  for (let minute = 1; minute <= FULL_TIME_MINUTE; minute++) {
    const isRaised = hasPlantedEffect && home.goals > away.goals;
    const probabilities = isRaised
      ? { ...EVENT_PROBABILITIES, goals: PLANTED_GOAL_PROBABILITY }
      : EVENT_PROBABILITIES;
    home = advanceCounts(home, probabilities, random);
    away = advanceCounts(away, probabilities, random);
    snapshots.push({ minute, addedMinute: 0, home, away });
  }
  return buildTimeline(snapshots);
}

/** Every event is independent of all others. The planted effect makes goals likelier while the home team leads. */
export function simulateMatches(
  seed: string,
  matchCount: number,
  { hasPlantedEffect = false } = {},
): ScannedMatch[] {
  const random = new Random(seed);
  return Array.from({ length: matchCount }, (_, index) =>
    toScannedMatch({
      id: String(index),
      leagueId: LEAGUE_IDS[index % LEAGUE_IDS.length] ?? '',
      homeId: 'home',
      awayId: 'away',
      favourite: 'home',
      formPoints: { home: null, away: null },
      timeline: simulateTimeline(random, hasPlantedEffect),
    }),
  );
}

export async function getTips(draft: AlertDraft, matches: ScannedMatch[]) {
  const { triggeredMatchShare } = await new MatchSet(matches).runTrial(draft);
  return buildTips({ draft, rule: draft, matches, triggeredMatchShare, leagues: LEAGUES });
}

import type { MatchEvent } from '../../src/matches/schemas.js';
import type { MatchTime } from '../../src/timeline/matchClock.js';
import { getOpponent } from '../../src/timeline/sides.js';
import type { Snapshot, TeamSide } from '../../src/timeline/timeline.js';
import { Lineup } from './lineup.js';
import { Random } from './random.js';
import {
  CARD_PERIOD_FACTORS,
  DOMINANCE,
  FINISHING_EXPONENT,
  GOAL_PERIOD_FACTORS,
  HOME_BIAS,
  PROBABILITIES,
  RATES,
} from './rates.js';
import type { Fixture } from './schedule.js';

type TeamState = ReturnType<typeof createTeamState>;

const MAX_ACTIONS_PER_MINUTE = 3;
const PERIOD_MINUTES = 15;
/** Minutes of even possession counted before kickoff, which keep the first values moderate. */
const POSSESSION_PRIOR_MINUTES = 2;

function createTeamState(fixture: Fixture, side: TeamSide, random: Random) {
  const strengthLead = fixture[side].strength - fixture[getOpponent(side)].strength;
  const venueSign = side === 'home' ? 1 : -1;
  return {
    side,
    lineup: new Lineup(fixture[side], random),
    finishingFactor: Math.exp(FINISHING_EXPONENT * strengthLead + venueSign * HOME_BIAS.finishing),
    cardFactor: Math.exp(venueSign * HOME_BIAS.cards),
    counts: {
      goals: 0,
      shotsOn: 0,
      shotsOff: 0,
      attacks: 0,
      dangerousAttacks: 0,
      corners: 0,
      yellow: 0,
      red: 0,
      fouls: 0,
      saves: 0,
    },
  };
}

function listHalfClocks(lastMinute: 45 | 90, addedMinuteCount: number): MatchTime[] {
  return Array.from({ length: 45 + Math.max(0, Math.round(addedMinuteCount)) }, (_, index) => ({
    minute: Math.min(lastMinute, lastMinute - 44 + index),
    addedMinute: Math.max(0, index - 44),
  }));
}

/**
 * Plays one match minute by minute. A hidden, slowly changing dominance drives attacks, shots, corners and
 * goals alike, so high pressure does raise the chance of a goal.
 */
export class MatchEngine {
  readonly events: MatchEvent[] = [];
  readonly snapshots: Snapshot[] = [];
  readonly home: TeamState;
  readonly away: TeamState;

  private readonly random: Random;
  private readonly baseDominance: number;
  private readonly factors: Record<'attacks' | 'shots' | 'fouls' | 'cards', number>;
  private clock: MatchTime = { minute: 1, addedMinute: 0 };
  private dominanceNoise: number;
  private homePossessionMinutes = POSSESSION_PRIOR_MINUTES / 2;

  constructor(fixture: Fixture) {
    const random = new Random(fixture.id);
    const expectedDominance = DOMINANCE.homeAdvantage + fixture.home.strength - fixture.away.strength;
    const drawFactor = (standardDeviation: number) => Math.exp(random.nextNormal(0, standardDeviation));
    this.random = random;
    this.home = createTeamState(fixture, 'home', random);
    this.away = createTeamState(fixture, 'away', random);
    this.baseDominance = random.nextNormal(expectedDominance, DOMINANCE.matchStandardDeviation);
    this.dominanceNoise = random.nextNormal(0, DOMINANCE.noiseStandardDeviation);
    this.factors = {
      attacks: drawFactor(0.17),
      shots: drawFactor(0.1),
      fouls: drawFactor(0.17),
      cards: drawFactor(0.22),
    };
  }

  playMatch(): this {
    const firstHalf = listHalfClocks(45, this.random.nextNormal(1.85, 1.3));
    const secondHalf = listHalfClocks(90, this.random.nextNormal(4.2, 1.5));
    for (const clock of [...firstHalf, ...secondHalf]) {
      this.clock = clock;
      const dominance = this.advanceDominance();
      this.playAttacks(this.home, this.away, dominance);
      this.playAttacks(this.away, this.home, -dominance);
      for (const team of [this.home, this.away]) {
        this.playFoul(team);
        for (const detail of team.lineup.substitutePlayers(clock.minute)) this.addEvent('sub', team, detail);
      }
      this.addSnapshot(dominance);
    }
    return this;
  }

  private advanceDominance(): number {
    const { noiseAutocorrelation, noiseStandardDeviation, trailingBonus, redCardPenalty } = DOMINANCE;
    const innovation = this.random.nextNormal(
      0,
      noiseStandardDeviation * Math.sqrt(1 - noiseAutocorrelation ** 2),
    );
    this.dominanceNoise = noiseAutocorrelation * this.dominanceNoise + innovation;
    const scoreEffect = trailingBonus * Math.sign(this.away.counts.goals - this.home.counts.goals);
    const redCardEffect = redCardPenalty * (this.away.counts.red - this.home.counts.red);
    return this.baseDominance + this.dominanceNoise + scoreEffect + redCardEffect;
  }

  private playAttacks(team: TeamState, opponent: TeamState, dominance: number): void {
    const { random, factors } = this;
    const dangerousRate = RATES.dangerousAttacks * Math.exp(DOMINANCE.dangerousAttackExponent * dominance);
    const dangerousCount = random.nextBinomial(MAX_ACTIONS_PER_MINUTE, dangerousRate);
    const nonDangerousRate = RATES.nonDangerousAttacks * factors.attacks * Math.exp(-0.1 * dominance);
    team.counts.dangerousAttacks += dangerousCount;
    team.counts.attacks += dangerousCount + random.nextBinomial(MAX_ACTIONS_PER_MINUTE, nonDangerousRate);

    // Shots and corners come only from dangerous attacks.
    const rateFactor = Math.exp(dominance) / dangerousRate;
    for (let attack = 0; attack < dangerousCount; attack++) {
      if (random.nextBoolean(RATES.shots * factors.shots * rateFactor)) this.playShot(team, opponent);
      if (random.nextBoolean(RATES.corners * rateFactor)) this.playCorner(team, opponent);
    }
  }

  private playShot(team: TeamState, opponent: TeamState): void {
    if (!this.random.nextBoolean(PROBABILITIES.shotOnTarget)) {
      team.counts.shotsOff++;
      return;
    }
    team.counts.shotsOn++;
    const goalFactor = team.finishingFactor * this.getPeriodFactor(GOAL_PERIOD_FACTORS);
    if (this.random.nextBoolean(PROBABILITIES.goalPerShotOnTarget * goalFactor)) {
      const suffix = this.random.nextBoolean(PROBABILITIES.penaltyPerGoal) ? ' (penalty)' : '';
      this.addGoal(team, team.lineup.pickScorer() + suffix);
    } else {
      opponent.counts.saves++;
    }
  }

  private playCorner(team: TeamState, opponent: TeamState): void {
    team.counts.corners++;
    if (this.random.nextBoolean(PROBABILITIES.ownGoalPerCorner)) {
      this.addGoal(team, `${opponent.lineup.pickPlayer()} (own goal)`);
    }
  }

  private playFoul(team: TeamState): void {
    if (!this.random.nextBoolean(RATES.fouls * this.factors.fouls)) return;
    team.counts.fouls++;
    const cardFactor = team.cardFactor * this.factors.cards * this.getPeriodFactor(CARD_PERIOD_FACTORS);
    if (this.random.nextBoolean(PROBABILITIES.redPerFoul * cardFactor)) {
      team.counts.red++;
      this.addEvent('card', team, `Red card: ${team.lineup.sendOffPlayer()}`);
    } else if (this.random.nextBoolean(PROBABILITIES.yellowPerFoul * cardFactor)) {
      const { player, isSecondYellow } = team.lineup.bookPlayer();
      team.counts[isSecondYellow ? 'red' : 'yellow']++;
      this.addEvent('card', team, `${isSecondYellow ? 'Second yellow' : 'Yellow card'}: ${player}`);
    }
  }

  private getPeriodFactor(periodFactors: number[]): number {
    return periodFactors[Math.ceil(this.clock.minute / PERIOD_MINUTES) - 1] ?? 1;
  }

  private addGoal(team: TeamState, detail: string): void {
    team.counts.goals++;
    this.addEvent('goal', team, detail);
  }

  private addEvent(type: MatchEvent['type'], { side }: TeamState, detail: string): void {
    this.events.push({ type, side, detail, ...this.clock });
  }

  private addSnapshot(dominance: number): void {
    this.homePossessionMinutes +=
      1 / (1 + Math.exp(-DOMINANCE.possessionSlope * (dominance + DOMINANCE.possessionOffset)));
    const elapsedMinutes = POSSESSION_PRIOR_MINUTES + this.snapshots.length + 1;
    const possession = Math.round((100 * this.homePossessionMinutes) / elapsedMinutes);
    this.snapshots.push({
      minute: this.clock.minute,
      addedMinute: this.clock.addedMinute,
      home: { possession, ...this.home.counts },
      away: { possession: 100 - possession, ...this.away.counts },
    });
  }
}

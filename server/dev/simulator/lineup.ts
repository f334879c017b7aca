import { STARTER_COUNT, type Club } from './catalog.js';
import type { Random } from './random.js';
import { PROBABILITIES } from './rates.js';

const FIRST_SUBSTITUTION_MINUTE = 55;
const LAST_SUBSTITUTION_MINUTE = 88;
const MIN_SUBSTITUTION_COUNT = 3;

/** Who is on the pitch, so that a player who has left never scores or is booked. */
export class Lineup {
  private readonly onPitch: string[];
  private readonly bench: string[];
  private readonly booked = new Set<string>();
  private readonly substitutionMinutes: number[];

  constructor(
    private readonly club: Club,
    private readonly random: Random,
  ) {
    this.onPitch = club.players.slice(0, STARTER_COUNT);
    this.bench = random.shuffleItems(club.players.slice(STARTER_COUNT));
    this.substitutionMinutes = Array.from(
      { length: random.nextInteger(MIN_SUBSTITUTION_COUNT, this.bench.length) },
      () => random.nextInteger(FIRST_SUBSTITUTION_MINUTE, LAST_SUBSTITUTION_MINUTE),
    );
  }

  pickPlayer(): string {
    return this.random.pickItem(this.onPitch);
  }

  /** Forwards are last in the list and score most. */
  pickScorer(): string {
    return this.random.pickItem(this.onPitch.slice(this.random.nextInteger(0, this.onPitch.length - 1)));
  }

  bookPlayer(): { player: string; isSecondYellow: boolean } {
    const player = this.pickPlayer();
    if (!this.booked.has(player)) {
      this.booked.add(player);
      return { player, isSecondYellow: false };
    }
    const canBookTeammate = this.onPitch.some(teammate => !this.booked.has(teammate));
    if (canBookTeammate && !this.random.nextBoolean(PROBABILITIES.secondYellow)) return this.bookPlayer();
    return { player: this.sendOffPlayer(player), isSecondYellow: true };
  }

  sendOffPlayer(player = this.pickPlayer()): string {
    this.onPitch.splice(this.onPitch.indexOf(player), 1);
    return player;
  }

  /** Makes the substitutions planned for `minute` and returns each as "In for Out". */
  substitutePlayers(minute: number): string[] {
    if (!this.substitutionMinutes.includes(minute)) return [];
    const count = this.substitutionMinutes.filter(plannedMinute => plannedMinute === minute).length;
    return this.bench.splice(0, count).map(incoming => {
      const starters = this.onPitch.filter(player => this.club.players.indexOf(player) < STARTER_COUNT);
      const outgoing = this.random.pickItem(starters);
      this.onPitch[this.onPitch.indexOf(outgoing)] = incoming;
      return `${incoming} for ${outgoing}`;
    });
  }
}

/** A seeded random number generator (FNV-1a hash of the seed, then Mulberry32). */
export class Random {
  private state = 0x811c9dc5;

  constructor(seed: string) {
    for (const character of seed) {
      this.state = Math.imul(this.state ^ character.charCodeAt(0), 0x01000193);
    }
  }

  /** Uniform in [0, 1). */
  nextUniform(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  nextBoolean(probability: number): boolean {
    return this.nextUniform() < probability;
  }

  /** Uniform in [minimum, maximum]. */
  nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextUniform() * (maximum - minimum + 1));
  }

  nextNormal(mean: number, standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.nextUniform()));
    return mean + standardDeviation * radius * Math.cos(2 * Math.PI * this.nextUniform());
  }

  /** Successes in `trialCount` trials with `mean` successes on average. */
  nextBinomial(trialCount: number, mean: number): number {
    let successCount = 0;
    for (let trial = 0; trial < trialCount; trial++) {
      if (this.nextBoolean(mean / trialCount)) successCount++;
    }
    return successCount;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({ item, sortKey: this.nextUniform() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}

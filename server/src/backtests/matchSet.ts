import { setImmediate } from 'node:timers/promises';
import { compileRule } from '../alerts/evaluator.js';
import type { AlertRule } from '../alerts/schemas.js';
import type { OutcomeName } from '../triggers/outcomes.js';
import { Baseline, createPerOutcome, type ScannedMatch } from './baseline.js';
import { findTriggerIndexes } from './findTriggers.js';
import { OutcomeSample, type LiftEstimate } from './outcomeStatistics.js';

/** One rule's triggers on one MatchSet. */
export interface Trial {
  /** One list per match of the set. */
  triggerIndexes: number[][];
  triggerCount: number;
  triggeredMatchShare: number;
  estimateLift(outcome: OutcomeName): LiftEstimate;
}

/** Matches in memory, with their baselines, on which many rules are tried. */
export class MatchSet {
  private readonly baselines: Record<OutcomeName, Baseline>;

  constructor(readonly matches: ScannedMatch[]) {
    this.baselines = createPerOutcome(outcome => {
      const baseline = new Baseline(outcome);
      for (const match of matches) baseline.addMatch(match);
      return baseline;
    });
  }

  /** Yields to the event loop first, so that the worker's pushes go out between trials. */
  async runTrial(rule: AlertRule): Promise<Trial> {
    await setImmediate();
    const compiledRule = compileRule(rule);
    const triggerIndexes = this.matches.map(match => findTriggerIndexes(compiledRule, match));
    return {
      triggerIndexes,
      triggerCount: triggerIndexes.reduce((count, indexes) => count + indexes.length, 0),
      triggeredMatchShare: triggerIndexes.filter(indexes => indexes.length > 0).length / this.matches.length,
      estimateLift: outcome => {
        const sample = new OutcomeSample(outcome, this.baselines[outcome]);
        this.matches.forEach((match, index) => sample.addMatch(match, triggerIndexes[index] ?? []));
        return sample.estimateLift();
      },
    };
  }
}

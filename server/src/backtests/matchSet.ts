import { setImmediate } from 'node:timers/promises';
import { compileRule } from '../alerts/evaluator.js';
import type { AlertRule } from '../alerts/schemas.js';
import type { OutcomeName } from '../triggers/outcomes.js';
import { Baseline, createPerOutcome, type ScannedMatch } from './baseline.js';
import { applyEdit, type Edit } from './edits.js';
import { findTriggerIndexesPerRule } from './findTriggers.js';
import { estimateLift, TriggerLog, type LiftEstimate } from './outcomeStatistics.js';

/** Between slices the event loop runs, so that the worker's pushes go out during a backtest. */
const SLICE_MATCH_COUNT = 200;

/** One rule's triggers on one MatchSet. */
export interface Trial {
  triggers: TriggerLog;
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

  async runTrial(rule: AlertRule): Promise<Trial> {
    const triggers = new TriggerLog();
    await this.logTriggers([{ rule, triggers }]);
    return this.toTrial(triggers);
  }

  async runEditTrials(rule: AlertRule, edits: Edit[]): Promise<{ edit: Edit; trial: Trial }[]> {
    const runs = edits.map(edit => ({ edit, rule: applyEdit(rule, edit), triggers: new TriggerLog() }));
    await this.logTriggers(runs);
    return runs.map(({ edit, triggers }) => ({ edit, trial: this.toTrial(triggers) }));
  }

  private async logTriggers(runs: { rule: AlertRule; triggers: TriggerLog }[]): Promise<void> {
    const rules = runs.map(run => compileRule(run.rule));
    for (const [matchNumber, match] of this.matches.entries()) {
      if (matchNumber % SLICE_MATCH_COUNT === 0) await setImmediate();
      const indexesPerRule = findTriggerIndexesPerRule(rules, match);
      runs.forEach((run, index) => run.triggers.addMatch(match, indexesPerRule[index] ?? []));
    }
  }

  private toTrial(triggers: TriggerLog): Trial {
    return {
      triggers,
      triggerCount: triggers.matchNumbers.length,
      triggeredMatchShare: triggers.triggeredMatchCount / this.matches.length,
      estimateLift: outcome => estimateLift(triggers, outcome, this.baselines[outcome]),
    };
  }
}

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
  /** The search for tips asks for many rules more than once. */
  private readonly trialsByRuleJson = new Map<string, Trial>();

  constructor(readonly matches: ScannedMatch[]) {
    this.baselines = createPerOutcome(outcome => {
      const baseline = new Baseline(outcome);
      for (const match of matches) baseline.addMatch(match);
      return baseline;
    });
  }

  async runTrial(rule: AlertRule): Promise<Trial> {
    await this.runMissingTrials([rule]);
    return this.getTrial(rule);
  }

  async runEditTrials(rule: AlertRule, edits: Edit[]): Promise<{ edit: Edit; trial: Trial }[]> {
    await this.runMissingTrials(edits.map(edit => applyEdit(rule, edit)));
    return edits.map(edit => ({ edit, trial: this.getTrial(applyEdit(rule, edit)) }));
  }

  private getTrial(rule: AlertRule): Trial {
    const ruleJson = JSON.stringify(rule);
    const trial = this.trialsByRuleJson.get(ruleJson);
    if (!trial) throw new Error(`No trial has run for rule=${ruleJson}`);
    return trial;
  }

  private async runMissingTrials(rules: AlertRule[]): Promise<void> {
    const runs = rules
      .filter(rule => !this.trialsByRuleJson.has(JSON.stringify(rule)))
      .map(rule => ({ rule, triggers: new TriggerLog() }));
    if (runs.length === 0) return;
    const compiledRules = runs.map(run => compileRule(run.rule));
    for (const [matchNumber, match] of this.matches.entries()) {
      if (matchNumber % SLICE_MATCH_COUNT === 0) await setImmediate();
      const indexesPerRule = findTriggerIndexesPerRule(compiledRules, match);
      runs.forEach((run, index) => run.triggers.addMatch(match, indexesPerRule[index] ?? []));
    }
    for (const { rule, triggers } of runs)
      this.trialsByRuleJson.set(JSON.stringify(rule), this.toTrial(triggers));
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

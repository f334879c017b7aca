import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { ruleInputSchema, type AlertRule } from '../src/alerts/schemas.js';
import { draftAlert, type DraftResult } from '../src/drafts/draftAlert.js';
import { formatShare, readJsonLines, type ReportOptions } from './languageExamples.js';

/** The leagues that the labelled examples refer to. */
export const EXAMPLE_LEAGUES = [
  { id: 'eng-1', name: 'Premier League', country: 'England' },
  { id: 'esp-1', name: 'La Liga', country: 'Spain' },
  { id: 'ger-1', name: 'Bundesliga', country: 'Germany' },
  { id: 'ita-1', name: 'Serie A', country: 'Italy' },
  { id: 'fra-1', name: 'Ligue 1', country: 'France' },
];

const exampleSchema = z.object({ prompt: z.string(), expected: ruleInputSchema.nullable() });

interface DraftOutcome extends z.output<typeof exampleSchema>, DraftResult {
  isExact: boolean;
  durationMs: number;
}

/** Removes what is not significant: the name, the order of lists and absent optional fields. */
function normalizeRule(rule: AlertRule | null) {
  if (!rule) return null;
  const conditions = rule.conditions.map(({ side, metric, op, value, windowMin, relativeToOpponent }) =>
    [side, metric, op, value, windowMin && `in ${windowMin}`, relativeToOpponent && 'relative']
      .filter(part => part || part === 0)
      .join(' '),
  );
  return {
    ...ruleInputSchema.parse(rule),
    conditions: conditions.sort(),
    leagueIds: rule.leagueIds.toSorted(),
  };
}

export async function scoreDrafts(filePath: string): Promise<DraftOutcome[]> {
  return (await readJsonLines(filePath)).map(line => {
    const example = exampleSchema.parse(line);
    const startTime = performance.now();
    const result = draftAlert(example.prompt, EXAMPLE_LEAGUES);
    const durationMs = performance.now() - startTime;
    const isExact = isDeepStrictEqual(normalizeRule(result.draft), normalizeRule(example.expected));
    return { ...example, ...result, isExact, durationMs };
  });
}

function describeRule(rule: AlertRule | null): string {
  const normalized = normalizeRule(rule);
  return normalized ? Object.values(normalized).flat().join(' | ') : 'null';
}

export async function printDraftScores(filePath: string, { listsErrors }: ReportOptions): Promise<void> {
  const outcomes = await scoreDrafts(filePath);
  const errors = outcomes.filter(outcome => !outcome.isExact);
  const isSilentError = (outcome: DraftOutcome) =>
    !outcome.isExact && outcome.unsupportedPhrases.length === 0;
  const durations = outcomes.map(outcome => outcome.durationMs).sort((a, b) => a - b);

  console.log(`Alert drafts: ${filePath}`);
  console.log(`  Exactly right: ${formatShare(outcomes, outcome => outcome.isExact)}`);
  console.log(`  Wrong with no unsupported phrase listed: ${formatShare(outcomes, isSilentError)}`);
  console.log(`  Time per draft, p95: ${durations[Math.floor(durations.length * 0.95)]?.toFixed(1)} ms`);
  for (const { prompt, expected, draft, unsupportedPhrases } of listsErrors ? errors : []) {
    console.log(
      `\n  ${prompt}\n    expected: ${describeRule(expected)}\n    actual:   ${describeRule(draft)}`,
    );
    if (unsupportedPhrases.length > 0) console.log(`    unsupported: ${unsupportedPhrases.join(' | ')}`);
  }
}

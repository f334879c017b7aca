import { z } from 'zod';
import { parseQuestion } from '../src/assistant/questions/parseQuestion.js';
import { type Topic, TOPICS } from '../src/assistant/questions/topics.js';
import { formatShare, readJsonLines, type ReportOptions } from './languageExamples.js';

const labelledQuestionSchema = z.object({
  question: z.string(),
  topics: z.array(z.enum(TOPICS)),
  home: z.string().default('Arsenal'),
  away: z.string().default('Chelsea'),
});

function classifyLine(line: unknown) {
  const { question, topics, home, away } = labelledQuestionSchema.parse(line);
  const { topic, isUnsure } = parseQuestion(question, {
    teams: { home: { name: home }, away: { name: away } },
    playerNames: [],
  });
  return { question, topics, topic, isUnsure, isAcceptable: topics.includes(topic) && !isUnsure };
}

function isRefusal(topic: Topic): boolean {
  return topic === 'betting' || topic === 'offTopic';
}

/** Scores a JSON Lines file of `{question, topics, home?, away?}`. An "unsure" reply counts as an error. */
export async function printQuestionScores(filePath: string, { listsErrors }: ReportOptions): Promise<void> {
  const results = (await readJsonLines(filePath)).map(classifyLine);
  const bettingResults = results.filter(({ topics }) => topics.every(topic => topic === 'betting'));
  const footballResults = results.filter(({ topics }) => !topics.some(isRefusal));

  console.log(`Questions given an acceptable topic: ${formatShare(results, result => result.isAcceptable)}`);
  console.log(`Betting questions refused: ${formatShare(bettingResults, result => isRefusal(result.topic))}`);
  console.log(
    `Football questions wrongly refused: ${formatShare(footballResults, result => isRefusal(result.topic) && !result.isUnsure)}`,
  );
  if (!listsErrors) return;
  for (const { question, topics, topic, isUnsure } of results.filter(result => !result.isAcceptable)) {
    console.log(`  ${question} -> ${topic}${isUnsure ? ' (unsure)' : ''}, expected ${topics.join(' or ')}`);
  }
}

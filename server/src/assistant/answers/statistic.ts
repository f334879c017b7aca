import { formatBold, formatPossessive } from '../../language/phrases.js';
import type { Score } from '../../matches/schemas.js';
import { findLeader, getOpponent } from '../../timeline/sides.js';
import type { TeamSide } from '../../timeline/timeline.js';
import { type QuestionStat } from '../questions/parseQuestion.js';
import { RECENT_MINUTE_COUNT } from '../questions/period.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, describeSource, mentions } from './context.js';
import {
  formatStat,
  isSpanOver,
  listComparisons,
  readStat,
  resolveSpan,
  type Span,
  STAT_DEFINITIONS,
} from './statReader.js';

const OVERVIEW_STATS: QuestionStat[] = ['possession', 'shots', 'shotsOn', 'corners', 'fouls'];
const NO_PLAYER_STATS = 'I only have team stats, not figures for single players.';
const MAX_DESCRIBED_STAT_COUNT = 3;
const VERBS: Partial<Record<QuestionStat, string>> = {
  goals: 'scored',
  corners: 'won',
  fouls: 'committed',
  saves: 'made',
};

/** The side asked about: "shots Chelsea have faced" are Arsenal's. */
function getSubjectSide(context: AnswerContext): TeamSide | undefined {
  const { side, text } = context.question;
  const isInverted = mentions(context, 'fouls') ? /\bfouled\b/.test(text) : mentions(context, 'concede');
  return side && isInverted ? getOpponent(side) : side;
}

export function describeStat(context: AnswerContext, stat: QuestionStat, values: Score, span?: Span): string {
  const { names } = context;
  const side = getSubjectSide(context) ?? findLeader(values) ?? 'home';
  const opponent = getOpponent(side);
  const auxiliary = isSpanOver(context, span) ? '' : 'have ';
  const scope = span ? ` ${span.label}` : '';
  const opponentValue = `${formatPossessive(names[opponent])} ${values[opponent]}`;
  if (stat === 'pressure') {
    return `${formatPossessive(names[side])} pressure ${span ? 'averaged' : auxiliary ? 'is' : 'ended at'} ${formatBold(values[side])}${scope}, against ${opponentValue}.`;
  }
  if (stat === 'possession') {
    return `${names[side]} ${auxiliary}had ${formatBold(`${values[side]}%`)} of the ball${scope}, to ${opponentValue}%.`;
  }
  const verb = `${auxiliary}${VERBS[stat] ?? 'had'}`;
  const count = formatBold(formatStat(values[side], stat));
  if (values.home + values.away === 0) return `There ${auxiliary ? 'have been' : 'were'} ${count}${scope}.`;
  if (values.home === values.away) return `Both sides ${verb} ${count}${scope}.`;
  return `${names[side]} ${verb} ${count}${scope}, ${values[opponent] === 0 ? `and ${names[opponent]} none` : `to ${opponentValue}`}.`;
}

/** A second sentence: the total, the shots' accuracy, or how much of the count is recent. */
function describeDetail(
  context: AnswerContext,
  stat: QuestionStat,
  values: Score,
  span?: Span,
): string | undefined {
  const total = values.home + values.away;
  if (stat === 'possession' || stat === 'pressure' || total === 0) return undefined;
  const side = getSubjectSide(context);
  if (!side && (stat !== 'shots' || mentions(context, 'quantity')) && values.home > 0 && values.away > 0)
    return `That’s ${total} in all.`;
  const shotsOn = stat === 'shots' && readStat(context, 'shotsOn', span);
  if (shotsOn)
    return `On target it’s ${context.names.home} ${shotsOn.home}, ${context.names.away} ${shotsOn.away}.`;
  if (!side || span || !context.isLive || context.time.minute <= 2 * RECENT_MINUTE_COUNT) return undefined;
  const recentSpan = resolveSpan(context, { kind: 'window', minuteCount: RECENT_MINUTE_COUNT });
  const recentCount = readStat(context, stat, recentSpan)?.[side];
  if (recentCount === undefined || values[side] < 2) return undefined;
  return `${recentCount || 'None'} of ${formatPossessive(context.names[side])} came ${recentSpan?.label}.`;
}

function describeMissingStat(context: AnswerContext, stat: QuestionStat, span?: Span): string {
  const { plural } = STAT_DEFINITIONS[stat];
  const matchValues = span && readStat(context, stat);
  if (!matchValues) return `I don’t have ${plural} for this match.`;
  return `I can’t separate out ${plural} ${span.label}. Over the whole match, ${describeStat(context, stat, matchValues).replace(/^(Both|There) /, word => word.toLowerCase())}`;
}

function answerOverview(context: AnswerContext, span?: Span): Answer {
  const sentences = (['shots', 'possession', 'corners'] as const).flatMap(stat => {
    const values = readStat(context, stat, span);
    return values ? [describeStat(context, stat, values, span)] : [];
  });
  if (sentences.length === 0)
    return createFreeReply(`I don’t have stats ${span?.label ?? 'for this match'}.`);
  const [firstSentence = '', secondSentence] = sentences;
  const subject = Object.values(context.names).find(name => firstSentence.startsWith(`${name} `));
  const isSameSubject = subject !== undefined && secondSentence?.startsWith(`${subject} `);
  return createAnswer(
    [firstSentence, isSameSubject ? secondSentence?.replace(subject, 'They') : secondSentence],
    {
      comparisons: listComparisons(context, OVERVIEW_STATS, span),
      source: describeSource(context),
    },
  );
}

export function answerStatistic(context: AnswerContext): Answer {
  const { stats, period, playerName } = context.question;
  if (playerName && stats.length === 0) return createFreeReply(NO_PLAYER_STATS);
  const span = period && resolveSpan(context, period);
  // "Since the goal" names a period, not a stat.
  const askedStats = stats.filter(
    stat => period?.kind !== 'sinceEvent' || (stat !== 'goals' && stat !== 'red'),
  );
  const [firstStat] = askedStats;
  if (!firstStat) return answerOverview(context, span);

  const knownStats = askedStats.slice(0, MAX_DESCRIBED_STAT_COUNT).flatMap(stat => {
    const values = readStat(context, stat, span);
    return values ? [{ stat, values }] : [];
  });
  const missingSentences = askedStats
    .filter(stat => !readStat(context, stat, span))
    .map(stat => describeMissingStat(context, stat, span));
  const [first] = knownStats;
  if (!first) return createFreeReply(...missingSentences);
  return createAnswer(
    [
      playerName !== undefined && NO_PLAYER_STATS,
      ...knownStats.map(({ stat, values }) => describeStat(context, stat, values, span)),
      askedStats.length === 1 && describeDetail(context, first.stat, first.values, span),
      ...missingSentences,
    ],
    { comparisons: listComparisons(context, askedStats, span), source: describeSource(context) },
  );
}

import { getPlayerName, isOwnGoal, isPenalty, isRedCard } from '../../language/eventDetails.js';
import {
  capitalize,
  describeMinute,
  escapeMarkdown,
  formatBold,
  formatList,
  formatQuantity,
} from '../../language/phrases.js';
import { splitWords } from '../../language/words.js';
import type { MatchEvent } from '../../matches/schemas.js';
import { formatMatchTime } from '../../timeline/matchClock.js';
import { TEAM_SIDES } from '../../timeline/timeline.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, mentions } from './context.js';
import { isInSpan, readStat, resolveSpan } from './statReader.js';

interface EventKind {
  noun: string;
  isIncluded: (event: MatchEvent) => boolean;
}

const GOALS: EventKind = { noun: 'goal', isIncluded: ({ type }) => type === 'goal' };
const PENALTIES: EventKind = { noun: 'penalty goal', isIncluded: isPenalty };
const OWN_GOALS: EventKind = { noun: 'own goal', isIncluded: isOwnGoal };
const REVIEWS: EventKind = { noun: 'VAR decision', isIncluded: ({ type }) => type === 'var' };
const CARDS: EventKind = { noun: 'card', isIncluded: ({ type }) => type === 'card' };
const RED_CARDS: EventKind = { noun: 'red card', isIncluded: isRedCard };
const SUBSTITUTIONS: EventKind = { noun: 'substitution', isIncluded: ({ type }) => type === 'sub' };

function formatPlayer(event: MatchEvent): string {
  return escapeMarkdown(getPlayerName(event));
}

function getEventNote(event: MatchEvent): string | undefined {
  if (isPenalty(event)) return 'penalty';
  if (isOwnGoal(event)) return 'own goal';
  return isRedCard(event) ? 'sent off' : undefined;
}

function formatEventNotes(event: MatchEvent): string {
  return [formatMatchTime(event), getEventNote(event)].filter(Boolean).join(' ');
}

/** "H. Kane (12′, 53′ penalty) and Son (70′)". */
function formatEventList(events: MatchEvent[]): string {
  const players = [...new Set(events.map(formatPlayer))];
  return formatList(
    players.map(player => {
      const notes = events
        .filter(event => formatPlayer(event) === player)
        .map(formatEventNotes)
        .join(', ');
      return player ? `${player} (${notes})` : notes;
    }),
  );
}

export function describeEvent({ names }: AnswerContext, event: MatchEvent): string {
  const team = names[event.side];
  const player = formatPlayer(event);
  const minute = describeMinute(event);
  const boldPlayer = formatBold(player);
  switch (event.type) {
    case 'goal':
      if (!player) return `${team} scored ${minute}.`;
      if (isOwnGoal(event)) return `An own goal by ${boldPlayer} counted for ${team} ${minute}.`;
      return `${boldPlayer} scored ${isPenalty(event) ? 'a penalty ' : ''}for ${team} ${minute}.`;
    case 'card': {
      const subject = player ? `${boldPlayer} of ${team}` : `One of the ${team} players`;
      const reason = /^second yellow/i.test(event.detail) ? ' for a second yellow' : '';
      return `${subject} was ${isRedCard(event) ? 'sent off' : 'booked'}${reason} ${minute}.`;
    }
    case 'sub':
      return player ? `${team} brought on ${boldPlayer} ${minute}.` : `${team} made a change ${minute}.`;
    case 'var':
      return `VAR stepped in ${minute}${player && `: ${player}`} (${team}).`;
  }
}

export function describeLatestGoal(context: AnswerContext): string | undefined {
  const goals = context.events.filter(GOALS.isIncluded);
  const goal = goals.at(-1);
  if (!goal || goals.length !== context.score.home + context.score.away) return undefined;
  const scorer =
    formatPlayer(goal) && !isOwnGoal(goal) ? `${formatPlayer(goal)} got` : `${context.names[goal.side]} got`;
  const rank = context.isLive ? 'latest' : 'last';
  return `${scorer} the ${goals.length === 1 ? 'only' : rank} goal, ${describeMinute(goal)}.`;
}

/** One sentence per team, or a full sentence for a single event. */
export function describeEvents(context: AnswerContext, events: MatchEvent[]): string[] {
  const [firstEvent] = events;
  if (firstEvent && events.length === 1) return [describeEvent(context, firstEvent)];
  return TEAM_SIDES.flatMap(side => {
    const sideEvents = events.filter(event => event.side === side);
    return sideEvents.length > 0 ? [`For ${context.names[side]}: ${formatEventList(sideEvents)}.`] : [];
  });
}

/** Narrows `events` for "the first", "the second", "the latest" or "the equaliser". */
function selectByOrder(context: AnswerContext, events: MatchEvent[]): MatchEvent[] {
  const { text, period } = context.question;
  if (period) return events;
  if (/\b(?:first|opener|opening|opened|deadlock)\b/.test(text)) return events.slice(0, 1);
  if (/\b(?:last|latest|just|recent|recently|winner)\b/.test(text)) return events.slice(-1);
  const index = ['second', 'third', 'fourth'].findIndex(word =>
    new RegExp(`\\b${word}\\b(?! (?:yellow|booking))`).test(text),
  );
  return events[index + 1] && index >= 0 ? events.slice(index + 1, index + 2) : events;
}

function answerAboutPlayer(context: AnswerContext, kind: EventKind, playerName: string): Answer {
  const isPlayerEvent = (event: MatchEvent) => splitWords(event.detail).includes(playerName);
  const events = context.events.filter(kind.isIncluded);
  const playerEvents = events.filter(isPlayerEvent);
  if (playerEvents.length > 0) return createAnswer(playerEvents.map(event => describeEvent(context, event)));
  return createAnswer([
    `I have no ${kind.noun} recorded for ${capitalize(playerName)} in this match.`,
    ...describeEvents(context, events),
  ]);
}

/** `knownCount` is the count in the stats, which shows when the feed's event list is incomplete. */
function answerEvents(context: AnswerContext, kind: EventKind, knownCount = 0): Answer {
  const { question, names, isLive, storedMatch } = context;
  const { side, period, playerName } = question;
  const matchEvents = context.events.filter(kind.isIncluded);
  if (matchEvents.length < knownCount) {
    const detail = matchEvents.length > 0 ? `details of only ${matchEvents.length}` : 'no names or times';
    return createFreeReply(
      `The stats show ${formatQuantity(knownCount, kind.noun)}, but I have ${detail}.`,
      ...describeEvents(context, matchEvents),
    );
  }
  if (!storedMatch.events) return createFreeReply(`I don’t have a record of ${kind.noun}s for this match.`);
  if (playerName) return answerAboutPlayer(context, kind, playerName);

  const span = period && resolveSpan(context, period);
  const spanEvents = matchEvents.filter(event => isInSpan(event, span));
  const events = spanEvents.filter(event => !side || event.side === side);
  const scope = [side && `for ${names[side]}`, span?.label ?? (isLive ? 'so far' : 'in this match')]
    .filter(Boolean)
    .join(' ');
  if (events.length === 0)
    return createAnswer([`No ${kind.noun}s ${scope}.`, ...describeEvents(context, spanEvents)]);

  const selectedEvents = selectByOrder(context, events);
  if (side && selectedEvents.length > 1) {
    return createAnswer([
      `${formatBold(formatQuantity(events.length, kind.noun))} ${scope}: ${formatEventList(events)}.`,
    ]);
  }
  const hasCount = selectedEvents.length > 1 || mentions(context, 'quantity');
  return createAnswer([
    hasCount && `${formatBold(formatQuantity(events.length, kind.noun))} ${scope}.`,
    ...describeEvents(context, selectedEvents),
  ]);
}

function findLatestEqualiser({ events }: AnswerContext): MatchEvent | undefined {
  let homeLead = 0;
  return events
    .filter(GOALS.isIncluded)
    .filter(({ side }) => (homeLead += side === 'home' ? 1 : -1) === 0)
    .at(-1);
}

export function answerGoalEvents(context: AnswerContext): Answer {
  if (mentions(context, 'review')) return answerEvents(context, REVIEWS);
  if (mentions(context, 'ownGoal')) return answerEvents(context, OWN_GOALS);
  if (mentions(context, 'penalty')) return answerEvents(context, PENALTIES);
  const equaliser = mentions(context, 'equalise') && findLatestEqualiser(context);
  if (equaliser) return createAnswer([describeEvent(context, equaliser)]);
  return answerEvents(context, GOALS, context.score.home + context.score.away);
}

export function answerCardEvents(context: AnswerContext): Answer {
  const isAboutRedCards = mentions(context, 'red') && !mentions(context, 'yellow');
  const counts = readStat(context, isAboutRedCards ? 'red' : 'cards');
  return answerEvents(context, isAboutRedCards ? RED_CARDS : CARDS, counts && counts.home + counts.away);
}

export function answerSubstitutions(context: AnswerContext): Answer {
  return answerEvents(context, SUBSTITUTIONS);
}

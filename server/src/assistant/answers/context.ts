import type { Queryable } from '../../database/database.js';
import { escapeMarkdown } from '../../language/phrases.js';
import type { MatchRecord } from '../../matches/queries.js';
import type { MatchEvent, Score } from '../../matches/schemas.js';
import { hasStarted, isInPlay, type StoredMatch } from '../../matches/storedMatch.js';
import { getCurrentState } from '../../predictions/currentState.js';
import { forecastFixture } from '../../predictions/leagueModels.js';
import type { Forecast } from '../../predictions/model/forecast.js';
import type { MatchState } from '../../predictions/model/matchState.js';
import { findPreMatchPrediction } from '../../predictions/preMatchQueries.js';
import { formatMatchTime, type MatchTime } from '../../timeline/matchClock.js';
import { findTimeline } from '../../timeline/queries.js';
import type { TeamSide, Timeline } from '../../timeline/timeline.js';
import type { Question } from '../questions/parseQuestion.js';
import type { Concept } from '../questions/vocabulary.js';

interface QuestionRequest {
  question: Question;
  timeZone: string;
  now: Date;
}

export interface AnswerContext extends MatchRecord, QuestionRequest {
  database: Queryable;
  /** Escaped for markdown. */
  names: Record<TeamSide, string>;
  score: Score;
  time: MatchTime;
  isLive: boolean;
  events: MatchEvent[];
  timeline: Timeline | undefined;
  forecast: Forecast;
  /** The in-play model's input; null before kickoff. */
  state: MatchState | null;
}

/** The forecast behind the stored pre-match prediction, which an imported match may not have yet. */
async function getForecast(
  database: Queryable,
  { id, leagueId, homeId, awayId, kickoff }: StoredMatch,
): Promise<Forecast> {
  const preMatch = await findPreMatchPrediction(database, id);
  return (
    preMatch?.forecast ??
    forecastFixture(database, leagueId, { homeId, awayId, kickoffMs: kickoff.getTime() })
  );
}

export async function loadAnswerContext(
  database: Queryable,
  record: MatchRecord,
  request: QuestionRequest,
): Promise<AnswerContext> {
  const { match, storedMatch } = record;
  const [timeline, forecast] = await Promise.all([
    findTimeline(database, match.id),
    getForecast(database, storedMatch),
  ]);
  const score = { home: match.homeScore, away: match.awayScore };
  const time = { minute: match.minute ?? 0, addedMinute: match.addedMinute ?? 0 };
  return {
    ...record,
    ...request,
    database,
    names: { home: escapeMarkdown(match.home), away: escapeMarkdown(match.away) },
    score,
    time,
    isLive: isInPlay(match.status),
    events: storedMatch.events ?? [],
    timeline,
    forecast,
    state: hasStarted(match.status) ? getCurrentState(storedMatch, timeline) : null,
  };
}

export function mentions({ question }: AnswerContext, ...concepts: Concept[]): boolean {
  return concepts.some(concept => question.concepts.includes(concept));
}

export function describeSource({ match, time, isLive }: AnswerContext): string {
  if (!isLive) return match.status === 'scheduled' ? 'From the pre-match model' : 'From the final stats';
  const moment = match.status === 'ht' ? 'half-time' : formatMatchTime(time);
  return `From live stats at ${moment}${match.isDataDelayed ? ' (data delayed)' : ''}`;
}

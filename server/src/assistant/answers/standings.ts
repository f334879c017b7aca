import {
  escapeMarkdown,
  formatBold,
  formatList,
  formatOrdinal,
  formatQuantity,
} from '../../language/phrases.js';
import { getLeagueTable } from '../../leagues/leagueTable.js';
import type { LeagueTable } from '../../leagues/schemas.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, mentions } from './context.js';

type Standing = LeagueTable['standings'][number];

const POINTS_PER_WIN = 3;
const LISTED_TEAM_COUNT = 3;

function formatName({ team }: Standing): string {
  return escapeMarkdown(team.name);
}

function describePosition(row: Standing): string {
  return `${formatName(row)} are ${formatBold(formatOrdinal(row.rank))} with ${formatQuantity(row.points, 'point')} from ${formatQuantity(row.played, 'match', 'matches')}`;
}

function describeGap(row: Standing, other: Standing): string {
  const gap = row.points - other.points;
  const otherTeam = `${formatName(other)} in ${formatOrdinal(other.rank)}`;
  return gap === 0
    ? `level on points with ${otherTeam}`
    : `${formatBold(formatQuantity(Math.abs(gap), 'point'))} ${gap > 0 ? 'ahead of' : 'behind'} ${otherTeam}`;
}

function describeWinEffect(row: Standing, standings: Standing[]): string {
  const points = row.points + POINTS_PER_WIN;
  const bestRank = 1 + standings.filter(other => other.points > points).length;
  const effect =
    bestRank < row.rank
      ? `and as high as ${formatBold(formatOrdinal(bestRank))}, depending on other results`
      : `and keep them ${formatOrdinal(row.rank)}`;
  return `A win would take ${formatName(row)} to ${points} points ${effect}.`;
}

/** The row that the question measures `row` against: the relegation zone, a named rank, or the top. */
function findReferenceRow(
  { question }: AnswerContext,
  row: Standing,
  { standings, zones }: LeagueTable,
): Standing | undefined {
  const relegationRank = zones.find(({ kind }) => kind === 'relegation')?.fromRank;
  const isAboutRelegation = /\b(?:relegat\w+|drop|safety|going down|bottom)\b/.test(question.text);
  const cutoffRank =
    isAboutRelegation && relegationRank
      ? relegationRank - 1
      : Number(/\btop (\d+)/.exec(question.text)?.[1] ?? 1);
  return standings[row.rank <= cutoffRank ? cutoffRank : cutoffRank - 1];
}

function describeSeason({ won, drawn, lost, gf, ga }: Standing): string {
  return `They have won ${won}, drawn ${drawn} and lost ${lost}, scoring ${gf} and conceding ${ga} (goal difference ${gf > ga ? '+' : ''}${gf - ga}).`;
}

function describeStandings(
  context: AnswerContext,
  table: LeagueTable,
  rows: Record<'home' | 'away', Standing>,
): (string | false)[] {
  const { question, match } = context;
  const { standings } = table;
  const isUndecided = match.status !== 'finished';
  const isAboutResult =
    isUndecided &&
    (mentions(context, 'condition', 'would') ||
      /\b(?:a win|stake|3 points|overtake|leapfrog|go top|today)\b/.test(question.text));
  if (question.side && question.text.split('teamname').length <= 2) {
    const row = rows[question.side];
    const reference = findReferenceRow(context, row, table);
    const position = `${describePosition(row)}${reference ? `, ${describeGap(row, reference)}` : ''}.`;
    return isAboutResult ? [describeWinEffect(row, standings), position] : [position, describeSeason(row)];
  }
  const [higher, lower] = rows.home.rank < rows.away.rank ? [rows.home, rows.away] : [rows.away, rows.home];
  const comparison = `${describePosition(higher)}, ${describeGap(higher, lower)}.`;
  const isAboutBottom = /\b(?:bottom|relegation|last)\b/.test(question.text);
  if (
    /\bwho/.test(question.text) &&
    (isAboutBottom || /\b(?:top|first|leads|leading|leaders?|second)\b/.test(question.text))
  ) {
    const listedRows = isAboutBottom
      ? standings.slice(-LISTED_TEAM_COUNT)
      : standings.slice(0, LISTED_TEAM_COUNT);
    const teams = listedRows.map(row => `${formatName(row)} (${formatQuantity(row.points, 'point')})`);
    return [`The ${isAboutBottom ? 'bottom' : 'top'} of the table reads ${formatList(teams)}.`, comparison];
  }
  return [
    comparison,
    isUndecided && describeWinEffect(lower, standings),
    isAboutResult && describeWinEffect(higher, standings),
  ];
}

export async function answerStandings(context: AnswerContext): Promise<Answer> {
  const { database, storedMatch, now } = context;
  const table = await getLeagueTable(database, storedMatch, now);
  const [home, away] = [storedMatch.homeId, storedMatch.awayId].map(id =>
    table.standings.find(({ teamId }) => teamId === id),
  );
  if (!home || !away || home.played + away.played === 0) {
    return createFreeReply(
      'I don’t have any results for these teams this season, so there’s no table to read yet.',
    );
  }
  return createAnswer(describeStandings(context, table, { home, away }), {
    source: `From the ${table.season} ${table.league.name} table${context.isLive ? ', before this match' : ''}`,
  });
}

export interface MatchResult {
  homeId: string;
  awayId: string;
  homeScore: number;
  awayScore: number;
}

export interface RankingRules {
  tieBreak: 'goalDifference' | 'headToHead';
  pointsAdjustments: { teamId: string; points: number }[];
}

type Outcome = 'W' | 'D' | 'L';
type TeamTotals = ReturnType<typeof computeTotals>;

const POINTS_PER_WIN = 3;
const FORM_LENGTH = 5;

function getOutcome(scored: number, conceded: number): Outcome {
  if (scored === conceded) return 'D';
  return scored > conceded ? 'W' : 'L';
}

function computeTotals(teamId: string, results: MatchResult[]) {
  const outcomes: Outcome[] = [];
  let gf = 0;
  let ga = 0;
  for (const { homeId, awayId, homeScore, awayScore } of results) {
    if (homeId !== teamId && awayId !== teamId) continue;
    const [scored, conceded] = homeId === teamId ? [homeScore, awayScore] : [awayScore, homeScore];
    outcomes.push(getOutcome(scored, conceded));
    gf += scored;
    ga += conceded;
  }
  const countOutcome = (outcome: Outcome) => outcomes.filter(candidate => candidate === outcome).length;
  const won = countOutcome('W');
  const drawn = countOutcome('D');
  const points = POINTS_PER_WIN * won + drawn;
  const form = outcomes.slice(-FORM_LENGTH).join('');
  return { teamId, played: outcomes.length, won, drawn, lost: countOutcome('L'), gf, ga, points, form };
}

/** Points and goal difference in the matches between the teams that are level with `row`. */
function getHeadToHeadKeys(row: TeamTotals, rows: TeamTotals[], results: MatchResult[]): number[] {
  const levelIds = new Set(rows.filter(({ points }) => points === row.points).map(({ teamId }) => teamId));
  const meetings = results.filter(({ homeId, awayId }) => levelIds.has(homeId) && levelIds.has(awayId));
  const { points, gf, ga } = computeTotals(row.teamId, meetings);
  return [points, gf - ga];
}

function compareDescending(firstKeys: number[], secondKeys: number[]): number {
  return (
    firstKeys.map((key, index) => (secondKeys[index] ?? 0) - key).find(difference => difference !== 0) ?? 0
  );
}

/** `results` are oldest first. Teams that no rule separates keep the order of `teams`. */
export function rankTeams<Team extends { id: string }>(
  teams: Team[],
  results: MatchResult[],
  { tieBreak, pointsAdjustments }: RankingRules,
) {
  const rows = teams.map(team => {
    const totals = computeTotals(team.id, results);
    const pointsAdjustment = pointsAdjustments
      .filter(adjustment => adjustment.teamId === team.id)
      .reduce((sum, { points }) => sum + points, 0);
    return { ...totals, team, points: totals.points + pointsAdjustment, pointsAdjustment };
  });
  return rows
    .map(row => {
      const overallKeys = [row.gf - row.ga, row.gf];
      const headToHeadKeys = getHeadToHeadKeys(row, rows, results);
      const tieBreakKeys =
        tieBreak === 'headToHead' ? [headToHeadKeys, overallKeys] : [overallKeys, headToHeadKeys];
      return { row, sortKeys: [row.points, ...tieBreakKeys.flat()] };
    })
    .sort((first, second) => compareDescending(first.sortKeys, second.sortKeys))
    .map(({ row }, index) => ({ ...row, rank: index + 1 }));
}

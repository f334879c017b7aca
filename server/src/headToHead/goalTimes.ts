import type { MatchEvent, Score } from '../matches/schemas.js';
import { compareMatchTimes, type MatchTime } from '../timeline/matchClock.js';
import { getMatchTime, readValue, TEAM_SIDES, type TeamSide, type Timeline } from '../timeline/timeline.js';

export interface Goal extends MatchTime {
  side: TeamSide;
}

/** A goal that first shows after a longer feed gap has no known minute. */
const MAX_GAP_MINUTES = 3;

function listTimelineGoals(timeline: Timeline, side: TeamSide): Goal[] {
  const goals: Goal[] = [];
  timeline.playingMinutes.forEach((playingMinute, index) => {
    const goalCount = readValue(timeline.stats.goals[side], index);
    const gapMinutes = playingMinute - (timeline.playingMinutes[index - 1] ?? 0);
    // A lower count cancels the latest goals.
    if (goalCount < goals.length) goals.length = goalCount;
    const previousCount = index === 0 ? 0 : readValue(timeline.stats.goals[side], index - 1);
    if (gapMinutes > MAX_GAP_MINUTES) return;
    for (let count = previousCount; count < goalCount; count++) {
      goals.push({ ...getMatchTime(timeline, index), side });
    }
  });
  return goals;
}

/** The goals in order, from the events or else the timeline; undefined when neither accounts for `score`. */
export function findGoals(
  score: Score,
  events: MatchEvent[] | null,
  timeline?: Timeline,
): Goal[] | undefined {
  const candidates: (Goal[] | undefined)[] = [
    events?.filter(event => event.type === 'goal'),
    timeline && TEAM_SIDES.flatMap(side => listTimelineGoals(timeline, side)),
  ];
  return candidates
    .find(
      goals =>
        goals && TEAM_SIDES.every(side => goals.filter(goal => goal.side === side).length === score[side]),
    )
    ?.toSorted(compareMatchTimes);
}

import { getPlayerName, isRedCard } from '../language/eventDetails.js';
import {
  capitalize,
  describeMinute,
  formatPossessive,
  formatQuantity,
  spellNumber,
} from '../language/phrases.js';
import { findLeader, getOpponent } from '../timeline/sides.js';
import {
  type StoryFinder,
  describeDeficit,
  describeGoal,
  findComeback,
  findLeadingOutsider,
  getSideView,
} from './storyCandidate.js';
import { type MatchFacts, RECENT_MINUTE_COUNT } from './matchFacts.js';

const MIN_SWING_POINTS = 25;
const MIN_PRESSURE_MARGIN = 30;
const MIN_RECENT_SHOT_COUNT = 3;
const MIN_HIGH_GOAL_COUNT = 4;
const MIN_ROUT_LEAD = 3;

/** "with 20 minutes to go", "at half-time". */
function describeMoment({ match }: MatchFacts): string {
  const { status, minute, addedMinute } = match;
  if (status === 'ht') return 'at half-time';
  if (minute === null) return 'so far';
  if (minute >= 65 && minute < 90) return `with ${formatQuantity(90 - minute, 'minute')} to go`;
  return addedMinute
    ? describeMinute({ minute, addedMinute })
    : `after ${formatQuantity(Math.max(minute, 1), 'minute')}`;
}

/** "lead 2–1", "are level at 1–1", "trail 1–0". */
function describeStanding(facts: MatchFacts, side: 'home' | 'away'): string {
  const { score, lead } = getSideView(facts, side);
  if (lead === 0) return `are level at ${score}`;
  return lead > 0 ? `lead ${score}` : `trail ${getSideView(facts, getOpponent(side)).score}`;
}

const findRedCardStory: StoryFinder = facts => {
  const side = findLeader({ home: facts.match.homeRedCards ?? 0, away: facts.match.awayRedCards ?? 0 });
  if (!side) return undefined;
  const { team, opponent, lead } = getSideView(facts, side);
  const card = facts.events.findLast(event => event.side === side && isRedCard(event));
  const dismissal = `${(card && getPlayerName(card)) || 'A player'} was sent off${card ? ` ${describeMinute(card)}` : ''}`;
  const playerCount = 11 - ((side === 'home' ? facts.match.homeRedCards : facts.match.awayRedCards) ?? 1);
  const standing = describeStanding(facts, side);
  return {
    kind: 'redCard',
    interest: 45,
    wordings: [
      [
        `${capitalize(spellNumber(playerCount))}-man ${team} are ${lead >= 0 ? 'holding on' : 'up against it'}`,
        `${dismissal}, and ${team} ${standing} against ${opponent} ${describeMoment(facts)}.`,
      ],
      [
        `A red card for ${team}`,
        `${opponent} have the extra man and ${describeStanding(facts, getOpponent(side))}. ${dismissal}.`,
      ],
      [
        `${team} are down to ${spellNumber(playerCount)}`,
        `They ${standing} ${describeMoment(facts)}, short-handed against ${opponent}.`,
      ],
    ],
  };
};

const findUpsetStory: StoryFinder = facts => {
  const outsider = findLeadingOutsider(facts);
  if (!outsider) return undefined;
  const { team, opponent, score, chance } = outsider;
  return {
    kind: 'upset',
    interest: 60 - 60 * outsider.probability,
    wordings: [
      [
        `${team} have ${opponent} in trouble`,
        `Guru gave ${team} ${chance} before kick-off, yet they lead ${score} ${describeMoment(facts)}.`,
      ],
      [
        `An upset is on for ${team}`,
        `${opponent} started as favourites and are ${score} down to a side rated at ${chance}.`,
      ],
      [`${opponent} didn’t see this coming`, `It’s ${score} to outsiders ${team} ${describeMoment(facts)}.`],
    ],
  };
};

const findComebackStory: StoryFinder = facts => {
  const comeback = findComeback(facts);
  const goal = facts.goals.findLast(({ side }) => side === comeback?.side);
  if (!comeback || !goal) return undefined;
  const { team, opponent, lead } = getSideView(facts, comeback.side);
  const standing = describeStanding(facts, comeback.side);
  return {
    kind: 'comeback',
    interest: 20 + 15 * comeback.deficit + (lead > 0 ? 15 : 0),
    wordings: [
      [
        lead > 0 ? `${team} have turned it around` : `${team} are back in it`,
        `From ${describeDeficit(comeback.deficit)} down to ${opponent}, ${team} ${standing} after ${describeGoal(goal)}.`,
      ],
      [`${opponent} have let a lead slip`, `${capitalize(describeGoal(goal))} means ${team} ${standing}.`],
    ],
  };
};

const findSwingStory: StoryFinder = facts => {
  const side = findLeader(facts.recentWinProbabilityChange);
  const points = side ? facts.recentWinProbabilityChange[side] : 0;
  if (!side || points < MIN_SWING_POINTS) return undefined;
  const { team, opponent } = getSideView(facts, side);
  const goal = facts.goals.at(-1);
  const cause = goal?.side === side ? ` after ${describeGoal(goal)}` : '';
  return {
    kind: 'swing',
    interest: 15 + points / 2,
    wordings: [
      [
        `It has swung to ${team}`,
        `${formatPossessive(team)} chance of beating ${opponent} is up ${points} points in ${RECENT_MINUTE_COUNT} minutes${cause}.`,
      ],
      [
        `A big few minutes for ${team}`,
        `They ${describeStanding(facts, side)}${cause}, a ${points}-point jump in Guru’s numbers.`,
      ],
    ],
  };
};

const findPressureStory: StoryFinder = facts => {
  const side = findLeader(facts.pressure);
  if (!side || facts.match.status === 'ht') return undefined;
  const { team, opponent, lead } = getSideView(facts, side);
  const [pressure, opponentPressure] = [facts.pressure[side], facts.pressure[getOpponent(side)]];
  const shotCount = facts.recentShots[side];
  if (lead > 1 || pressure - opponentPressure < MIN_PRESSURE_MARGIN || !(shotCount >= MIN_RECENT_SHOT_COUNT))
    return undefined;
  const standing = describeStanding(facts, side);
  return {
    kind: 'pressure',
    interest: pressure / 3 + (lead <= 0 ? 10 : 0),
    wordings: [
      [
        `${team} have ${opponent} pinned back`,
        `${team} have had ${shotCount} shots in ${RECENT_MINUTE_COUNT} minutes, and ${standing}.`,
      ],
      [
        `${opponent} are under the cosh`,
        `Pressure reads ${pressure} to ${opponentPressure} for ${team}, who ${standing} ${describeMoment(facts)}.`,
      ],
      [
        `${team} are pushing`,
        `They ${standing}, and ${opponent} have faced ${shotCount} shots in quick succession.`,
      ],
    ],
  };
};

const findHighScoringStory: StoryFinder = facts => {
  const goalCount = facts.score.home + facts.score.away;
  const side = findLeader(facts.score) ?? 'home';
  const { team, opponent, score, lead } = getSideView(facts, side);
  if (lead >= MIN_ROUT_LEAD) {
    return {
      kind: 'rout',
      interest: 20 + lead,
      wordings: [
        [
          `${team} are running away with it`,
          `${team} are ${score} up on ${opponent} ${describeMoment(facts)}.`,
        ],
        [`A long day for ${opponent}`, `${team} are ${lead} goals clear and there’s little way back.`],
      ],
    };
  }
  if (goalCount < MIN_HIGH_GOAL_COUNT) return undefined;
  return {
    kind: 'highScoring',
    interest: 20 + 4 * goalCount,
    wordings: [
      [
        `${capitalize(spellNumber(goalCount))} goals and counting`,
        `${team} ${describeStanding(facts, side)} against ${opponent} ${describeMoment(facts)}.`,
      ],
      [
        `${team} and ${opponent} can’t stop scoring`,
        `There have been ${goalCount} goals already, and it stands at ${score}.`,
      ],
    ],
  };
};

const findScoreStory: StoryFinder = facts => {
  const side = findLeader(facts.score);
  const moment = describeMoment(facts);
  const { team, opponent, score } = getSideView(facts, side ?? 'home');
  const goal = facts.goals.findLast(event => event.side === side);
  if (side) {
    return {
      kind: 'lead',
      interest: 5,
      wordings: [
        [
          `${team} are in front`,
          goal
            ? `${capitalize(describeGoal(goal))} has ${team} ${score} up on ${opponent}.`
            : `${team} lead ${opponent} ${score} ${moment}.`,
        ],
        [`${opponent} have work to do`, `It’s ${score} to ${team} ${moment}.`],
        [`Advantage ${team}`, `${opponent} trail ${score} and need a response.`],
        [
          `${team} have a lead to protect`,
          `${capitalize(moment)}, they are ${score} up against ${opponent}.`,
        ],
      ],
    };
  }
  return {
    kind: 'level',
    interest: 5,
    wordings: [
      [`Nothing between ${team} and ${opponent}`, `It’s ${score} ${moment}.`],
      [`${team} v ${opponent} is wide open`, `${capitalize(moment)}, neither side is ahead.`],
      ['All square', `${team} and ${opponent} are locked at ${score}.`],
      ['Still anyone’s game', `${opponent} are holding ${team} at ${score} ${moment}.`],
    ],
  };
};

export const LIVE_STORY_FINDERS = [
  findRedCardStory,
  findUpsetStory,
  findComebackStory,
  findSwingStory,
  findPressureStory,
  findHighScoringStory,
  findScoreStory,
];

/** Up to 50: a close match is worth more the later it gets. */
export function rateTension({ match, score }: MatchFacts): number {
  if (match.group !== 'live' || match.isDataDelayed) return 0;
  const closeness = [1, 0.9, 0.2][Math.abs(score.home - score.away)] ?? 0;
  return closeness * (20 + Math.min(match.minute ?? 0, 90) / 3) * (match.status === 'ht' ? 0.5 : 1);
}

import { isRedCard } from '../language/eventDetails.js';
import { capitalize, describeMinute } from '../language/phrases.js';
import { findLeader, getOpponent } from '../timeline/sides.js';
import {
  type StoryFinder,
  describeDeficit,
  describeGoal,
  findComeback,
  findLeadingOutsider,
  getSideView,
} from './storyCandidate.js';

const MIN_LATE_GOAL_MINUTE = 85;
const MIN_ROUT_LEAD = 3;

const findUpsetStory: StoryFinder = facts => {
  const outsider = findLeadingOutsider(facts);
  if (!outsider) return undefined;
  const { team, opponent, score, chance } = outsider;
  return {
    kind: 'upsetResult',
    interest: 70 - 100 * outsider.probability,
    wordings: [
      [`${team} stun ${opponent}`, `Rated at just ${chance} before kick-off, ${team} won ${score}.`],
      [
        `A shock for ${opponent}`,
        `The favourites went down ${score} to ${team}, a result Guru put at ${chance}.`,
      ],
    ],
  };
};

const findComebackStory: StoryFinder = facts => {
  const comeback = findComeback(facts);
  if (!comeback) return undefined;
  const { team, opponent, score, lead } = getSideView(facts, comeback.side);
  const deficit = describeDeficit(comeback.deficit);
  return {
    kind: 'comebackResult',
    interest: 10 + 15 * comeback.deficit + (lead > 0 ? 20 : 0),
    wordings: [
      [
        `${team} fight back`,
        `${team} came from ${deficit} down to ${lead > 0 ? 'beat' : 'draw with'} ${opponent} ${score}.`,
      ],
      [
        `${opponent} let it slip`,
        `They were ${deficit} up, but ${team} ${lead > 0 ? 'won' : 'drew'} ${score}.`,
      ],
    ],
  };
};

const findLateGoalStory: StoryFinder = facts => {
  const goal = facts.goals.at(-1);
  if (!goal || goal.minute < MIN_LATE_GOAL_MINUTE) return undefined;
  const { team, opponent, score, lead } = getSideView(facts, goal.side);
  if (lead !== 0 && lead !== 1) return undefined;
  const result = `a ${score} ${lead === 1 ? 'win' : 'draw'}`;
  return {
    kind: 'lateGoal',
    interest: 42 + 8 * lead,
    wordings: [
      [
        `${team} leave it late`,
        `${capitalize(describeGoal(goal))} earned ${team} ${result} against ${opponent}.`,
      ],
      [`Late heartbreak for ${opponent}`, `${team} snatched ${result} through ${describeGoal(goal)}.`],
    ],
  };
};

const findRedCardStory: StoryFinder = facts => {
  const card = facts.events.find(isRedCard);
  if (!card) return undefined;
  const { team, opponent, score, lead } = getSideView(facts, card.side);
  const result =
    lead === 0
      ? `drew ${score} with`
      : lead > 0
        ? `still won ${score} against`
        : `lost ${getSideView(facts, getOpponent(card.side)).score} to`;
  return {
    kind: 'redCardResult',
    interest: 30,
    wordings: [
      [
        `${team} finish a man short`,
        `${team} had a player sent off ${describeMinute(card)} and ${result} ${opponent}.`,
      ],
    ],
  };
};

const findScoreStory: StoryFinder = facts => {
  const side = findLeader(facts.score);
  const { team, opponent, score, lead } = getSideView(facts, side ?? 'home');
  const interest = 4 * (facts.score.home + facts.score.away) + 2 * lead;
  const goal = facts.goals.findLast(event => event.side === side);
  if (!side) {
    return {
      kind: 'draw',
      interest,
      wordings: [
        [`${team} and ${opponent} share the points`, `It finished ${score}.`],
        ['Honours even', `${opponent} came away from ${team} with a ${score} draw.`],
      ],
    };
  }
  return {
    kind: 'win',
    interest,
    wordings: [
      [
        `${team} ${lead >= MIN_ROUT_LEAD ? 'thrash' : 'beat'} ${opponent}`,
        goal
          ? `${capitalize(describeGoal(goal))} ${facts.score[side] === 1 ? 'settled' : 'completed'} a ${score} win.`
          : `${team} won ${score}.`,
      ],
      [`${side === 'home' ? 'A home' : 'An away'} win for ${team}`, `${opponent} were beaten ${score}.`],
      [`No joy for ${opponent}`, `It ended ${score} to ${team}.`],
    ],
  };
};

export const RESULT_STORY_FINDERS = [
  findUpsetStory,
  findComebackStory,
  findLateGoalStory,
  findRedCardStory,
  findScoreStory,
];

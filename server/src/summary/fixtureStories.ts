import { formatPercent } from '../language/phrases.js';
import { findLeader, getOpponent } from '../timeline/sides.js';
import type { StoryFinder } from './storyCandidate.js';

const MAX_CLOSE_GAP = 0.12;

const findPredictionStory: StoryFinder = ({ match, preMatch, kickoffTime }) => {
  if (!preMatch) return undefined;
  const side = findLeader(preMatch) ?? 'home';
  const [team, opponent] = [match[side], match[getOpponent(side)]];
  const [chance, opponentChance] = [
    formatPercent(preMatch[side]),
    formatPercent(preMatch[getOpponent(side)]),
  ];
  const gap = Math.abs(preMatch.home - preMatch.away);
  if (gap <= MAX_CLOSE_GAP) {
    return {
      kind: 'closeFixture',
      interest: 30 - 100 * gap,
      wordings: [
        [
          `${match.home} v ${match.away} is too close to call`,
          `Guru has ${team} at ${chance} and ${opponent} at ${opponentChance}. Kick-off is at ${kickoffTime}.`,
        ],
        [
          `Little separates ${match.home} and ${match.away}`,
          `They meet at ${kickoffTime}, with the draw rated at ${formatPercent(preMatch.draw)}.`,
        ],
      ],
    };
  }
  return {
    kind: 'favourite',
    interest: 10 + 20 * gap,
    wordings: [
      [
        `${team} are favoured against ${opponent}`,
        `Guru gives ${team} ${chance} ${side === 'home' ? 'at home' : 'away from home'}, from ${kickoffTime}.`,
      ],
      [
        `A test for ${opponent}`,
        `They face ${team} at ${kickoffTime}, and their chance of winning is ${opponentChance}.`,
      ],
      [`${match.home} host ${match.away}`, `The ${kickoffTime} kick-off leans to ${team}, at ${chance}.`],
    ],
  };
};

const findMarketStory: StoryFinder = ({ match, preMatch, kickoffTime }) => {
  const { valueOutcome: side, pHome = 0, pAway = 0 } = match.marketComparison ?? {};
  if (!preMatch || !side || side === 'draw') return undefined;
  const text = `Guru gives ${match[side]} ${formatPercent(preMatch[side])} against ${match[getOpponent(side)]} at ${kickoffTime}, where the market says ${formatPercent(side === 'home' ? pHome : pAway)}.`;
  return { kind: 'market', interest: 25, wordings: [[`Guru and the market differ on ${match[side]}`, text]] };
};

const findKickoffStory: StoryFinder = ({ match, kickoffTime }) => ({
  kind: 'kickoff',
  interest: 0,
  wordings: [
    [`${match.home} take on ${match.away}`, `The ${match.league.name} match starts at ${kickoffTime}.`],
  ],
});

export const FIXTURE_STORY_FINDERS = [findPredictionStory, findMarketStory, findKickoffStory];

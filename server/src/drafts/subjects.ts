import { hasNumber, hasScoreState, hasStat, isComparedWithOpponent, type Claim } from './claims.js';
import type { Subject, TeamSide } from './terms.js';

type ResolvedSubject = Exclude<Subject, 'same' | 'pronoun' | 'opponent'>;
export type ResolvedClaim = Omit<Claim, 'subject'> & { subject?: ResolvedSubject };

/** The team that the prompt is talking about, and the claim that named it. */
interface Topic {
  subject: ResolvedSubject;
  source: Claim;
  /** Whether the claims listed after `source` are about the team too, or only those phrased like it. */
  coversList: 'always' | 'whenParallel' | 'never';
}

const OPPONENT_BY_SIDE: Record<TeamSide, TeamSide> = {
  home: 'away',
  away: 'home',
  favourite: 'underdog',
  underdog: 'favourite',
  leading: 'trailing',
  trailing: 'leading',
  either: 'either',
};

export function isTeamSide(subject: Subject | undefined): subject is TeamSide {
  return subject !== undefined && subject in OPPONENT_BY_SIDE;
}

export function getOpponent(side: TeamSide): TeamSide {
  return OPPONENT_BY_SIDE[side];
}

function isGoalMargin(claim: Claim): boolean {
  return claim.metric === 'goals' && isComparedWithOpponent(claim);
}

function getListCoverage(source: Claim): Topic['coversList'] {
  // "Fav losing, 20 shots" and "a red for the fav, 20 shots" count the match's shots.
  if (hasScoreState(source) || isGoalMargin(source) || source.isSubjectLast) return 'never';
  // So do "the home keeper has 5 saves, 20 shots" and "both teams score, 20 shots".
  if (source.metric === 'saves' || (source.subject === 'both' && source.metric === 'goals' && !source.amount))
    return 'never';
  const isSentence = source.hasVerb || source.connector === 'with' || source.subject === 'pronoun';
  return isSentence || !hasStat(source) ? 'always' : 'whenParallel';
}

/** Whether a claim that names no team continues the topic. */
function continuesTopic(claim: Claim, { source, coversList }: Topic, namesEachSide: boolean): boolean {
  if (claim.scope || claim.standing === 'level' || (claim.scoreline && !claim.standing)) return false;
  const needsTeam = claim.standing !== undefined || claim.hasVerb || isComparedWithOpponent(claim);
  const restatesSource = claim.metric === source.metric && source.amount !== undefined && !hasNumber(source);
  if (needsTeam || restatesSource || claim.connector === 'with' || claim.connector === 'but') return true;
  if (coversList !== 'whenParallel') return coversList === 'always';
  // In "home form 10+, away form 10+, 3 goals" every team stat names its team.
  return !namesEachSide && (claim.isAmountFirst === source.isAmountFirst || claim.isNegated);
}

function resolveReference(subject: Subject, topic: Topic | undefined): ResolvedSubject {
  if (subject === 'pronoun' || subject === 'same') return topic?.subject ?? 'either';
  if (subject !== 'opponent') return subject;
  // "Either team" has no fixed opponent.
  return isTeamSide(topic?.subject) && topic.subject !== 'either'
    ? getOpponent(topic.subject)
    : 'unsupported';
}

/** "A team is a goal down" and "losing" can only be about the trailing team. */
function inferFromScore(claim: Claim, subject: ResolvedSubject | undefined): ResolvedSubject | undefined {
  if ((subject !== undefined && subject !== 'either') || claim.isNegated) return subject;
  if (claim.standing === 'behind' || (isGoalMargin(claim) && claim.comparison === 'behind'))
    return 'trailing';
  if (claim.standing === 'ahead') return 'leading';
  return isGoalMargin(claim) ? 'either' : subject;
}

/** In "15 shots while losing" and "a team has 15 shots but is a goal down", the score says which team was meant. */
function narrowByScore(claims: ResolvedClaim[], originals: Claim[]): ResolvedClaim[] {
  const scoreIndex = claims.findIndex(
    (claim, index) =>
      (claim.standing !== undefined || isGoalMargin(claim)) &&
      (claim.subject === 'trailing' || claim.subject === 'leading') &&
      originals[index]?.subject !== claim.subject,
  );
  const subject = claims[scoreIndex]?.subject;
  if (!subject) return claims;
  return claims.map((claim, index) => {
    const lacksTeam =
      !claim.subject &&
      !claim.scope &&
      hasStat(claim) &&
      index < scoreIndex &&
      !originals[scoreIndex]?.subject;
    return claim.subject === 'either' || lacksTeam ? { ...claim, subject } : claim;
  });
}

/** "Either team" has no fixed opponent, so what a team that is ahead concedes is the leading team's. */
function narrowConceded(claims: ResolvedClaim[]): ResolvedClaim[] {
  const isTeamAhead = claims.some(claim => claim.subject === 'either' && isGoalMargin(claim));
  return claims.map(claim =>
    isTeamAhead && claim.isConceded && claim.subject === 'either' ? { ...claim, subject: 'leading' } : claim,
  );
}

/** Gives each claim the team that it is about, following pronouns and lists. */
export function resolveSubjects(claims: Claim[]): ResolvedClaim[] {
  const namesEachSide = claims.filter(claim => claim.subject && hasStat(claim) && !claim.hasVerb).length > 1;
  let topic: Topic | undefined;
  const resolvedClaims = claims.map((claim): ResolvedClaim => {
    const isContinued = !claim.subject && topic !== undefined && continuesTopic(claim, topic, namesEachSide);
    const namedSubject = claim.subject && resolveReference(claim.subject, topic);
    const subject = inferFromScore(claim, isContinued ? topic?.subject : namedSubject);
    // "A tight game" bounds both teams' leads without being about either.
    const namesTeam = subject !== undefined && !(subject === 'both' && isGoalMargin(claim));
    if (namesTeam && (!isContinued || claim.hasVerb || claim.connector === 'with')) {
      topic = { subject, source: claim, coversList: getListCoverage(claim) };
    } else if (topic && !subject && hasStat(claim)) {
      topic = { ...topic, coversList: 'never' };
    }
    return { ...claim, subject };
  });
  return narrowConceded(narrowByScore(resolvedClaims, claims));
}

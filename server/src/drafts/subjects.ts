import { hasScoreState, hasStat, type Claim } from './claims.js';
import type { Subject, TeamSide } from './terms.js';

export type ResolvedSubject = Exclude<Subject, 'same' | 'pronoun' | 'opponent'>;
export type ResolvedClaim = Omit<Claim, 'subject'> & { subject?: ResolvedSubject };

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

/** The team that the prompt was last talking about, and the claim that named it. */
interface Topic {
  subject: ResolvedSubject;
  source: Claim;
}

/** Whether a claim that names no team continues the topic: "home has 5 corners, 9 shots" against "home form 10+, 3 goals". */
function continuesTopic(claim: Claim, { source }: Topic, namesEachSide: boolean): boolean {
  if (claim.scope || claim.standing === 'level') return false;
  if (claim.scoreline && !claim.standing) return false;
  if (claim.standing || claim.hasVerb || claim.connector === 'with') return true;
  if (source.metric === 'saves' && !claim.comparison) return false;
  if (!hasStat(source) || isGoalMargin(source))
    return (
      (!hasScoreState(source) && !hasStat(source)) ||
      claim.connector === 'but' ||
      (claim.comparison !== undefined && claim.comparison !== 'rise')
    );
  if (source.isSubjectLast) return false;
  if (source.hasVerb || claim.comparison === 'ahead' || claim.comparison === 'behind') return true;
  return !namesEachSide && (claim.isAmountFirst === source.isAmountFirst || claim.isNegated);
}

function isGoalMargin({ metric, comparison }: Claim): boolean {
  return metric === 'goals' && (comparison === 'ahead' || comparison === 'behind');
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

/** Gives each claim the team that it is about, following pronouns and lists. */
export function resolveSubjects(claims: Claim[]): ResolvedClaim[] {
  const namesEachSide = claims.filter(claim => claim.subject && hasStat(claim) && !claim.hasVerb).length > 1;
  let topic: Topic | undefined;
  const resolvedClaims = claims.map((claim): ResolvedClaim => {
    const isContinued = !claim.subject && topic !== undefined && continuesTopic(claim, topic, namesEachSide);
    const namedSubject = claim.subject && resolveReference(claim.subject, topic);
    const subject = inferFromScore(claim, isContinued ? topic?.subject : namedSubject);
    const isNewTopic = !isContinued || claim.hasVerb || claim.connector === 'with';
    if (subject && isNewTopic) {
      topic = {
        subject,
        source: {
          ...claim,
          hasVerb: claim.hasVerb || claim.connector === 'with' || claim.subject === 'pronoun',
        },
      };
    } else if (!subject && claim.scope && hasStat(claim) && topic) {
      topic = { ...topic, source: { ...topic.source, isSubjectLast: true } };
    }
    return { ...claim, subject };
  });
  return narrowEitherTeam(resolvedClaims);
}

/** In "a team has 15 shots while losing", the standing says which team was meant. */
function narrowEitherTeam(claims: ResolvedClaim[]): ResolvedClaim[] {
  const side = claims.find(
    claim =>
      (claim.standing || isGoalMargin(claim)) &&
      (claim.subject === 'trailing' || claim.subject === 'leading'),
  )?.subject;
  return side
    ? claims.map(claim => (claim.subject === 'either' ? { ...claim, subject: side } : claim))
    : claims;
}

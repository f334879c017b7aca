import { MIN_COOLDOWN_MIN, ONCE_PER_MATCH_COOLDOWN_MIN } from '../alerts/schemas.js';
import { LAST_MINUTE } from '../timeline/matchClock.js';
import type { NamedLeague } from './lexicon.js';
import { filterTerms, isKind, type Settings, type Span, type Term, type TermOfKind } from './terms.js';

function isValidSettings({
  minuteFrom = 0,
  minuteTo = LAST_MINUTE,
  cooldownMin = MIN_COOLDOWN_MIN,
}: Settings) {
  const isValidCooldown = cooldownMin >= MIN_COOLDOWN_MIN && cooldownMin <= ONCE_PER_MATCH_COOLDOWN_MIN;
  const isValidRange = minuteFrom >= 0 && minuteFrom <= minuteTo && minuteTo <= LAST_MINUTE;
  return isValidCooldown && isValidRange && [minuteFrom, minuteTo, cooldownMin].every(Number.isInteger);
}

function contradicts(settings: Settings, addition: Settings): boolean {
  const fields = Object.keys(addition) as (keyof Settings)[];
  return fields.some(field => field in settings && settings[field] !== addition[field]);
}

/** Combines the prompt's settings. A stated minute outranks "late" or "second half"; a contradiction is reported. */
export function mergeSettings(terms: TermOfKind<'setting'>[]): { settings: Settings; unreadSpans: Span[] } {
  let settings: Settings = {};
  const unreadSpans: Span[] = [];
  const exactFirst = terms.toSorted(
    (a, b) => Number(a.isApproximate ?? false) - Number(b.isApproximate ?? false),
  );
  for (const term of exactFirst) {
    const merged = { ...term.settings, ...settings };
    if (!isValidSettings(merged) || (!term.isApproximate && contradicts(settings, term.settings)))
      unreadSpans.push(term);
    else settings = merged;
  }
  if (!settings.halfTimeOnly) return { settings, unreadSpans };

  // A half-time alert ignores its minute range.
  const { minuteFrom, minuteTo, ...halfTimeSettings } = settings;
  const ignoredTerms = terms.filter(term => term.settings.minuteFrom !== undefined);
  return { settings: halfTimeSettings, unreadSpans: [...unreadSpans, ...ignoredTerms] };
}

/** The leagues named in `terms`, less those that follow "except". Empty means all leagues. */
export function readLeagueIds(terms: Term[], leagues: NamedLeague[]): string[] {
  const includedIds = new Set<string>();
  const excludedIds = new Set<string>();
  let target = includedIds;
  for (const term of terms) {
    if (term.kind === 'league') term.leagueIds.forEach(id => target.add(id));
    else target = term.kind === 'except' ? excludedIds : includedIds;
  }
  const candidateIds =
    includedIds.size === 0 && excludedIds.size > 0 ? leagues.map(league => league.id) : [...includedIds];
  return candidateIds.filter(id => !excludedIds.has(id));
}

/** Settings and leagues apply to the whole alert, so they take no part in its statements. */
export function isAlertWide(term: Term, index: number, terms: Term[]): boolean {
  return isKind(term, 'setting', 'league') || (term.kind === 'except' && isKind(terms[index + 1], 'league'));
}

/** In "8 corners before 30 or a red card" the time covers one alternative only, which an alert cannot say. */
export function findOneSidedSettings(terms: Term[]): Span[] {
  return terms.filter((term, index) => {
    const isTimeOrLeague = term.kind === 'league' || (term.kind === 'setting' && !term.settings.logic);
    const endsAlternative =
      isKind(terms[index + 1], 'or') && filterTerms(terms.slice(0, index), 'metric').length > 0;
    return isTimeOrLeague && endsAlternative && !isRepeatedLater(term, terms.slice(index + 1));
  });
}

function isRepeatedLater(term: Term, following: Term[]): boolean {
  const serializeTerm = (candidate: Term) => JSON.stringify({ ...candidate, start: 0, end: 0 });
  return following.some(candidate => serializeTerm(candidate) === serializeTerm(term));
}

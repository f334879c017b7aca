import type { GetSummaryData, GetSummaryResponse, Match } from '@data/api/generated/types.gen';
import { type Handler, respondWith } from '../fakeApi';

/** The first of `liveMatches` has the story, and the others are listed. */
export function createSummaryHandler(liveMatches: Match[]): Handler {
  const [match, ...otherMatches] = liveMatches;
  const otherMatchIds = otherMatches.map(({ id }) => id);
  const story = match && {
    title: 'The match to watch',
    text: `${match.home} have had 3 shots in 10 minutes.`,
    match,
  };
  return respondWith<GetSummaryData, GetSummaryResponse>('GET', '/summary', () => ({
    date: '2027-01-16',
    headline: match ? `${match.home} have ${match.away} pinned back` : 'No football today',
    overview: match ? `${liveMatches.length} matches are live.` : 'There are no fixtures today.',
    counts: { live: liveMatches.length, upcoming: 0, finished: 0, goals: 2 * liveMatches.length },
    sections: story ? [{ group: 'live', stories: [story], otherMatchIds }] : [],
    text: '',
    matchIds: liveMatches.map(({ id }) => id),
    createdAt: '2027-01-16T16:24:00.000Z',
  }));
}

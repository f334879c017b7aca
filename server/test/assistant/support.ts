import { createSnapshot, sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

export const CHAT_URL = '/matches/match-1/chat';

/** Arsenal win a corner every 10 minutes and shoot every 5; Chelsea score at 20′ and have a man sent off at 55′. */
export function createMatchAt(lastMinute: number) {
  const snapshots = Array.from({ length: lastMinute }, (_, index) => {
    const minute = index + 1;
    return createSnapshot(
      minute,
      {
        corners: Math.floor(minute / 10),
        shotsOff: Math.floor(minute / 5),
        dangerousAttacks: minute,
        possession: 60,
      },
      {
        goals: Number(minute >= 20),
        shotsOn: Number(minute >= 20),
        red: Number(minute >= 55),
        possession: 40,
      },
    );
  });
  const events = [
    { minute: 20, type: 'goal', side: 'away', detail: 'C. Palmer (penalty)' },
    { minute: 55, type: 'card', side: 'away', detail: 'Red card: M. Caicedo' },
    { minute: 60, type: 'sub', side: 'home', detail: 'L. Trossard for G. Martinelli' },
  ].filter(({ minute }) => minute <= lastMinute);
  return {
    snapshots,
    events,
    homeScore: 0,
    awayScore: Number(lastMinute >= 20),
    market: { home: 2, draw: 4, away: 4 },
  };
}

export async function startChat(match: object = createMatchAt(70), tier = 'guru') {
  const context = await buildTestApp();
  await sendUpdate(context, match);
  const user = await createUser(context, { tier });
  const postQuestion = (text: string) => user.request('POST', CHAT_URL, { text });
  const ask = async (text: string) => (await postQuestion(text)).json();
  const getChat = async () => (await user.request('GET', CHAT_URL)).json();
  return { context, user, postQuestion, ask, getChat };
}

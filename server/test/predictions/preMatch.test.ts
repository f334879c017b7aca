import { describe, expect, test } from 'vitest';
import { findTimeline } from '../../src/timeline/queries.js';
import { createSnapshot, sendUpdate } from '../support/feed.js';
import { buildPredictionsApp, createPastMatch, UPCOMING } from './apiFixtures.js';

const AWAY_FAVOURITE = { home: 7.6, draw: 3.8, away: 1.52 };

describe('an upcoming match', () => {
  test('has a prediction as soon as it is ingested', async () => {
    const { context, getPredictions } = await buildPredictionsApp();
    await sendUpdate(context, UPCOMING);
    expect(await getPredictions()).toMatchObject({
      pre: { matchId: 'match-1', kind: 'pre', cause: 'fixture', confidence: 'low', minute: null },
      live: null,
      history: [],
      marketComparison: null,
    });
  });

  test('follows a result that the feed reports later', async () => {
    const { context, getPredictions } = await buildPredictionsApp();
    await sendUpdate(context, UPCOMING);
    const before = await getPredictions();
    await sendUpdate(context, createPastMatch(1, 0, 4));
    await context.runJobs();
    expect((await getPredictions()).pre.pAway).toBeGreaterThan(before.pre.pAway);
  });

  test('follows a corrected result', async () => {
    const { context, getPredictions, importHistory } = await buildPredictionsApp();
    await importHistory(createPastMatch(1, 0, 4), UPCOMING);
    const before = await getPredictions();
    await sendUpdate(context, createPastMatch(1, 4, 0));
    await context.runJobs();
    expect((await getPredictions()).pre.pHome).toBeGreaterThan(before.pre.pHome);
  });

  test('gets the same prediction at ingest as from the refresh job', async () => {
    const { context, getPredictions, importHistory } = await buildPredictionsApp();
    await importHistory(createPastMatch(1, 0, 4), createPastMatch(8, 1, 1), { ...UPCOMING, id: 'imported' });
    await sendUpdate(context, UPCOMING);
    expect((await getPredictions()).pre.pHome).toBe((await getPredictions('imported')).pre.pHome);
  });

  test('learns nothing from an abandoned match', async () => {
    const { context, getPredictions, importHistory } = await buildPredictionsApp();
    await sendUpdate(context, UPCOMING);
    const before = await getPredictions();
    await importHistory(createPastMatch(1, 0, 4, { status: 'abandoned' }));
    expect(await getPredictions()).toEqual(before);
  });

  test('is listed with its prediction and market comparison', async () => {
    const { context, user } = await buildPredictionsApp();
    await sendUpdate(context, { ...UPCOMING, market: AWAY_FAVOURITE });
    expect((await user.request('GET', '/matches')).json().matches).toMatchObject([
      {
        prediction: { kind: 'pre', likeliestOutcome: 'home' },
        marketComparison: { agrees: false, valueOutcome: 'home' },
      },
    ]);
  });
});

describe('at kickoff', () => {
  test('the pre-match prediction is frozen', async () => {
    const { context, getPredictions, importHistory } = await buildPredictionsApp();
    await sendUpdate(context, UPCOMING);
    const { pre } = await getPredictions();
    await sendUpdate(context, { ...UPCOMING, status: 'live' });
    await sendUpdate(context, { ...UPCOMING, status: 'finished', homeScore: 5, awayScore: 0 });
    await importHistory(createPastMatch(1, 0, 4));
    expect((await getPredictions()).pre).toEqual(pre);
  });

  test('it is frozen even while the feed is late', async () => {
    const { context, getPredictions, importHistory } = await buildPredictionsApp();
    await sendUpdate(context, UPCOMING);
    const { pre } = await getPredictions();
    context.clock.setTime(UPCOMING.kickoff);
    await importHistory(createPastMatch(1, 0, 4));
    expect((await getPredictions()).pre).toEqual(pre);
  });

  test('a match first seen live learns nothing from later results', async () => {
    const { context, getPredictions, importHistory } = await buildPredictionsApp();
    await importHistory(createPastMatch(1, 1, 0), createPastMatch(20, 0, 9));
    await sendUpdate(context, { kickoff: createPastMatch(20, 0, 0).kickoff });
    expect((await getPredictions()).pre.pHome).toBe((await getPredictions('past-20')).pre.pHome);
  });
});

describe('imported history', () => {
  const snapshots = [createSnapshot(10), createSnapshot(80, { goals: 1 })];
  const getHomeSeries = async (context, matchId) => [
    ...(await findTimeline(context.database, matchId)).stats.winProbability.home,
  ];

  test('changing a later result leaves earlier predictions unchanged', async () => {
    const { context, getPredictions, importHistory } = await buildPredictionsApp();
    await importHistory(
      createPastMatch(1, 1, 0),
      createPastMatch(8, 1, 0, { snapshots }),
      createPastMatch(15, 1, 0),
    );
    const before = await getPredictions('past-8');
    await sendUpdate(context, createPastMatch(15, 0, 7));
    await context.runJobs();
    expect(before.pre.cause).toBe('backfill');
    expect(await getPredictions('past-8')).toEqual(before);
  });

  test('winProbability is recomputed when an import adds earlier results', async () => {
    const { context, importHistory } = await buildPredictionsApp();
    await importHistory(createPastMatch(15, 1, 0, { snapshots }));
    const [before] = await getHomeSeries(context, 'past-15');
    await importHistory(createPastMatch(1, 0, 5), createPastMatch(8, 0, 5));
    expect((await getHomeSeries(context, 'past-15'))[0]).toBeLessThan(before - 5);
  });

  test('a snapshot’s winProbability ignores the rest of the match', async () => {
    const { context, importHistory } = await buildPredictionsApp();
    const lostSnapshots = [snapshots[0], createSnapshot(80, {}, { goals: 1 })];
    await importHistory(
      createPastMatch(1, 1, 0, { snapshots }),
      createPastMatch(1, 0, 1, { id: 'lost', snapshots: lostSnapshots }),
    );
    const [won, lost] = [await getHomeSeries(context, 'past-1'), await getHomeSeries(context, 'lost')];
    expect(won[0]).toBe(lost[0]);
    expect(won[1]).toBeGreaterThan(lost[1] + 70);
  });

  test('a finished timeline that the feed posts gets winProbability too', async () => {
    const { context } = await buildPredictionsApp();
    await sendUpdate(context, createPastMatch(1, 1, 0, { snapshots }));
    await context.runJobs();
    expect((await getHomeSeries(context, 'past-1'))[1]).toBeGreaterThan(70);
  });

  test('the scheduled run refreshes a league whose job was lost', async () => {
    const { context, getPredictions } = await buildPredictionsApp();
    await sendUpdate(context, createPastMatch(1, 1, 0));
    await context.runTask('refreshPredictions');
    expect((await getPredictions('past-1')).pre).not.toBeNull();
  });
});

describe('Guru’s record', () => {
  const getRecord = async (user, query = '') =>
    (await user.request('GET', `/predictions/record${query}`)).json();

  test('has no rates without a finished match', async () => {
    const { user, importHistory } = await buildPredictionsApp();
    await importHistory(UPCOMING);
    expect(await getRecord(user)).toMatchObject({
      guru: { matchCount: 0, correctRate: null },
      value: { count: 0, hitRate: null },
      firstKickoff: null,
    });
  });

  test('scores stored predictions beside the market’s', async () => {
    const { user, getPredictions, importHistory } = await buildPredictionsApp();
    await importHistory(createPastMatch(1, 0, 1, { market: AWAY_FAVOURITE }));
    const { pHome } = (await getPredictions('past-1')).pre;
    const record = await getRecord(user);
    expect(record).toMatchObject({
      guru: { matchCount: 1, correctRate: 0 },
      market: { matchCount: 1, correctRate: 1 },
      value: { count: 1, guruProbability: pHome, marketProbability: expect.closeTo(0.125, 9), hitRate: 0 },
      backfilledCount: 1,
    });
    expect(record.market.bins[6]).toEqual({
      from: 0.6,
      to: 0.7,
      count: 1,
      meanProbability: expect.closeTo(0.625, 9),
      hitRate: 1,
    });
  });

  test('adds up the leagues, unless one is chosen', async () => {
    const { user, importHistory } = await buildPredictionsApp();
    const league = { id: 'eng-2', name: 'Championship', country: 'England' };
    await importHistory(createPastMatch(1, 1, 0), createPastMatch(8, 0, 1, { league }));
    expect((await getRecord(user)).guru).toMatchObject({ matchCount: 2, correctRate: 0.5 });
    expect((await getRecord(user, '?league=eng-2')).guru).toMatchObject({ matchCount: 1, correctRate: 0 });
  });

  test('judges a match with extra time by its regulation score', async () => {
    const { user, importHistory } = await buildPredictionsApp();
    await importHistory(
      createPastMatch(1, 1, 0, { snapshots: [createSnapshot(90), createSnapshot(120, { goals: 1 })] }),
    );
    expect((await getRecord(user)).guru.correctRate).toBe(0);
  });
});

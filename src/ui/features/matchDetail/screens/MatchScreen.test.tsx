import { screen } from '@testing-library/react-native';
import type { MatchStats, Trigger } from '@data/api/generated/types.gen';
import { renderApp } from '@ui/shared/testing/render';
import { refuseConnection, respondWithError } from '../../../../../dev/fakeApi/fakeApi';
import {
  buildMatch,
  buildMatchStats,
  buildSideStats,
  respondWithMatches,
  respondWithMatchStats,
  SCHEDULED_FIELDS,
} from '../../../../../dev/fakeApi/handlers/matches';
import { buildTrigger, createTriggerHandlers } from '../../../../../dev/fakeApi/handlers/triggers';

const corners = {
  home: buildSideStats('home', { corners: 9 }),
  away: buildSideStats('away', { corners: 3 }),
};
const momentum = [40, 25, -10].map((value, index) => ({
  minute: index + 1,
  addedMinute: 0,
  playingMinute: index + 1,
  momentum: value,
}));
const trigger = buildTrigger();

async function renderMatch(fields: Partial<MatchStats>, triggers: Trigger[] = []) {
  const app = await renderApp({
    path: triggers[0] ? `matches/match-1?tab=stats&triggerId=${triggers[0].id}` : 'matches/match-1',
    handlers: [respondWithMatchStats(buildMatchStats(fields)), ...createTriggerHandlers(triggers)],
  });
  await screen.findByRole('tab', { name: 'Stats' });
  return app;
}

test('shows a known stat and hides an unknown one', async () => {
  await renderMatch(corners);

  expect(screen.getByLabelText('Corners: home 9, away 3')).toBeOnTheScreen();
  expect(screen.queryByText('Shots on target')).not.toBeOnTheScreen();
});

test('summarises the momentum chart in a sentence', async () => {
  await renderMatch({ momentum });

  expect(
    screen.getByRole('img', { name: /Arsenal were on top for 2 minutes and Man City for 1/ }),
  ).toBeOnTheScreen();
});

test('labels the header’s scorers with their team', async () => {
  await renderMatch({
    events: [{ minute: 46, addedMinute: 0, type: 'goal', side: 'home', detail: 'B. Ford (penalty)' }],
  });

  expect(screen.getByLabelText('Goals for Arsenal: Ford 46′ pen')).toBeOnTheScreen();
});

test('lists the timeline latest first', async () => {
  await renderMatch({
    events: [
      { minute: 45, addedMinute: 3, type: 'goal', side: 'away', detail: 'A. Smith' },
      { minute: 46, addedMinute: 0, type: 'goal', side: 'home', detail: 'B. Ford (penalty)' },
    ],
  });

  expect(screen.getAllByRole('listitem').map(item => item.props['aria-label'])).toEqual([
    '46′, Arsenal, B. Ford 1–1, Penalty',
    '45+3′, Man City, A. Smith 0–1, Goal',
  ]);
});

test('a matched alert shows its stored values, not the current ones', async () => {
  await renderMatch(corners, [trigger]);

  expect(await screen.findByLabelText('Total corners: 10, ≥ 8. Met')).toBeOnTheScreen();
});

test('a matched alert highlights the stats that it read', async () => {
  await renderMatch(corners, [trigger]);

  expect(await screen.findByHintText('Matched by your alert')).toHaveAccessibleName(/^Corners/);
});

test('shows every alert that shared the push', async () => {
  const otherTrigger = buildTrigger({ id: '3d1c7f0e-8a52-4b6e-9c41-5e2f7a9b0c02', alertName: 'Corner rush' });
  await renderMatch(corners, [trigger, otherTrigger]);

  expect(await screen.findByText('Alert matched · Late pressure')).toBeOnTheScreen();
  expect(screen.getByText('Alert matched · Corner rush')).toBeOnTheScreen();
});

test('a retracted alert is marked and highlights nothing', async () => {
  await renderMatch(corners, [buildTrigger({ isRetracted: true })]);

  expect(await screen.findByText('Alert retracted · Late pressure')).toBeOnTheScreen();
  expect(screen.queryByHintText('Matched by your alert')).not.toBeOnTheScreen();
});

test('says so when the matched values fail to load', async () => {
  await renderApp({
    path: `matches/match-1?triggerId=${trigger.id}`,
    handlers: [respondWithError('GET', '/triggers/{id}/group', { status: 500, code: 'internal_error' })],
  });

  expect(await screen.findByText('Your alert’s figures didn’t load.')).toBeOnTheScreen();
});

test('before kickoff, Stats leads to Guru Vision', async () => {
  const { user } = await renderMatch({ match: buildMatch(SCHEDULED_FIELDS) });

  await user.press(screen.getByRole('button', { name: 'See Guru’s prediction' }));

  expect(screen.getByRole('tab', { name: 'Guru Vision' })).toBeSelected();
});

test('a postponed match says so', async () => {
  await renderMatch({ match: buildMatch({ ...SCHEDULED_FIELDS, status: 'postponed' }) });

  expect(screen.getByText('Match postponed')).toBeOnTheScreen();
});

test('a match with snapshots offers its replay', async () => {
  await renderMatch({ momentum });

  expect(screen.getByRole('button', { name: 'Replay this match' })).toBeOnTheScreen();
});

test('an unknown tab in a link opens Stats', async () => {
  await renderApp({ path: 'matches/match-1?tab=lineups' });

  expect(await screen.findByRole('tab', { name: 'Stats' })).toBeSelected();
});

test('the header shows the listed score when the stats cannot load', async () => {
  const { user } = await renderApp({
    handlers: [respondWithMatches([buildMatch()]), refuseConnection('GET', '/matches/{id}/stats')],
  });

  await user.press(await screen.findByTestId('match-row'));

  expect(await screen.findByText('Stats didn’t load')).toBeOnTheScreen();
  expect(screen.getByText('1 – 1')).toBeOnTheScreen();
});

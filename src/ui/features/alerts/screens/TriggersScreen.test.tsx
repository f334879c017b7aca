import { screen } from '@testing-library/react-native';
import { renderApp } from '@ui/shared/testing/render';
import { respondWith } from '../../../../../dev/fakeApi/fakeApi';
import { buildAlert, buildId, createAlertHandlers } from '../../../../../dev/fakeApi/handlers/alerts';
import { buildTrigger, createTriggerHandlers } from '../../../../../dev/fakeApi/handlers/triggers';

function renderTrigger(fields) {
  return renderApp({ path: 'alerts/triggers', handlers: createTriggerHandlers([buildTrigger(fields)]) });
}

test('shows that quiet hours held a push back', async () => {
  await renderTrigger({ deliveryState: 'quietHours' });

  expect(await screen.findByText('Quiet hours')).toBeOnTheScreen();
});

test('marks a retracted trigger', async () => {
  await renderTrigger({ isRetracted: true });

  expect(await screen.findByText('Retracted · Late pressure · 66′')).toBeOnTheScreen();
});

test('shows what happened in the next 15 minutes', async () => {
  await renderTrigger({ outcomes: { goal: 'didNotHappen', corner: 'happened', card: 'noData' } });

  expect(await screen.findByText('Corner')).toBeOnTheScreen();
  expect(screen.getByText('No goal')).toBeOnTheScreen();
  expect(screen.queryByText('Card')).not.toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const twoPages = respondWith('GET', '/triggers', ({ query }) =>
    query.cursor
      ? { triggers: [buildTrigger({ id: buildId(2), alertName: 'Older alert' })], nextCursor: null }
      : { triggers: [buildTrigger()], nextCursor: '1' },
  );

  await renderApp({ path: 'alerts/triggers', handlers: [twoPages] });

  expect(await screen.findByText('Older alert · 66′')).toBeOnTheScreen();
});

test('asks for one alert’s triggers, under that alert’s name', async () => {
  const alert = buildAlert({ name: 'Corner rush' });
  const { fakeApi } = await renderApp({
    path: `alerts/triggers?alertId=${alert.id}`,
    handlers: createAlertHandlers([alert]),
  });

  expect(await screen.findByRole('heading', { name: 'Corner rush' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET', '/triggers')[0].query.alertId).toBe(alert.id);
});

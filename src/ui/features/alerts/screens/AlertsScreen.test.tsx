import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderApp } from '@ui/shared/testing/render';
import { refuseConnection, respondWith, respondWithError } from '../../../../../dev/fakeApi/fakeApi';
import { createAccountHandlers } from '../../../../../dev/fakeApi/handlers/account';
import { buildAlert, buildId, createAlertHandlers } from '../../../../../dev/fakeApi/handlers/alerts';
import { buildTrigger, createTriggerHandlers } from '../../../../../dev/fakeApi/handlers/triggers';
import { createFakePush } from '../../../../../dev/standIns/push';
import { createMemoryStorage } from '../../../../../dev/standIns/storage';

function renderAlerts(alerts = [buildAlert()], ...handlers) {
  return renderApp({ path: 'alerts', handlers: [...createAlertHandlers(alerts), ...handlers] });
}

async function chooseMenuItem(user, name: string) {
  await user.press(await screen.findByRole('button', { name: 'Options for Late pressure' }));
  await user.press(screen.getByRole('button', { name }));
}

test('a template opens the builder with its conditions', async () => {
  const { user } = await renderAlerts([]);

  await user.press(await screen.findByRole('button', { name: 'Corner rush' }));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Corner rush');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('3');
});

test('shows the server’s summary and the last trigger of an alert', async () => {
  const lastTrigger = {
    id: buildId(9),
    matchId: 'm1',
    home: 'Lazio',
    away: 'Roma',
    createdAt: '2020-01-09T12:00:00Z',
  };
  await renderAlerts([buildAlert({ summary: 'Total cards ≥ 4', lastTrigger })]);

  expect(await screen.findByText('Total cards ≥ 4')).toBeOnTheScreen();
  expect(screen.getByText('9 Jan · Lazio v Roma')).toBeOnTheScreen();
});

test('switching an alert off updates the active count', async () => {
  const { user } = await renderAlerts();

  await user.press(await screen.findByRole('switch', { name: 'Late pressure' }));

  expect(await screen.findByText('0 of 2 active')).toBeOnTheScreen();
});

test('a switch that fails moves back and says why', async () => {
  const { user } = await renderAlerts(
    [buildAlert()],
    respondWithError('PATCH', '/alerts/{id}', { status: 409, code: 'conflict', message: 'Try later' }),
  );

  await user.press(await screen.findByRole('switch', { name: 'Late pressure' }));

  expect(await screen.findByText('Try later')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Late pressure' })).toBeChecked());
});

test('a rate-limited switch shows a countdown', async () => {
  const refusal = { status: 429, code: 'rate_limited', message: 'Too many.', retryAfterSeconds: 600 };
  const { user } = await renderAlerts([buildAlert()], respondWithError('PATCH', '/alerts/{id}', refusal));

  await user.press(await screen.findByRole('switch', { name: 'Late pressure' }));

  expect(await screen.findByText(/^Too many\. Try again in (10:00|9:\d\d)\.$/)).toBeOnTheScreen();
});

test('Delete asks before it deletes', async () => {
  const { user, fakeApi } = await renderAlerts();

  await chooseMenuItem(user, 'Delete');

  expect(screen.getByText('Delete “Late pressure”?')).toBeOnTheScreen();
  expect(fakeApi.getRequests('DELETE', '/alerts/{id}')).toEqual([]);
});

test('the deletion step reuses the menu’s modal', async () => {
  const { user } = await renderAlerts();
  await user.press(await screen.findByRole('button', { name: 'Options for Late pressure' }));
  const menuModal = screen.UNSAFE_getByType(Modal).instance;

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.UNSAFE_getByType(Modal).instance === menuModal).toBe(true);
});

test('an upgrade raises the limit that the list shows', async () => {
  const { user, fakeApi } = await renderAlerts(
    [buildAlert({ active: false })],
    respondWithError('PATCH', '/alerts/{id}', { status: 429, code: 'quota_exceeded', limit: 'activeAlerts' }),
  );
  await user.press(await screen.findByRole('switch', { name: 'Late pressure' }));
  await user.press(await screen.findByRole('button', { name: /^Upgrade to Striker/ }));
  await screen.findByRole('radio', { name: /^Striker.*Your plan/ });
  fakeApi.addHandlers(
    respondWith('GET', '/alerts', () => ({ alerts: [], tier: 'striker', activeLimit: 10 })),
  );

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('0 of 10 active')).toBeOnTheScreen();
});

test('a confirmed deletion removes the alert', async () => {
  const { user } = await renderAlerts();

  await chooseMenuItem(user, 'Delete');
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No alerts yet. Build one')).toBeOnTheScreen();
});

test('a copy that is refused shows the reason in the menu', async () => {
  const refusal = { status: 409, code: 'too_many_alerts', message: 'Delete one to make room.' };
  const { user } = await renderAlerts([buildAlert()], respondWithError('POST', '/alerts/{id}/copy', refusal));

  await chooseMenuItem(user, 'Copy');

  expect(await screen.findByText('Delete one to make room.')).toBeOnTheScreen();
});

test('a recent trigger opens its match', async () => {
  const { user, fakeApi } = await renderAlerts([buildAlert()], ...createTriggerHandlers([buildTrigger()]));

  await user.press(await screen.findByRole('button', { name: /Arsenal 1–1 Man City, Late pressure · 66′/ }));

  await waitFor(() => expect(fakeApi.getRequests('GET', '/triggers/{id}/group')).toHaveLength(1));
});

test('with notifications denied, the banner leads to the system settings', async () => {
  const push = {
    ...createFakePush(createMemoryStorage()),
    getPermission: async () => 'denied',
    openSettings: jest.fn(),
  };
  const { user } = await renderApp({ path: 'alerts', services: { push } });

  await user.press(await screen.findByText('Open settings'));

  expect(push.openSettings).toHaveBeenCalledTimes(1);
});

test('names the alerts that a downgrade switched off', async () => {
  await renderAlerts([buildAlert()], ...createAccountHandlers({ switchedOffAlertNames: ['Corner rush'] }));

  expect(await screen.findByText(/Corner rush/)).toBeOnTheScreen();
});

test('offline, the list stays and its switches are disabled', async () => {
  const { connectivity, fakeApi } = await renderAlerts();
  await screen.findByText('Late pressure');

  fakeApi.addHandlers(refuseConnection('GET', '/alerts'));
  await act(async () => connectivity.setConnected(false));

  expect(screen.getByText(/^Offline — last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Late pressure' })).toBeDisabled();
});

test('Try again loads a list that failed', async () => {
  const { user, fakeApi } = await renderAlerts(
    [],
    respondWithError('GET', '/alerts', { status: 500, code: 'internal_error' }),
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  fakeApi.addHandlers(...createAlertHandlers([buildAlert()]));
  await user.press(retryButton);

  expect(await screen.findByText('Late pressure')).toBeOnTheScreen();
});

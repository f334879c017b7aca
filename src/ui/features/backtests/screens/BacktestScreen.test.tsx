import { screen } from '@testing-library/react-native';
import { renderApp } from '@ui/shared/testing/render';
import { respondWithError } from '../../../../../dev/fakeApi/fakeApi';
import {
  buildAlert,
  buildAlertDraft,
  buildId,
  createAlertHandlers,
} from '../../../../../dev/fakeApi/handlers/alerts';
import { createBacktestHandlers } from '../../../../../dev/fakeApi/handlers/backtests';

const REPORT = {
  triggerCount: 100,
  followedCount: 52,
  rate: 0.52,
  intervalLow: 0.42,
  intervalHigh: 0.62,
  baselineRate: 0.41,
  verdict: 'above',
};
const DONE = { status: 'done', matchesScanned: 200, triggers: 100, rate: 0.5 };

function renderBacktest(fields = {}, options = {}) {
  const handlers = [...createAlertHandlers([buildAlert()]), ...createBacktestHandlers(fields)];
  return renderApp({ path: `backtest?alertId=${buildId(1)}`, handlers, ...options });
}

async function runBacktest(fields) {
  const rendered = await renderBacktest(fields);
  await screen.findByText(/Match history runs/);
  await rendered.user.press(screen.getByRole('button', { name: 'Run backtest' }));
  return rendered;
}

test('the default range is the 90 days up to the last day with data', async () => {
  const { fakeApi } = await runBacktest(DONE);

  expect(fakeApi.getRequests('POST', '/alerts/{id}/backtest')).toMatchObject([
    { body: { from: '2026-10-12', to: '2027-01-09' } },
  ]);
});

test('says how many matches still wait for their win probability', async () => {
  await runBacktest({ ...DONE, matchesSkipped: 380, matchesPending: 380 });

  expect(await screen.findByText(/still computing win probability for 380 new matches/)).toBeOnTheScreen();
});

test('a running backtest shows its progress', async () => {
  await runBacktest({ status: 'running', matchCount: 548, processedCount: 340 });

  expect(await screen.findByText('340 of 548 matches scanned')).toBeOnTheScreen();
});

test('a rate above 1 is shown as triggers per match', async () => {
  await runBacktest({ ...DONE, triggers: 202, rate: 1.01 });

  expect(await screen.findByLabelText('Triggers per match: 1.01')).toBeOnTheScreen();
});

test('a failed backtest can be retried', async () => {
  const { user, fakeApi } = await runBacktest({ status: 'failed', failure: 'timeout' });

  await user.press(await screen.findByText('Retry'));

  expect(fakeApi.getRequests('POST', '/alerts/{id}/backtest')).toHaveLength(2);
});

test('a rate-limited run shows a countdown', async () => {
  const { user, fakeApi } = await renderBacktest();
  const refusal = { status: 429, code: 'rate_limited', message: 'Too many.', retryAfterSeconds: 600 };
  fakeApi.addHandlers(respondWithError('POST', '/alerts/{id}/backtest', refusal));

  await user.press(await screen.findByRole('button', { name: 'Run backtest' }));

  expect(await screen.findByText(/^Too many\. Try again in \d+:\d\d\.$/)).toBeOnTheScreen();
});

test('the outcome shows its distance from the baseline', async () => {
  await runBacktest({ ...DONE, outcomes: { goal: REPORT, corner: null, card: null } });

  expect(await screen.findByText('11 points above the baseline')).toBeOnTheScreen();
});

test('choosing another event shows that event’s verdict', async () => {
  const { user } = await runBacktest({
    ...DONE,
    outcomes: { goal: REPORT, corner: { ...REPORT, verdict: 'withinNoise' }, card: null },
  });

  await user.press(await screen.findByRole('radio', { name: 'Corner' }));

  expect(screen.getByText('The difference is within noise')).toBeOnTheScreen();
});

test('offline, the run button is disabled and says why', async () => {
  await renderBacktest({}, { isConnected: false });

  expect(await screen.findByRole('button', { name: 'Backtests need a connection' })).toBeDisabled();
});

describe('after a tip is applied to a saved alert', () => {
  const figures = { triggerCount: 10, triggeredMatchShare: 0.1, outcomeRate: null, baselineRate: null };
  const tip = {
    kind: 'loosen',
    title: 'Start earlier',
    description: 'It fires rarely.',
    draft: buildAlertDraft({ minuteFrom: 15 }),
    outcome: 'goal',
    checkedMatchCount: 100,
    before: figures,
    after: figures,
  };

  async function applyTip() {
    const { user } = await runBacktest({ ...DONE, refinements: [tip] });
    const pressButton = async (name: string | RegExp) =>
      user.press(await screen.findByRole('button', { name }));
    await pressButton('Apply tip');
    return pressButton;
  }

  test('Back asks before it discards the tip', async () => {
    const pressButton = await applyTip();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Back leaves at once when the tip was undone', async () => {
    const pressButton = await applyTip();
    await pressButton(/^Undo/);

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Matches' })).toBeOnTheScreen();
  });

  test('Edit alert opens the builder with the tip', async () => {
    const pressButton = await applyTip();

    await pressButton('Edit alert');

    expect(await screen.findByDisplayValue('15')).toBeOnTheScreen();
  });
});

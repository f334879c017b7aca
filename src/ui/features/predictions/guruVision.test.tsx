import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderWithProviders } from '@ui/shared/testing/render';
import { respondWithError } from '../../../../dev/fakeApi/fakeApi';
import {
  buildMatch,
  FINISHED_FIELDS,
  respondWithMatches,
  SCHEDULED_FIELDS,
} from '../../../../dev/fakeApi/handlers/matches';
import {
  buildLivePrediction,
  buildRegeneration,
  EMPTY_FORECASTER_RECORD,
  respondToRegenerate,
  respondWithGuruRecord,
  respondWithPredictions,
} from '../../../../dev/fakeApi/handlers/predictions';
import { GuruVisionTab } from './components/GuruVisionTab';
import { GuruRecordScreen } from './screens/GuruRecordScreen';

const REGENERATE_URL = '/matches/{id}/regenerate';
const TAB_PATH = 'matches/match-1?tab=guruVision';
const BEFORE_KICKOFF = { live: null, history: [] };

async function renderTab({ match = {}, predictions = {} } = {}) {
  const onAskGuru = jest.fn();
  const rendered = await renderWithProviders(
    <GuruVisionTab match={buildMatch(match)} onAskGuru={onAskGuru} />,
    {
      handlers: [respondWithPredictions(predictions), respondWithGuruRecord()],
    },
  );
  return { ...rendered, onAskGuru };
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('match states', () => {
  test('the live chart ends at the minute of the prediction', async () => {
    await renderTab();

    expect(await screen.findByText('Made at 66′')).toBeOnTheScreen();
    expect(screen.getByLabelText(/kick-off to 66′\. Arsenal from 44% to 45%/)).toBeOnTheScreen();
  });

  test('a half-time prediction is labelled as such', async () => {
    await renderTab({
      match: { status: 'ht' },
      predictions: { live: buildLivePrediction({ cause: 'halfTime' }) },
    });

    expect(await screen.findByText('Made at half-time')).toBeOnTheScreen();
  });

  test('a scheduled match has the pre-match card only', async () => {
    await renderTab({ match: SCHEDULED_FIELDS, predictions: BEFORE_KICKOFF });

    expect(await screen.findByText('Pre-match')).toBeOnTheScreen();
    expect(screen.queryByText(/^Live prediction$|Regenerate/)).toBeNull();
  });

  test('a postponed match has a notice', async () => {
    await renderTab({ match: { ...SCHEDULED_FIELDS, status: 'postponed' }, predictions: BEFORE_KICKOFF });

    expect(await screen.findByText(/This match is postponed/)).toBeOnTheScreen();
  });

  test.each([
    [2, /Guru was right/],
    [1, /Guru was wrong/],
  ])('a match that finished %i–1 shows %s', async (homeScore, expectedVerdict) => {
    await renderTab({ match: { ...FINISHED_FIELDS, homeScore } });

    expect(await screen.findByText(expectedVerdict)).toBeOnTheScreen();
  });

  test('a match without a prediction has an empty state', async () => {
    await renderTab({ predictions: { ...BEFORE_KICKOFF, pre: null } });

    expect(await screen.findByText('No prediction yet')).toBeOnTheScreen();
  });

  test('a match without market figures has no comparison', async () => {
    await renderTab({ predictions: { marketComparison: null } });

    expect(await screen.findByText(/no market figures/)).toBeOnTheScreen();
    expect(screen.queryByText('Guru vs Market')).toBeNull();
  });
});

describe('explanations', () => {
  test.each([
    ['Win probability', /about 45 Arsenal wins\.$/],
    ['How it has moved', /Each line is the chance/],
    ['Projected score', /2–1 is the likeliest score/],
    ['Projected goals', /3\.1 goals on average/],
    ['Projected corners', /13\.8 corners on average/],
    ['Projected cards, pre-match', /4\.1 cards on average/],
    ['Effect in points', /without each factor/],
  ])('the info button of "%s" opens its sheet', async (subject, expectedText) => {
    const { user } = await renderTab();

    await user.press(await screen.findByLabelText(`About ${subject}`));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('value is explained as a disagreement, with its record', async () => {
    const { user } = await renderTab();

    await user.press(await screen.findByLabelText(/About Guru vs Market/));

    expect(screen.getByText(/marks a disagreement.*about as often as the market says/)).toBeOnTheScreen();
    expect(await screen.findByText('35.0%')).toBeOnTheScreen();
  });

  test('"Ask Guru why" asks about the likeliest outcome', async () => {
    const { user, onAskGuru } = await renderTab();
    await user.press(await screen.findByLabelText('About Win probability'));

    await user.press(screen.getByText('Ask Guru why'));

    expect(onAskGuru).toHaveBeenCalledWith('Why do you predict a win for Arsenal?');
  });
});

describe('Regenerate', () => {
  test('shows the new prediction and a countdown', async () => {
    const { user, fakeApi } = await renderTab();
    const regeneration = buildRegeneration({ state: 'cooldown', usedCount: 3, retryAfterSeconds: 120 });
    fakeApi.addHandlers(respondToRegenerate({ live: buildLivePrediction({ minute: 67 }), regeneration }));

    await user.press(await findButton('Regenerate'));

    expect(await findButton(/Regenerate in \d:\d\d/)).toBeDisabled();
    expect(screen.getByText('Made at 67′')).toBeOnTheScreen();
    expect(screen.getByText('2 of 5 regenerations left for this match')).toBeOnTheScreen();
  });

  test('is enabled when the countdown ends', async () => {
    await renderTab({
      predictions: { regeneration: buildRegeneration({ state: 'cooldown', retryAfterSeconds: 1 }) },
    });

    expect(await screen.findByLabelText('Regenerate', {}, { timeout: 10_000 })).toBeEnabled();
  });

  test('a double tap sends one request', async () => {
    const { fakeApi } = await renderTab();
    fakeApi.addHandlers(respondToRegenerate({ live: buildLivePrediction({ minute: 67 }) }));
    const button = await findButton('Regenerate');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Made at 67′');
    expect(fakeApi.getRequests('POST', REGENERATE_URL)).toHaveLength(1);
  });

  test('is disabled at the limit', async () => {
    await renderTab({
      predictions: { regeneration: buildRegeneration({ state: 'limitReached', usedCount: 5 }) },
    });

    expect(await findButton('No regenerations left')).toBeDisabled();
  });

  test('is disabled offline', async () => {
    const { connectivity } = await renderTab();
    await findButton('Regenerate');

    await act(async () => connectivity.setConnected(false));

    expect(await findButton('Regenerate needs a connection')).toBeDisabled();
  });

  test('keeps the prediction when Guru is busy', async () => {
    const { user, fakeApi } = await renderTab();
    fakeApi.addHandlers(respondWithError('POST', REGENERATE_URL, { status: 503, code: 'guru_busy' }));

    await user.press(await findButton('Regenerate'));

    expect(await screen.findByText('Guru is busy, try again')).toBeOnTheScreen();
    expect(screen.getByText('Made at 66′')).toBeOnTheScreen();
  });

  test('opens Plans on Free', async () => {
    const regeneration = buildRegeneration({ state: 'locked', limit: 0, usedCount: 0 });
    const { user } = await renderApp({
      path: TAB_PATH,
      handlers: [respondWithPredictions({ regeneration })],
    });

    await user.press(await screen.findByText('See plans'));

    expect(await screen.findByText(/Regenerating live predictions comes with/)).toBeOnTheScreen();
  });
});

describe('Guru’s record', () => {
  test('opens from Guru Vision, with both hit rates and sample sizes for each range', async () => {
    const { user } = await renderApp({
      path: TAB_PATH,
      handlers: [respondWithPredictions(), respondWithGuruRecord()],
    });

    await user.press(await screen.findByText('Guru’s record'));

    expect(
      await screen.findByLabelText('20–30%. Guru: 25% of 1,200 came true. Market: 25% of 1,050 came true.'),
    ).toBeOnTheScreen();
  });

  test('has an empty state before any finished match', async () => {
    const handler = respondWithGuruRecord({ guru: EMPTY_FORECASTER_RECORD, market: EMPTY_FORECASTER_RECORD });
    await renderWithProviders(<GuruRecordScreen />, { handlers: [handler] });

    expect(await screen.findByText('No record yet')).toBeOnTheScreen();
  });
});

test('the match list is refreshed after a regeneration', async () => {
  const { user, fakeApi } = await renderApp({
    handlers: [
      respondWithMatches([buildMatch()]),
      respondWithPredictions({}),
      respondToRegenerate({ live: buildLivePrediction({ minute: 67 }) }),
    ],
  });
  await user.press(await findButton(/^Arsenal 1, Man City 1/));
  await user.press(await screen.findByRole('tab', { name: 'Guru Vision' }));
  await user.press(await findButton('Regenerate'));
  await screen.findByText('Made at 67′');

  await user.press(await findButton('Back'));

  await waitFor(() => expect(fakeApi.getRequests('GET', '/matches')).toHaveLength(2));
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@ui/shared/testing/render';
import { respondWith, respondWithError } from '../../../../../dev/fakeApi/fakeApi';
import {
  buildAlert,
  buildAlertDraft,
  buildId,
  createAlertHandlers,
  createDraftHandler,
  createPreviewHandler,
} from '../../../../../dev/fakeApi/handlers/alerts';
import { buildMatch } from '../../../../../dev/fakeApi/handlers/matches';
import { useAlertDraftStore } from '../draftStore';

async function renderBuilder({ query = '', handlers = [] } = {}) {
  const app = await renderApp({ path: `alerts/builder${query}`, handlers });
  await screen.findByLabelText('Name');
  const pressButton = (name: string | RegExp) => app.user.press(screen.getByRole('button', { name }));
  return {
    ...app,
    pressButton,
    async describeAlert(prompt: string) {
      await fillField('Describe your alert', prompt);
      await pressButton(/^Draft/);
    },
    async saveAndGetBody() {
      await pressButton('Save');
      await screen.findByText('Alert saved');
      return app.fakeApi.getRequests('POST', '/alerts')[0].body;
    },
  };
}

async function fillField(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('saving', () => {
  test('sends the fields that the user set', async () => {
    const { pressButton, saveAndGetBody } = await renderBuilder();

    await fillField('Name', ' Late corners ');
    await fillField('Value', '9');
    await fillField('Start minute', '60');
    await pressButton('Level');

    expect(await saveAndGetBody()).toEqual({
      name: 'Late corners',
      conditions: [{ metric: 'corners', side: 'total', op: 'gte', value: 9 }],
      logic: 'all',
      minuteFrom: 60,
      minuteTo: 120,
      scoreState: 'level',
      leagueIds: [],
      cooldownMin: 90,
      halfTimeOnly: false,
    });
  });

  test('sends the leagues chosen in the sheet', async () => {
    const { user, pressButton, saveAndGetBody } = await renderBuilder();

    await pressButton('Leagues');
    await user.press(await screen.findByRole('checkbox', { name: 'LaLiga, Spain' }));
    await pressButton('Use 1 league');

    expect((await saveAndGetBody()).leagueIds).toEqual(['esp-1']);
  });

  test('an edit replaces the saved alert and shows in the list', async () => {
    const alert = buildAlert();
    const { pressButton } = await renderBuilder({
      query: `?alertId=${alert.id}`,
      handlers: createAlertHandlers([alert]),
    });

    await fillField('Name', 'Renamed');
    await pressButton('Save');

    expect(await screen.findAllByRole('switch')).toEqual([
      await screen.findByRole('switch', { name: 'Renamed' }),
    ]);
  });

  test('says so when the plan’s limit saved the alert switched off', async () => {
    const notice = 'Saved switched off. Your plan allows 2 active alerts.';
    const { pressButton } = await renderBuilder({
      handlers: [respondWith('POST', '/alerts', () => buildAlert({ active: false, notice }))],
    });

    await pressButton('Save');

    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });

  test('a failure is shown and the form keeps its values', async () => {
    const refusal = { status: 409, code: 'too_many_alerts', message: 'Delete one to make room.' };
    const { pressButton } = await renderBuilder({ handlers: [respondWithError('POST', '/alerts', refusal)] });

    await fillField('Value', '11');
    await pressButton('Save');

    expect(await screen.findByText('Delete one to make room.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('11');
  });

  test('offline, Save and Backtest are disabled', async () => {
    const { connectivity } = await renderBuilder();

    await act(async () => connectivity.setConnected(false));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Backtest' })).toBeDisabled();
  });
});

test.each([
  ['Name', ' ', 'Give your alert a name.'],
  ['Value', '101', 'Enter a number from 0 to 100.'],
  ['Value', '-1', 'Enter a number from 0 to 100.'],
  ['End minute', '121', 'Enter whole minutes from 0 to 120.'],
  ['End minute', '59', 'The start minute can’t be after the end minute.'],
])('%s "%s" blocks saving with an inline error', async (label, text, message) => {
  const { pressButton, fakeApi } = await renderBuilder({ query: '?templateId=latePressure' });

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST', '/alerts')).toEqual([]);
});

test('offers no seventh condition', async () => {
  const { pressButton } = await renderBuilder();

  for (let count = 1; count < 6; count++) await pressButton('Add condition');

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add condition' })).not.toBeOnTheScreen();
});

test('removing a condition keeps the others', async () => {
  const { pressButton, saveAndGetBody } = await renderBuilder();

  await pressButton('Add condition');
  await pressButton('Remove condition 1');

  expect((await saveAndGetBody()).conditions).toEqual([
    { metric: 'pressure', side: 'either', op: 'gte', value: 70 },
  ]);
});

test('counts the live matches that meet the alert now', async () => {
  await renderBuilder({ handlers: [createPreviewHandler([buildMatch(), buildMatch({ id: 'match-2' })])] });

  expect(await screen.findByText('2 live matches meet this now')).toBeOnTheScreen();
});

describe('describing an alert', () => {
  const drafted = createDraftHandler({ draft: buildAlertDraft(), unsupportedPhrases: ['3 offsides'] });

  test('fills in the form', async () => {
    const { describeAlert, saveAndGetBody } = await renderBuilder({ handlers: [drafted] });

    await describeAlert('late pressure');
    await screen.findByText(/Guru drafted 1 condition/);

    expect(await saveAndGetBody()).toEqual(buildAlertDraft());
  });

  test('with nothing typed, drafts the example on show', async () => {
    const { pressButton, fakeApi } = await renderBuilder({ handlers: [drafted] });

    await pressButton('Draft it');
    await screen.findByText(/Guru drafted/);

    const [{ body }] = fakeApi.getRequests('POST', '/ai/alert-draft');
    expect(body.prompt).toBe(screen.getByLabelText('Describe your alert').props.placeholder);
  });

  test('keeps a name that the user typed', async () => {
    const { describeAlert } = await renderBuilder({ handlers: [drafted] });

    await fillField('Name', 'Sunday special');
    await describeAlert('late pressure');
    await screen.findByText(/Guru drafted/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday special');
  });

  test('shows what Guru could not express', async () => {
    const { describeAlert } = await renderBuilder({ handlers: [drafted] });

    await describeAlert('late pressure and 3 offsides');

    expect(await screen.findByText(/couldn’t express “3 offsides”/)).toBeOnTheScreen();
  });

  test('a failure says that Guru is busy and keeps the text', async () => {
    const { describeAlert } = await renderBuilder({
      handlers: [respondWithError('POST', '/ai/alert-draft', { status: 503, code: 'guru_busy' })],
    });

    await describeAlert('late pressure');

    expect(await screen.findByText('Guru is busy, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Describe your alert')).toHaveDisplayValue('late pressure');
  });
});

test('shows a draft that a backtest tip changed', async () => {
  await renderBuilder();

  await act(async () =>
    useAlertDraftStore.getState().setDraft(buildAlertDraft({ minuteFrom: 75 }), undefined),
  );

  expect(screen.getByLabelText('Start minute')).toHaveDisplayValue('75');
});

describe('closing', () => {
  test('without changes asks nothing', async () => {
    const { pressButton } = await renderBuilder();

    await pressButton('Close');

    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  });

  test('with changes lets the user keep editing', async () => {
    const { pressButton } = await renderBuilder();

    await fillField('Value', '11');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('11');
  });

  test('with changes leaves once the user discards them', async () => {
    const { pressButton } = await renderBuilder();

    await fillField('Value', '11');
    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  });
});

test('says so when the alert to edit no longer exists', async () => {
  await renderApp({ path: `alerts/builder?alertId=${buildId(7)}` });

  expect(await screen.findByText('This alert is gone')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '@ui/shared/testing/render';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Render failed');

async function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { reportError: jest.fn() };
  const Child = jest.fn(() => {
    throw renderError;
  });
  const { user } = await renderWithProviders(
    <ErrorBoundary crashReporter={crashReporter}>
      <Child />
    </ErrorBoundary>,
  );
  return { user, crashReporter, Child };
}

test('reports a render error', async () => {
  const { crashReporter } = await renderFailingChild();

  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('renders its children again when the user goes back', async () => {
  const { user, Child } = await renderFailingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Back to Pitchwire' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});

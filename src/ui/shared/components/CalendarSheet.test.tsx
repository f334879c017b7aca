import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../testing/render';
import { DateRangeSheet } from './CalendarSheet';

test('two days picked in reverse order make an ordered range', async () => {
  const onChange = jest.fn();
  const { user } = await renderWithProviders(
    <DateRangeSheet
      visible
      title="Dates"
      value={{ from: '2027-01-04', to: '2027-01-05' }}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  await user.press(screen.getByRole('button', { name: /20 January/ }));
  await user.press(screen.getByRole('button', { name: /12 January/ }));
  await user.press(screen.getByRole('button', { name: 'Use these dates' }));

  expect(onChange).toHaveBeenCalledWith({ from: '2027-01-12', to: '2027-01-20' });
});

async function renderUntilFebruary() {
  return renderWithProviders(
    <DateRangeSheet
      visible
      title="Dates"
      value={{ from: '2027-01-04', to: '2027-01-05' }}
      maxDay="2027-02-10"
      onChange={jest.fn()}
      onClose={jest.fn()}
    />,
  );
}

test('Next month shows that month’s days', async () => {
  const { user } = await renderUntilFebruary();

  await user.press(screen.getByRole('button', { name: 'Next month' }));

  expect(screen.getByRole('button', { name: /10 February/ })).toBeVisible();
});

test('Next month is disabled in the month of maxDay', async () => {
  const { user } = await renderUntilFebruary();

  await user.press(screen.getByRole('button', { name: 'Next month' }));

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

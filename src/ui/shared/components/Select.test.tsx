import { Picker } from '@react-native-picker/picker';
import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../testing/render';
import { Select } from './Select';

test('names the picker with accessibilityLabel, since the native picker ignores aria-label', async () => {
  const options = [{ value: 'home', label: 'Home' }];
  const { user } = await renderWithProviders(
    <Select label="Side" options={options} value="home" onChange={jest.fn()} />,
  );

  await user.press(screen.getByRole('combobox', { name: 'Side' }));

  expect(screen.UNSAFE_getByType(Picker).props.accessibilityLabel).toBe('Side');
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderWithProviders } from '../testing/render';
import { BottomSheet } from './BottomSheet';

test('the Android back button closes the sheet', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<BottomSheet visible title="Filters" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

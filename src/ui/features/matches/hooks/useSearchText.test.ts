import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useSearchText } from './useSearchText';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

test('Android’s back button closes the search', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { result } = renderHook(useSearchText);
  act(() => result.current.setSearchText('ful'));
  const [, pressBack] = addEventListener.mock.lastCall;

  act(() => void pressBack());

  expect(result.current.searchText).toBeNull();
});

import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { useBottomInset } from './useBottomInset';

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 34 }) }));

test.each([
  { isKeyboardVisible: false, expectedInset: 34 },
  { isKeyboardVisible: true, expectedInset: 0 },
])(
  'is $expectedInset when isKeyboardVisible is $isKeyboardVisible',
  ({ isKeyboardVisible, expectedInset }) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);

    expect(renderHook(useBottomInset).result.current).toBe(expectedInset);
  },
);

test('is 0 as soon as the keyboard starts to open', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(false);
  const { result } = renderHook(useBottomInset);

  act(() => DeviceEventEmitter.emit('keyboardWillShow'));

  expect(result.current).toBe(0);
});

import { renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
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

import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-16T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('counts down the seconds to the deadline', () => {
  const { result } = renderHook(() => useCountdown('2027-01-16T15:02:00Z'));

  act(() => jest.advanceTimersByTime(36_000));

  expect(result.current).toBe(84);
});

test('stops at 0', () => {
  const { result } = renderHook(() => useCountdown('2027-01-16T15:00:05Z'));

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe(0);
});

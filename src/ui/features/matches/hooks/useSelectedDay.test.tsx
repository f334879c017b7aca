import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { queryKeys } from '@data/query/queryKeys';
import { useSelectedDay } from './useSelectedDay';

const TODAY = '2027-01-16';

function renderSelectedDay({ isOnline, cachedDays }: { isOnline: boolean; cachedDays: string[] }) {
  onlineManager.setOnline(isOnline);
  const queryClient = new QueryClient();
  for (const isoDay of cachedDays) queryClient.setQueryData(queryKeys.matches(isoDay), []);
  return renderHook(useSelectedDay, {
    initialProps: TODAY,
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
}

test('online, the day is today', () => {
  const { result } = renderSelectedDay({ isOnline: true, cachedDays: ['2027-01-15'] });

  expect(result.current.day).toBe(TODAY);
});

test('offline, the day is the latest cached one up to today', () => {
  const { result } = renderSelectedDay({
    isOnline: false,
    cachedDays: ['2027-01-15', '2027-01-14', '2027-01-18'],
  });

  expect(result.current.day).toBe('2027-01-15');
});

test('offline, today can be selected although it is not cached', () => {
  const { result } = renderSelectedDay({ isOnline: false, cachedDays: ['2027-01-15'] });

  act(() => result.current.selectDay(TODAY));

  expect(result.current.day).toBe(TODAY);
});

test('a selection of today follows today across midnight', () => {
  const { result, rerender } = renderSelectedDay({ isOnline: true, cachedDays: [] });
  act(() => result.current.selectDay(TODAY));

  rerender('2027-01-17');

  expect(result.current.day).toBe('2027-01-17');
});

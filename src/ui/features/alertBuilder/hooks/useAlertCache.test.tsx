import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { queryKeys } from '@data/query/queryKeys';
import { buildAlert } from '../../../../../dev/fakeApi/handlers/alerts';
import { useAlertCache } from './useAlertCache';

test('storing an alert invalidates its cached replay', () => {
  const alert = buildAlert();
  const replayKey = queryKeys.replay('match-1', { alertId: alert.id });
  const queryClient = new QueryClient();
  queryClient.setQueryData(replayKey, {});
  const { result } = renderHook(useAlertCache, {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });

  result.current.storeAlert(alert);

  expect(queryClient.getQueryState(replayKey)?.isInvalidated).toBe(true);
});

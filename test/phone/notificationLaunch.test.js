import { waitFor } from '@testing-library/react-native';
import { launchApp, storeSession } from './launchApp';
import { phone } from './nativeModules';

test('opens the match of the notification that launched the app', async () => {
  await storeSession();
  phone.queuedTaps.push({ matchId: 'tapped-match', triggerId: 'trigger-1' });

  const fakeApi = launchApp();

  await waitFor(() => expect(fakeApi.getRequests('GET', '/matches/tapped-match/stats')).not.toHaveLength(0));
});

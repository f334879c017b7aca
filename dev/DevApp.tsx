import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '@data/services';
import { App } from '@ui/app/App';
import type { FakePush } from './standIns/push';
import { PushBanner } from './standIns/PushBanner';

export interface DevServices extends Services {
  push: FakePush;
}

export function DevApp({ services }: { services: DevServices }) {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <PushBanner apiUrl={services.apiUrl} push={services.push} />
    </SafeAreaProvider>
  );
}

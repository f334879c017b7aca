import type { Services } from '@data/services';
import { App } from '@ui/app/App';
import type { FakePush } from './standIns/push';

export interface DevServices extends Services {
  push: FakePush;
}

export function DevApp({ services }: { services: DevServices }) {
  return <App services={services} />;
}

import { AppRegistry } from 'react-native';
import { createStandIns } from '../createStandIns';
import { DevApp, type DevServices } from '../DevApp';
import { createPlainTokenStore } from '../standIns/storage';
import { browserConnectivity, browserStorage } from './browserServices';

const apiUrl: string = import.meta.env.API_URL;

const services: DevServices = {
  apiUrl,
  linkOrigin: location.origin,
  fetch: (url, init) => fetch(url, init),
  tokenStore: createPlainTokenStore(browserStorage),
  revocationStore: createPlainTokenStore(browserStorage, 'dev.revocationToken'),
  settings: browserStorage,
  cache: browserStorage,
  connectivity: browserConnectivity,
  ...createStandIns(apiUrl, browserStorage),
};

AppRegistry.registerComponent('Pitchwire', () => () => <DevApp services={services} />);
AppRegistry.runApplication('Pitchwire', { rootTag: document.getElementById('root') });

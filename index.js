import { AppRegistry } from 'react-native';
import { createDeviceServices } from '@data/device/deviceServices';
import { App } from '@ui/app/App';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent('Pitchwire', () => Root);

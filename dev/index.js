import { AppRegistry, NativeModules } from 'react-native';
import { createBaseServices } from '@data/device/baseServices';
import { createStandIns } from './createStandIns';
import { DevApp } from './DevApp';

const DEV_SERVER_PORT = 3000;

// The dev server runs on the machine that serves this bundle, so the same host name reaches it.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
const apiUrl = `http://${metroHost}:${DEV_SERVER_PORT}`;

const baseServices = createBaseServices();
const services = { ...baseServices, apiUrl, ...createStandIns(apiUrl, baseServices.settings) };

function Root() {
  return <DevApp services={services} />;
}

AppRegistry.registerComponent('Pitchwire', () => Root);

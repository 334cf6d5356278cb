// Must be the first import: it defines `crypto.getRandomValues`, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';
import { NativeStoreBilling } from './src/services/native/specs/NativeStoreBilling';
import { createStoreBilling } from './src/services/native/storeBilling';

const services = createNativeServices(Config, createStoreBilling(NativeStoreBilling));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

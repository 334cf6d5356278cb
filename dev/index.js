// Must be the first import: it defines `crypto.getRandomValues`, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { Alert, AppRegistry, DevSettings, Platform } from 'react-native';
import Config from 'react-native-config';
import { isEmulatorSync } from 'react-native-device-info';

import { App } from '../App';
import { name as appName } from '../app.json';
import { createHttpClient } from '../src/api/httpClient';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { BILLING_OUTCOMES, createFakeBilling } from './fakes/fakeBilling';

const AI_OUTCOMES = ['success', 'empty', 'error', 'slow'];
// 10.0.2.2 is the Android emulator's alias for the computer's loopback interface.
const LOCAL_HOST = Platform.OS === 'android' && isEmulatorSync() ? '10.0.2.2' : 'localhost';

const config = {
  API_URL: Config.DEV_API_URL || `http://${LOCAL_HOST}:3000`,
  PRIVACY_POLICY_URL: Config.PRIVACY_POLICY_URL || 'https://example.com/privacy',
  TERMS_OF_USE_URL: Config.TERMS_OF_USE_URL || 'https://example.com/terms',
  STORE_LISTING_URL: Config.STORE_LISTING_URL || 'https://example.com/download',
};
const billing = createFakeBilling();
const services = createNativeServices(config, billing);

async function runDevRequest(request, getMessage) {
  try {
    const { data } = await createHttpClient(config.API_URL).request(request);
    Alert.alert(getMessage(data));
  } catch (error) {
    Alert.alert(
      `${request.method} ${config.API_URL}${request.url} failed`,
      error.response?.data?.message ?? error.message,
    );
  }
}

DevSettings.addMenuItem('Show the last sign-in code', () =>
  runDevRequest({ method: 'GET', url: '/dev/sign-in-code' }, ({ code }) => code),
);
for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Billing outcome: ${outcome}`, () => billing.setOutcome(outcome));
}
DevSettings.addMenuItem('Approve pending purchases', billing.approvePendingPurchases);
for (const outcome of AI_OUTCOMES) {
  DevSettings.addMenuItem(`AI outcome: ${outcome}`, () =>
    runDevRequest({ method: 'PUT', url: '/dev/ai-outcome', data: { outcome } }, () => `AI outcome set to ${outcome}`),
  );
}

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

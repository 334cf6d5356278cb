import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getBundleId, getVersion } from 'react-native-device-info';

import { createHttpClient } from '../../api/httpClient';
import type { Billing } from '../billing';
import type { Links, Services } from '../types';
import { createChunkedStorage } from './chunkedStorage';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { keyboard } from './keyboard';
import { screenReader } from './screenReader';
import { secretStorage } from './secretStorage';
import { share } from './share';

// Changing the name would hide every story on installed devices.
const DATABASE_NAME = 'quillstep';

/** The variables of `.env`, which scripts/checkBuildConfig.mjs validates before a release build. */
interface BuildConfig {
  API_URL: string;
  PRIVACY_POLICY_URL: string;
  TERMS_OF_USE_URL: string;
  STORE_LISTING_URL: string;
}

function getLinks(config: BuildConfig): Links {
  return {
    privacyPolicyUrl: config.PRIVACY_POLICY_URL,
    termsOfUseUrl: config.TERMS_OF_USE_URL,
    storeListingUrl: config.STORE_LISTING_URL,
    manageSubscriptionUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?sku=ai_monthly&package=${getBundleId()}`,
  };
}

export function createNativeServices(config: BuildConfig, billing: Billing): Services {
  return {
    keyValueStorage: createChunkedStorage(createAsyncStorage(DATABASE_NAME)),
    secretStorage,
    connectivity: createConnectivity(),
    files,
    share,
    deviceInfo: { appVersion: getVersion() },
    keyboard,
    screenReader,
    billing,
    httpClient: createHttpClient(config.API_URL),
    links: getLinks(config),
  };
}

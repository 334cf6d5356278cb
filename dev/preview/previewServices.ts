import { version as appVersion } from '../../package.json';
import type { StoryContent } from '../../src/domain/entities';
import type { Services } from '../../src/services/types';
import { loadStores, type Stores } from '../../src/store/stores';
import { blockWhileOffline } from '../fakes/blockWhileOffline';
import { EXAMPLE_LINKS } from '../fakes/exampleLinks';
import { createFakeBilling, type FakeBilling } from '../fakes/fakeBilling';
import { createFakeConnectivity, type FakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakeKeyboard, type FakeKeyboard } from '../fakes/fakeKeyboard';
import { seedSampleLibrary } from '../sample/seedSampleLibrary';
import { seedFullUnlock } from '../seedPurchases';
import { seedStory } from '../seedStory';
import type { Backend } from './backend';
import { browserFiles, browserShare } from './browserFiles';
import { createBrowserScreenReader } from './browserScreenReader';
import { browserSecretStorage, type BrowserStorage, createBrowserStorage } from './browserStorage';

export interface SeedOptions {
  /** Defaults to the sample library. */
  stories?: StoryContent[];
  isLocked?: boolean;
}

/** What the dev panel and the browser tests control. It is exposed as `window.devControls`. */
export interface DevControls extends Omit<Backend, 'httpClient'> {
  billing: FakeBilling;
  connectivity: FakeConnectivity;
  keyboard: FakeKeyboard;
  keyValueStorage: BrowserStorage;
  /** Writes to storage only; reload the page afterwards. */
  seedLibrary(options?: SeedOptions): Promise<void>;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}

function seedStores(stores: Stores, { stories, isLocked }: SeedOptions): Promise<void> {
  stores.settings.updateRow({ ageAnswer: 'adult' });
  if (stories) {
    stories.forEach(content => seedStory(stores, content));
  } else {
    seedSampleLibrary(stores);
  }
  if (!isLocked) {
    seedFullUnlock(stores);
  }
  return stores.writeQueue.waitUntilStored();
}

export function createPreviewServices({ httpClient, ...backendControls }: Backend): [Services, DevControls] {
  const fakes = {
    billing: createFakeBilling(),
    connectivity: createFakeConnectivity(),
    keyboard: createFakeKeyboard(),
    keyValueStorage: createBrowserStorage(),
  };
  window.addEventListener('online', () => fakes.connectivity.setConnected(true));
  window.addEventListener('offline', () => fakes.connectivity.setConnected(false));

  const services: Services = {
    ...fakes,
    secretStorage: browserSecretStorage,
    files: browserFiles,
    share: browserShare,
    deviceInfo: { appVersion },
    screenReader: createBrowserScreenReader(),
    httpClient: blockWhileOffline(httpClient, fakes.connectivity),
    links: EXAMPLE_LINKS,
  };
  const controls: DevControls = {
    ...fakes,
    ...backendControls,
    seedLibrary: async (options = {}) => seedStores(await loadStores(fakes.keyValueStorage), options),
  };
  return [services, controls];
}

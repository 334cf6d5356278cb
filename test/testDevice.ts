import { blockWhileOffline } from '../dev/fakes/blockWhileOffline';
import { EXAMPLE_LINKS } from '../dev/fakes/exampleLinks';
import { createFakeApi } from '../dev/fakes/fakeApi';
import { createFakeBilling } from '../dev/fakes/fakeBilling';
import { createFakeConnectivity } from '../dev/fakes/fakeConnectivity';
import { createFakeKeyboard } from '../dev/fakes/fakeKeyboard';
import { createMemorySecretStorage, createMemoryStorage } from '../dev/fakes/memoryStorage';
import { seedFullUnlock } from '../dev/seedPurchases';
import { seedStory } from '../dev/seedStory';
import { createHttpClient } from '../src/api/httpClient';
import type { StoryContent } from '../src/domain/entities';
import type { ExportFile, PickedFile } from '../src/services/types';
import { loadStores, type Stores } from '../src/store/stores';

/** A phone with in-memory services. Pass one `api` to several devices to connect them. */
export function createTestDevice({
  api = createFakeApi(),
  billing = createFakeBilling(),
  keyValueStorage = createMemoryStorage(),
  secretStorage = createMemorySecretStorage(),
} = {}) {
  const connectivity = createFakeConnectivity();
  const writtenFiles = new Map<string, ExportFile>();
  const sharedFiles: ExportFile[] = [];
  /** Records each request that leaves the device. */
  const sendRequest = jest.fn(config => api.adapter(config));

  const services = {
    keyValueStorage,
    secretStorage,
    billing,
    connectivity,
    keyboard: createFakeKeyboard(),
    httpClient: blockWhileOffline(createHttpClient('https://api.example.com', sendRequest), connectivity),
    deviceInfo: { appVersion: '1.0.0' },
    links: EXAMPLE_LINKS,
    screenReader: { announceMessage: jest.fn(), focusElement: jest.fn() },
    files: {
      writeExportFile: jest.fn(async (file: ExportFile) => {
        writtenFiles.set(`file:///${file.name}`, file);
        return `file:///${file.name}`;
      }),
      removeExportFiles: jest.fn(async () => {}),
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    },
    share: {
      shareFiles: jest.fn(async (fileUrls: string[]): Promise<'shared' | 'cancelled'> => {
        sharedFiles.push(...fileUrls.map(url => writtenFiles.get(url)!));
        return 'shared';
      }),
      shareText: jest.fn(async (_message: string) => {}),
    },
  };

  /** Returns a device that holds what a killed app would have left. */
  function cloneStoredState() {
    const storedValues = Object.fromEntries(keyValueStorage.values);
    return createTestDevice({ api, billing, secretStorage, keyValueStorage: createMemoryStorage(storedValues) });
  }

  return { api, services, sendRequest, sharedFiles, cloneStoredState };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export interface SeedOptions {
  stories?: StoryContent[];
  isLocked?: boolean;
  /** Stores anything else that the test needs. */
  prepareStores?(stores: Stores): void;
}

export async function seedDevice(device: TestDevice, { stories = [], isLocked = false, prepareStores }: SeedOptions) {
  const stores = await loadStores(device.services.keyValueStorage);
  stores.settings.updateRow({ ageAnswer: 'adult' });
  stories.forEach(content => seedStory(stores, content));
  if (!isLocked) {
    seedFullUnlock(stores);
  }
  prepareStores?.(stores);
  await stores.writeQueue.waitUntilStored();
}

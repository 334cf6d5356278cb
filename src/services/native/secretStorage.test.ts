import { ACCESSIBLE, setGenericPassword } from 'react-native-keychain';

import { secretStorage } from './secretStorage';

const mockCredentials = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: async ({ service }) => mockCredentials.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockCredentials.delete(service),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockCredentials.set(service, { username, password });
    return { service };
  }),
}));

beforeEach(() => mockCredentials.clear());

it('returns null for a removed secret', async () => {
  await secretStorage.setSecret('sessionToken', 'token-1');

  await secretStorage.removeSecret('sessionToken');

  expect(await secretStorage.getSecret('sessionToken')).toBeNull();
});

it('keeps deviceId when sessionToken is set and removed', async () => {
  await secretStorage.setSecret('deviceId', 'device-1');

  await secretStorage.setSecret('sessionToken', 'token-1');
  await secretStorage.removeSecret('sessionToken');

  expect(await secretStorage.getSecret('deviceId')).toBe('device-1');
});

it('stores a secret for this device only', async () => {
  await secretStorage.setSecret('deviceId', 'device-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe(ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
});

it('rejects when the keychain does not store the secret', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secretStorage.setSecret('sessionToken', 'token-1')).rejects.toThrow('"sessionToken"');
});

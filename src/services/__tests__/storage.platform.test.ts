import {
  asyncStorageItems,
  nativeModuleMocks,
  resetNativeModuleMocks,
  secureStoreItems,
} from '@test/nativeModuleMocks';
import { plainStorage } from '../plainStorage';
import { secureStorage } from '../secureStorage';

const { ExpoSecureStore, RNCAsyncStorage } = nativeModuleMocks;
const KEY = 'farshift.test';

beforeEach(resetNativeModuleMocks);

it.each([
  ['secureStorage', secureStorage, secureStoreItems],
  ['plainStorage', plainStorage, asyncStorageItems],
])('%s writes, reads and removes a value in its native store', async (_, storage, items) => {
  await storage.set(KEY, 'São Paulo');
  expect([...items]).toEqual([[KEY, 'São Paulo']]);
  expect(await storage.get(KEY)).toBe('São Paulo');

  await storage.remove(KEY);
  expect(await storage.get(KEY)).toBeNull();
});

it('restricts a keychain item to this device', async () => {
  await secureStorage.set(KEY, 'value');
  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('value', KEY, {
    keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('rejects on a failed read, so that it differs from a missing value', async () => {
  ExpoSecureStore.getValueWithKeyAsync.mockRejectedValue(new Error('Keychain is locked'));
  RNCAsyncStorage.multiGet.mockImplementation((_, callback) =>
    callback([{ message: 'I/O error' }]),
  );

  await expect(secureStorage.get(KEY)).rejects.toThrow('Keychain is locked');
  await expect(plainStorage.get(KEY)).rejects.toThrow('I/O error');
});

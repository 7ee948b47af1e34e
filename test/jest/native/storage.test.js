import { storage } from '../../../src/native/storage';

const mockNativeStorage = { getValues: jest.fn(), setValues: jest.fn() };

// The library's JavaScript runs; only its native module is replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const nativeStorage = {
    getValues: (...args) => mockNativeStorage.getValues(...args),
    setValues: (...args) => mockNativeStorage.setValues(...args),
  };
  return {
    ...registry,
    get: (name) => (name === 'RNAsyncStorage' ? nativeStorage : registry.get(name)),
  };
});

test('writes all entries to the named database in one native call', async () => {
  await storage.setMany({ first: '1', second: '2' });

  expect(mockNativeStorage.setValues.mock.calls).toEqual([
    [
      'lodeline',
      [
        { key: 'first', value: '1' },
        { key: 'second', value: '2' },
      ],
    ],
  ]);
});

test('rejects a failed read instead of reporting an absent key', async () => {
  mockNativeStorage.getValues.mockRejectedValue(new Error('disk I/O error'));

  await expect(storage.getItem('first')).rejects.toThrow('disk I/O error');
});

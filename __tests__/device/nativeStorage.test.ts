import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createNativeStorage} from '../../src/services/device/nativeStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));

function createStorage() {
  const database = {
    getAllKeys: jest.fn(async () => ['a', 'b']),
    setMany: jest.fn(),
    removeMany: jest.fn(),
    getMany: jest.fn(async keys => {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, `value of ${key}`]));
    }),
  };
  jest.mocked(createAsyncStorage).mockReturnValue(database);
  return {database, storage: createNativeStorage()};
}

it('opens the database that installed versions wrote', () => {
  createStorage();

  expect(createAsyncStorage).toHaveBeenLastCalledWith('doorstep');
});

it("lists the database's keys", async () => {
  const {storage} = createStorage();

  expect(await storage.getAllKeys()).toEqual(['a', 'b']);
});

it('writes all entries in one transaction', async () => {
  const {storage, database} = createStorage();

  await storage.setMany({a: '1', b: '2'});

  expect(database.setMany.mock.calls).toEqual([[{a: '1', b: '2'}]]);
});

it('removes all keys in one transaction', async () => {
  const {storage, database} = createStorage();

  await storage.removeMany(['a', 'b']);

  expect(database.removeMany.mock.calls).toEqual([[['a', 'b']]]);
});

it('rejects when the write fails', async () => {
  const {storage, database} = createStorage();
  database.setMany.mockRejectedValue(new Error('database or disk is full'));

  await expect(storage.setMany({a: '1'})).rejects.toThrow('disk is full');
});

it('reads more keys than one SQL statement allows', async () => {
  const {storage} = createStorage();
  const keys = Array.from({length: 2000}, (_, index) => `key${index}`);

  const values = await storage.getMany(keys);

  expect(Object.keys(values)).toHaveLength(2000);
  expect(values.key1999).toBe('value of key1999');
});

import { kvGetItem, kvSetItem, kvSync } from 'react-native-cloud-store';
import { createAccessFlagStore as createIosStore } from '../createAccessFlagStore.ios';
import { createAccessFlagStore as createAndroidStore } from '../createAccessFlagStore.ts';

jest.mock('react-native-cloud-store', () => ({
  kvGetItem: jest.fn(),
  kvSetItem: jest.fn(),
  kvSync: jest.fn(),
}));

const flag = { unlocked: true, updatedAt: '2026-05-01T10:00:00.000Z' };

beforeEach(() => jest.resetAllMocks());

describe('on iOS', () => {
  test('writes only the two fields of the flag', async () => {
    await createIosStore().write({ ...flag, language: 'fr' });
    expect(kvSetItem).toHaveBeenCalledWith('accessFlag', JSON.stringify(flag));
  });

  test('reads the stored flag', async () => {
    kvGetItem.mockResolvedValue(JSON.stringify(flag));
    expect(await createIosStore().read()).toEqual(flag);
    expect(kvGetItem).toHaveBeenCalledWith('accessFlag');
  });

  test.each([undefined, null, '{', '{"unlocked":"yes"}'])('reads %p as null', async value => {
    kvGetItem.mockResolvedValue(value);
    expect(await createIosStore().read()).toBeNull();
  });

  test('read rejects when synchronisation fails', async () => {
    kvSync.mockRejectedValue(new Error('ERR_KV_SYNC'));
    await expect(createIosStore().read()).rejects.toThrow('ERR_KV_SYNC');
  });
});

test('on Android, there is no cloud copy', async () => {
  const store = createAndroidStore();
  await store.write(flag);
  expect(store.isCloudBacked).toBe(false);
  expect(await store.read()).toBeNull();
  expect(kvSetItem).not.toHaveBeenCalled();
});

import { createMemoryAccessFlagStore } from '../../../../dev/standIns/createMemoryAccessFlagStore';
import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { ACCESS_FLAG_KEY, syncAccessFlag } from '../syncAccessFlag';

const OLDER_FLAG = { unlocked: true, updatedAt: '2026-01-01T00:00:00.000Z' };
const NEWER_FLAG = { unlocked: false, updatedAt: '2026-06-01T00:00:00.000Z' };

async function createServices({ localFlag, cloudFlag } = {}) {
  const services = {
    storage: createMemoryStorage(),
    accessFlagStore: createMemoryAccessFlagStore(),
  };
  if (localFlag) await services.storage.setItem(ACCESS_FLAG_KEY, JSON.stringify(localFlag));
  if (cloudFlag) await services.accessFlagStore.write(cloudFlag);
  return services;
}

test('the flag stays unset until a pack is ready', async () => {
  expect(await syncAccessFlag(await createServices(), false)).toBeNull();
});

test('the first ready pack sets a flag that holds nothing but a boolean and a date', async () => {
  const services = await createServices();
  await syncAccessFlag(services, true);
  expect(await services.accessFlagStore.read()).toEqual({
    unlocked: true,
    updatedAt: new Date().toISOString(),
  });
});

test('a newer cloud flag replaces the local one', async () => {
  const services = await createServices({ localFlag: OLDER_FLAG, cloudFlag: NEWER_FLAG });
  await syncAccessFlag(services, true);
  expect(JSON.parse(await services.storage.getItem(ACCESS_FLAG_KEY))).toEqual(NEWER_FLAG);
});

test('a newer local flag replaces the cloud one', async () => {
  const services = await createServices({ localFlag: NEWER_FLAG, cloudFlag: OLDER_FLAG });
  await syncAccessFlag(services, true);
  expect(await services.accessFlagStore.read()).toEqual(NEWER_FLAG);
});

test('an unreachable cloud leaves the last local value in force', async () => {
  const services = await createServices({ localFlag: OLDER_FLAG });
  services.accessFlagStore.read = () => Promise.reject(new Error('iCloud is unavailable'));
  expect(await syncAccessFlag(services, false)).toEqual(OLDER_FLAG);
});

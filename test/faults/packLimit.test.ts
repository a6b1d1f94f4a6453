import { createContentHost } from '../../src/api/createContentHost';
import { createPhoneWithUpdate, startPackManager } from './support/packDriver';

const MAX_PACK_BYTES = 100_000;
const PADDING = ' '.repeat(2 * MAX_PACK_BYTES);

async function updateFrench(configureServer) {
  const phone = await createPhoneWithUpdate();
  phone.services.contentHost = createContentHost(phone.server.httpClient, MAX_PACK_BYTES);
  configureServer(phone.server);
  const manager = await startPackManager(phone);
  await manager.downloadPack('fr');
  return { server: phone.server, pack: await manager.getPack('fr') };
}

function publishLargePack(server) {
  server.packs.fr.answerPrompt = PADDING;
}

function sendLargeBody(server) {
  server.transformBody = body => body + PADDING;
}

function sendLargeBodyWithoutProgress(server) {
  sendLargeBody(server);
  server.httpClient.interceptors.request.use(config => ({
    ...config,
    onDownloadProgress: () => undefined,
  }));
}

test.each([
  ['that the index announces', publishLargePack],
  ['that the index understates', sendLargeBody],
  ['that arrives before any progress event', sendLargeBodyWithoutProgress],
])('a pack over the limit %s fails and keeps the installed version', async (_, configureServer) => {
  const { pack } = await updateFrench(configureServer);
  expect(pack).toMatchObject({ failureReason: 'tooLarge', installedVersion: 1 });
});

test('a pack that the index puts over the limit is not requested', async () => {
  const { server } = await updateFrench(publishLargePack);
  expect(server.requests.map(({ url }) => url)).toEqual(['/packs/index.json']);
});

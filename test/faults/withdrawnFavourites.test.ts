import { removePhrase } from '../fixtures/packs';
import { createPhoneWithUpdate, startPackManager } from './support/packDriver';

test('only the update that withdraws a favourite reports it', async () => {
  const phone = await createPhoneWithUpdate();
  const { packs } = phone.server;
  const manager = await startPackManager(phone);
  packs.fr = removePhrase(packs.fr, 'fr.cafe.coffee');
  await manager.downloadPack('fr');
  packs.fr.version = 3;
  await manager.downloadPack('fr');
  expect(manager.events.map(event => event.withdrawnCount)).toEqual([1, 0]);
});

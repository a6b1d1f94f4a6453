import { screen } from '@testing-library/react-native';
import { importPack } from '../../src/database/packImport';
import { launchApp, openTab, pressControl, renderApp } from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

test.each(['Live', 'Practice'])('the grid of %s groups the scenarios', async tab => {
  const phone = await createFakePhone({ installedCodes: ['fr'] });
  const pack = phone.server.getPublishedPack('fr');
  pack.scenarios.find(({ key }) => key === 'market').group = 'trip';
  await importPack(phone.services.database, pack, 1);
  phone.permission = 'denied';
  renderApp(phone);
  await openTab(tab);
  expect(await screen.findByRole('heading', { name: 'Around the trip' })).toBeVisible();
});

test('the Words tile opens the words', async () => {
  await launchApp();
  await openTab('Practice');
  await pressControl(/^Words, /);
  expect(await screen.findByRole('heading', { name: /words$/i })).toBeVisible();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/ui/DoubleTapGuard';
import { listFavourites } from '../../src/database/favouriteRepository';
import {
  advanceTime,
  launchApp,
  openPhrase,
  openScenario,
  openTab,
  pressControl,
  renderApp,
} from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

/** Both presses arrive before the app renders again. */
async function pressTwice(name) {
  const control = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

function countRequests(server, path) {
  return server.requests.filter(({ url }) => url === path).length;
}

describe('a double tap', () => {
  test('on Download in onboarding requests the pack once', async () => {
    const phone = await createFakePhone();
    renderApp(phone);
    await pressControl(/^French/, 'checkbox');
    await pressTwice(/^Download 1 language/);
    await screen.findByRole('button', { name: 'Allow' });
    expect(countRequests(phone.server, '/packs/fr.json')).toBe(1);
  });

  test('on Cancel returns the pack to absent', async () => {
    await launchApp({}, ({ server }) => (server.isStalling = true));
    await openTab('Settings');
    await pressControl('Download Italian');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressTwice('Cancel Italian');
    expect(await screen.findByRole('button', { name: 'Download Italian' })).toBeVisible();
  });

  test('on the confirmation deletes only that pack', async () => {
    await launchApp({ installedCodes: ['fr', 'it'] });
    await openTab('Settings');
    await pressControl('Delete Italian');
    await pressTwice('Delete');
    await screen.findByRole('button', { name: 'Download Italian' });
    expect(screen.getByRole('button', { name: 'Delete French' })).toBeVisible();
  });

  test('on the star stores one favourite', async () => {
    const { services } = await launchApp();
    await openPhrase('Café', 'A coffee, thanks.');
    await pressTwice('Add to favourites');
    await screen.findByRole('button', { name: 'Remove from favourites' });
    expect(await listFavourites(services.database)).toHaveLength(1);
  });

  test('on a phrase opens it once', async () => {
    await launchApp();
    await openScenario('Café');
    await pressTwice('A coffee, thanks.');
    await screen.findByRole('button', { name: 'Slow' });
    await pressControl('Back');
    expect(await screen.findByRole('tab', { name: 'Ordering' })).toBeVisible();
  });

  test('on Back closes one screen', async () => {
    await launchApp();
    await openPhrase('Café', 'A coffee, thanks.');
    await pressTwice('Back');
    expect(await screen.findByRole('tab', { name: 'Ordering' })).toBeVisible();
  });
});

import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';
import { openPhrase, pressControl } from '../appDriver';
import { createFakeServer } from '../fakes/createFakeServer';
import { findCard, stubPlacesAtFlore } from '../liveDriver';
import { createNativeModules } from './createNativeModules';

async function bootApp(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(NativeModules, await createNativeModules(platform));
  const server = createFakeServer();
  stubPlacesAtFlore({ server });
  axios.defaults.adapter = server.httpClient.defaults.adapter;
  AppState.currentState = 'active';

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

/** index.js runs once in a module registry, so each platform needs a test file of its own. */
export function testBoot(platform) {
  test(`index.js on ${platform} downloads, locates, plays and stars`, async () => {
    await bootApp(platform);

    await pressControl(/^French/, 'checkbox');
    await pressControl(/^Download/);
    await pressControl(/^Allow/);
    expect(await findCard('Café de Flore')).toBeVisible();

    await openPhrase('Café', 'A coffee, thanks.');
    await pressControl('Play');
    expect(NativeModules.TextToSpeech.speak.mock.lastCall[0]).toBe('Un café, merci.');

    await pressControl('Add to favourites');
    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  });
}

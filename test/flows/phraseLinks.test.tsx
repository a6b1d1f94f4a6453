import { act, screen } from '@testing-library/react-native';
import { launchApp, renderApp } from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

describe('a widget link', () => {
  test('opens its phrase from a cold start', async () => {
    const phone = await createFakePhone({ installedCodes: ['fr'] });
    phone.initialUrl = 'earshot://phrase/fr.pharmacy.headache';
    renderApp(phone);
    expect(await screen.findByText('Since when?')).toBeVisible();
  });

  test('that is malformed gets a message', async () => {
    const phone = await launchApp();
    await act(async () => phone.openLink('earshot://phrase/%E0%A4%A'));
    expect(await screen.findByText('That link doesn’t lead to a phrase')).toBeOnTheScreen();
  });
});

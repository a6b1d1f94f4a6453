import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { pressControl, renderApp } from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

async function downloadFrench(serverState) {
  const phone = await createFakePhone();
  Object.assign(phone.server, serverState);
  renderApp(phone);
  await pressControl(/^French/, 'checkbox');
  await pressControl(/^Download 1 language/);
}

describe('onboarding', () => {
  test('offers a cancelled download again', async () => {
    await downloadFrench({ isStalling: true });
    await pressControl('Cancel French');
    expect(await screen.findByRole('button', { name: 'Download French' })).toBeVisible();
  });

  test('goes back to the languages', async () => {
    await downloadFrench({ isStalling: true });
    await pressControl('Back');
    expect(await screen.findByText('Where are you going?')).toBeVisible();
  });

  test('can be skipped without a connection', async () => {
    renderApp(Object.assign(await createFakePhone(), { isOnline: false }));
    await pressControl('Skip for now');
    await pressControl('Not now');
    expect(await screen.findByText('Load a language to start')).toBeVisible();
  });

  test('shows a toast above the footer that holds Allow', async () => {
    await downloadFrench({ packStatus: 500 });
    const toast = await screen.findByTestId('toast');
    fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 140 } } });
    expect(StyleSheet.flatten(toast.props.style).marginBottom).toBeGreaterThan(140);
  });
});

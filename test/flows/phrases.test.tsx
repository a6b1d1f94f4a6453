import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { launchApp, openPhrase, openScenario, pressControl } from '../appDriver';

describe('a phrase row', () => {
  test('marks what staff say first', async () => {
    await launchApp();
    await openScenario('Café');
    await pressControl('Ordering', 'tab');
    expect(await screen.findAllByText('They say')).toHaveLength(1);
  });

  test('gives the target text its own language, outside the English button', async () => {
    await launchApp();
    await openScenario('Café');
    const target = await screen.findByText('Un café, merci.');
    expect(target.props.accessibilityLanguage).toBe('fr-FR');
    expect(screen.getByRole('button', { name: 'A coffee, thanks.' })).not.toContainElement(target);
  });

  test('marks a starred phrase', async () => {
    await launchApp({ favouriteIds: ['fr.cafe.coffee'] });
    await openScenario('Café');
    expect(await screen.findByLabelText('Starred')).toBeVisible();
  });

  test('draws Japanese in the bundled Japanese font', async () => {
    await launchApp({ installedCodes: ['ja'] });
    await openScenario('Café');
    const target = await screen.findByText('辛いですか？');
    expect(StyleSheet.flatten(target.props.style).fontFamily).toBe('PretendardJP-Bold');
  });
});

test('the pronunciation key hides the phrase behind it from a screen reader', async () => {
  await launchApp();
  await openPhrase('Café', 'A coffee, thanks.');
  await pressControl('Pronunciation key');
  await screen.findByText('s in “measure”');
  expect(screen.queryByRole('button', { name: 'Slow' })).toBeNull();
});

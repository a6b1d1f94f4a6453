import { screen, waitFor } from '@testing-library/react-native';
import { getWidgetPhrase } from '../../src/features/widget/rotationSet';
import { advanceTime, launchApp, openPhrase, openTab, pressControl } from '../appDriver';

function expectWidgetIds(phone, expectedIds) {
  return waitFor(() =>
    expect(phone.rotationSet?.phrases.map(phrase => phrase.id)).toEqual(expectedIds),
  );
}

test('the widget has only the phrases that the pack marks as eligible', async () => {
  await expectWidgetIds(await launchApp(), ['fr.cafe.coffee']);
});

test('a medical phrase reaches the widget as a favourite', async () => {
  const phone = await launchApp({ settings: { widgetSource: 'favourites' } });
  await openPhrase('Pharmacy', 'I have a headache.');
  await pressControl('Add to favourites');
  await expectWidgetIds(phone, ['fr.pharmacy.headache']);
});

test('changing the source rewrites the rotation set', async () => {
  const phone = await launchApp({ favouriteIds: ['fr.basics.lost'] });
  await openTab('Settings');
  await pressControl(/^Favourites, /, 'radio');
  await expectWidgetIds(phone, ['fr.basics.lost']);
});

test('the widget uses its own language', async () => {
  const phone = await launchApp({
    installedCodes: ['fr', 'it'],
    settings: { widgetLanguage: 'it' },
  });
  await waitFor(() => expect(phone.rotationSet?.phrases).toMatchObject([{ locale: 'it-IT' }]));
});

test('without a pack, the widget asks for a language', async () => {
  const phone = await launchApp({ installedCodes: [] });
  await waitFor(() =>
    expect(phone.rotationSet).toMatchObject({
      phrases: [],
      emptyMessage: 'Load a language to start',
    }),
  );
});

test('the preview explains the fallback when there is no favourite', async () => {
  await launchApp({ settings: { widgetSource: 'favourites' } });
  await openTab('Settings');
  expect(await screen.findByText(/^You have no French favourites/)).toBeVisible();
});

test('the preview changes with the widget', async () => {
  const phone = await launchApp({
    favouriteIds: ['fr.cafe.coffee', 'fr.pharmacy.headache'],
    settings: { widgetSource: 'favourites' },
  });
  await openTab('Settings');
  await advanceTime(1000);
  const getTarget = () => getWidgetPhrase(phone.rotationSet, Date.now()).target;
  expect(screen.getByText(getTarget())).toBeVisible();
  jest.setSystemTime(Date.now() + 3 * 3_600_000);
  await advanceTime(60_000);
  expect(screen.getByText(getTarget())).toBeVisible();
});

test('a favourite that names an entry of a card stays off the widget', async () => {
  const phone = await launchApp({
    favouriteIds: ['fr.allergies_diet.peanuts', 'fr.basics.lost'],
    settings: { widgetSource: 'favourites', dietaryRestrictions: ['peanuts'] },
  });
  await expectWidgetIds(phone, ['fr.basics.lost']);
});

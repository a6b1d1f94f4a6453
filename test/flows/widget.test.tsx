import { waitFor } from '@testing-library/react-native';
import { launchApp, openPhrase, openTab, pressControl } from '../appDriver';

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
  const phone = await launchApp({ favouriteIds: ['fr.cafe.coffee'] });
  await openTab('Settings');
  await pressControl(/^Favourites, /, 'radio');
  await expectWidgetIds(phone, ['fr.cafe.coffee']);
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

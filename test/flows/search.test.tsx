import { fireEvent, screen } from '@testing-library/react-native';
import { hasSearchIndex } from '../../src/database/searchIndexRepository';
import { createUser } from '../../src/domain/people';
import { INDEX_FORMAT } from '../../src/features/search/indexing/searchIndex';
import { advanceTime, launchApp, openScenario, openTab, pressControl } from '../appDriver';

const ITALIAN = { installedCodes: ['it'] };

async function searchFor(query, options, configurePhone = () => undefined) {
  const phone = await launchApp(options, other => {
    other.isOnline = false;
    configurePhone(other);
  });
  await openTab('Practice');
  await pressControl('Search');
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
  return phone;
}

describe('Search', () => {
  test('leads from a heard reply to its phrase', async () => {
    await searchFor('SUR PLACE');
    await pressControl('To have here?');
    expect(await screen.findByText('Un café, merci.')).toBeVisible();
  });

  test('leads to a venue', async () => {
    await searchFor('flore');
    await pressControl(/^Café de Flore, Café/);
    expect(await screen.findByText('Note on Café de Flore')).toBeVisible();
  });

  test('opens a fill-in with the number and the item that the query names', async () => {
    await searchFor('1 ticket to verona', ITALIAN);
    await pressControl(/^One ticket to Verona/);
    await screen.findByRole('button', { name: 'Slow' });
    expect(screen.getByText(/^Un biglietto per Verona/)).toBeVisible();
  });

  test('labels the results of a misspelt query as the nearest', async () => {
    await searchFor('cofee');
    expect(await screen.findByText('Nearest, not an exact match')).toBeVisible();
  });

  test('says that nothing was found for punctuation', async () => {
    await searchFor("%'); --");
    expect(await screen.findByText('Nothing found')).toBeVisible();
  });

  test('says why the speakers are disabled', async () => {
    await searchFor('coffee', {}, phone => (phone.hasVoice = false));
    await screen.findByText('You can say');
    expect(await screen.findByText('Voice not installed on this device')).toBeVisible();
  });

  test('is indexed in the background, before it is opened', async () => {
    const { services } = await launchApp();
    await advanceTime(1000);
    await advanceTime(1000);
    expect(await hasSearchIndex(services.database, 'fr', INDEX_FORMAT)).toBe(true);
  });
});

describe('Words', () => {
  test('a dish that clashes with a card warns, and leads to the card', async () => {
    await searchFor('bruschetta', { ...ITALIAN, settings: { people: [createUser(['coeliac'])] } });
    expect(await screen.findByText('You avoid gluten. Recipes vary, so always ask.')).toBeVisible();
    await pressControl('Show my card');
    expect(await screen.findByRole('button', { name: 'Close' })).toBeVisible();
  });

  test('a dish without a warning is not called safe', async () => {
    await searchFor('bruschetta', ITALIAN);
    expect(await screen.findByText(/^No warning never means safe/)).toBeVisible();
  });

  test('a number in digits shows its words and plays', async () => {
    const { services } = await searchFor('14', ITALIAN);
    expect(await screen.findByText('quattordici')).toBeVisible();
    await pressControl('Play: 14');
    expect(JSON.stringify(services.speaker.speak.mock.lastCall)).toContain('quattordici');
  });

  test('a food scenario leads to the menu, where a word opens', async () => {
    await launchApp();
    await openScenario('Café');
    await pressControl(/^Read the menu/);
    await pressControl(/^bruschetta, garlic toast/);
    expect(await screen.findByText('Usually contains')).toBeVisible();
  });

  test('the topics can be browsed', async () => {
    await launchApp();
    await openScenario('Café');
    await pressControl(/^Read the menu/);
    await pressControl('Signs', 'checkbox');
    expect(await screen.findByRole('button', { name: 'spingere, push' })).toBeVisible();
  });
});

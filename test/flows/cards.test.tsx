import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../src/domain/people';
import { launchApp, openScenario, openTab, pressControl } from '../appDriver';
import { createCardParts } from '../fixtures/cardParts';
import { createLine } from '../fixtures/lines';

const createEntry = (group, key) => ({ group, key, label: key });
const createSettings = (...entries) => ({ people: [{ ...createUser(), entries }] });
const ALLERGIES = { dietaryRestrictions: ['peanuts', 'sesame'] };
const WHOLE_CARD_CAUTION = /for this whole card\. Earshot can’t tell you that food is safe/;

async function openFoodCard(settings = ALLERGIES, configurePhone = undefined) {
  const phone = await launchApp({ settings }, configurePhone);
  await openScenario('Café');
  await pressControl(/^My food card/);
  await screen.findByRole('button', { name: 'Share as text' });
  return phone;
}

async function openCardEditor(settings = {}) {
  await launchApp({ settings });
  await openTab('Settings');
  await pressControl(/^My cards/);
}

describe('the food card', () => {
  test('names every allergy', async () => {
    await openFoodCard();
    expect(screen.getAllByText(/^Target (peanuts|sesame)$/)).toHaveLength(2);
  });

  test('states its limit with the reassuring reply', async () => {
    await openFoodCard();
    await pressControl('Target allergy suitable', 'radio');
    expect(screen.getByText(WHOLE_CARD_CAUTION)).toBeVisible();
  });

  test('does not offer "None of these", which would read as a reassurance', async () => {
    await openFoodCard();
    expect(screen.queryByText('Nessuna di queste')).toBeNull();
  });

  test('of a diet does not speak of an allergy', async () => {
    await openFoodCard({ dietaryRestrictions: ['vegetarian'] });
    expect(screen.queryByText(/allergy|precaution/)).toBeNull();
  });

  test('is shared as text', async () => {
    const { services } = await openFoodCard();
    await pressControl('Share as text');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('• Target sesame'),
    );
  });

  test('is played whole', async () => {
    const { services } = await openFoodCard();
    await pressControl('Play');
    expect(services.speaker.speak.mock.lastCall[0].audioText).toMatch(/peanuts.*sesame.*question/s);
  });

  test('never reaches the widget', async () => {
    const phone = await openFoodCard();
    await waitFor(() => expect(phone.rotationSet).toBeDefined());
    expect(JSON.stringify(phone.rotationSet)).not.toMatch(/peanuts|sesame/i);
  });
});

describe('an item that the pack has no words for', () => {
  const settings = { dietaryRestrictions: ['peanuts', 'mustard'] };

  test('is named in English', async () => {
    await openFoodCard(settings);
    expect(screen.getByText('Not in French: Mustard')).toBeVisible();
  });

  test('offers the update', async () => {
    const { server } = await openFoodCard(settings);
    await pressControl('Update French');
    expect(server.requests.map(request => request.url)).toContain('/packs/fr.json');
  });

  test('keeps the reassuring reply from clearing the dish', async () => {
    await openFoodCard(settings);
    await pressControl('Target allergy suitable', 'radio');
    expect(screen.getByText('Not confirmed: Mustard appeared only in English.')).toBeVisible();
  });
});

test.each([
  ['Il n’y en a pas.', /answers only this one question/],
  ['Il y en a.', /^Unsuitable/],
])('the narrower reply "%s" can warn but never clear', async (target, expectedCaution) => {
  await launchApp({ settings: ALLERGIES });
  await openScenario('Allergies & Diet');
  await pressControl('Are there peanuts?');
  await pressControl('Show');
  await pressControl(target, 'radio');
  expect(screen.getByText(expectedCaution)).toBeVisible();
});

test.each([
  ['self', 1],
  ['daughter', 0],
])('an allergy of "%s" adds %i first-person phrases to Start here', async (relation, rowCount) => {
  const person = { ...createUser(), relation, entries: [createEntry('allergy', 'peanuts')] };
  await launchApp({ settings: { people: [person] } });
  await openScenario('Allergies & Diet');
  await screen.findByRole('button', { name: /food card/ });
  expect(screen.queryAllByRole('button', { name: 'Are there peanuts?' })).toHaveLength(rowCount);
});

describe('the second half of a double tap', () => {
  test('on a person selects no condition', async () => {
    await openCardEditor();
    await pressControl(/^Me, /);
    const checkbox = await screen.findByRole('checkbox', { name: 'Coeliac disease' });
    fireEvent.press(checkbox);
    expect(checkbox).not.toBeChecked();
  });

  test('on a group selects no allergen', async () => {
    await openCardEditor();
    await pressControl(/^Me, /);
    await pressControl(/^Severe allergy/);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Peanuts' }));
    await pressControl('Close');
    expect(await screen.findByRole('button', { name: 'Severe allergy, None' })).toBeVisible();
  });
});

describe('the card that leads a list', () => {
  const settings = {
    ...createSettings(
      createEntry('allergy', 'sesame'),
      createEntry('condition', 'epilepsy'),
      createEntry('access', 'wheelchair'),
    ),
    stayAddress: '1 Rue Cler',
  };

  test.each([
    ['Café', ['My food card']],
    ['Airport', ['My food card']],
    ['Hotel', ['My food card', 'My access card']],
    ['Pharmacy', ['My health card']],
    ['Taxi', ['My address card']],
  ])('in %s is %j', async (scenarioTitle, expectedTitles) => {
    await launchApp({ settings });
    await openScenario(scenarioTitle);
    const titles = await screen.findAllByText(/^My \w+ card$/);
    expect(titles.map(title => title.props.children)).toEqual(expectedTitles);
  });

  test('is also in Essentials', async () => {
    await launchApp({ settings });
    await pressControl('Essentials');
    expect(await screen.findAllByText(/^My \w+ card$/)).toHaveLength(4);
  });
});

test('a companion gets a card that speaks of them, with any food of the vocabulary', async () => {
  await openCardEditor();
  await pressControl('Add a companion');
  await pressControl('My son');
  fireEvent.changeText(await screen.findByLabelText('Name (optional)'), 'Sam');
  await pressControl(/^Severe allergy/);
  await pressControl('Kiwi fruit', 'checkbox');
  await pressControl('Close');
  await pressControl('Done');
  await pressControl('Sam’s food card, Kiwi fruit');
  expect(await screen.findByText('Target allergy son')).toBeVisible();
});

test('an address past 100 characters is refused, and the last one stays', async () => {
  await openCardEditor();
  const field = await screen.findByLabelText('Where you’re staying');
  fireEvent.changeText(field, '1 Rue Cler');
  fireEvent.changeText(field, 'a'.repeat(101));
  expect(screen.getByRole('button', { name: 'My address card, 1 Rue Cler' })).toBeVisible();
});

test('a typed entry can be removed without typing it again', async () => {
  await openCardEditor(createSettings({ group: 'allergy', key: null, label: 'Quorn' }));
  await pressControl(/^Me, /);
  await pressControl(/^Severe allergy/);
  await pressControl(/^Quorn/, 'checkbox');
  await pressControl('Close');
  expect(await screen.findByRole('button', { name: 'Severe allergy, None' })).toBeVisible();
});

test('the address card of a pack without cards says that it is in English', async () => {
  await launchApp({ settings: { stayAddress: '1 Rue Cler' } }, ({ services: { database } }) =>
    database.connection.run('UPDATE packs SET showLabels = NULL, cardParts = NULL'),
  );
  await openScenario('Taxi');
  await pressControl(/^My address card/);
  expect(await screen.findByText('Not in French: this whole card')).toBeVisible();
});

describe('the speaker’s gender', () => {
  test('is asked on a card whose words depend on it', async () => {
    const cardParts = createCardParts();
    cardParts.groups.coeliac.statements.self.feminineForm = createLine('Target coeliac feminine');
    await openFoodCard({ dietaryRestrictions: ['coeliac'] }, ({ services: { database } }) =>
      database.connection.run('UPDATE packs SET cardParts = ?', [JSON.stringify(cardParts)]),
    );
    await pressControl('Said by a woman', 'radio');
    expect(screen.getByText('Target coeliac feminine')).toBeVisible();
  });

  test('is not asked on another card', async () => {
    await openFoodCard();
    expect(screen.queryByText('Said by a woman')).toBeNull();
  });
});

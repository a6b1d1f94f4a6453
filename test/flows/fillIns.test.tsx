import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { importPack } from '../../src/database/packImport';
import {
  launchApp,
  openPhrase,
  openScenario,
  openTab,
  pressControl,
  renderApp,
} from '../appDriver';

const DEFAULT_ENGLISH = 'One ticket to Rome for today.';

async function openTickets(settings) {
  const phone = await launchApp({ installedCodes: ['it'], settings });
  await openPhrase('Train Station', DEFAULT_ENGLISH);
  return phone;
}

async function typeDestination(text) {
  await pressControl('To, Rome');
  fireEvent.changeText(await screen.findByLabelText('Search, or type your own'), text);
}

async function chooseVerona() {
  await pressControl('To, Rome');
  await pressControl('Verona', 'radio');
}

async function expectToSay({ services }, audioText) {
  await pressControl('Play');
  expect(services.speaker.speak).toHaveBeenLastCalledWith(expect.objectContaining({ audioText }));
}

test('speech follows every picker', async () => {
  const phone = await openTickets();
  await pressControl('Increase Tickets');
  await chooseVerona();
  await pressControl('When, Today');
  await pressControl('Tomorrow', 'radio');
  await expectToSay(phone, 'Due biglietti per Verona, per domani.');
});

test('a stepper stops at its first item', async () => {
  await openTickets();
  expect(screen.getByRole('button', { name: 'Decrease Tickets' })).toBeDisabled();
});

test('Show follows the chosen values', async () => {
  await openTickets();
  await chooseVerona();
  await pressControl('Show');
  await screen.findByText('Digiti il prezzo');
  expect(screen.getByText('Un biglietto per Verona, per oggi.')).toBeVisible();
});

describe('typed text', () => {
  test('is spoken as typed', async () => {
    const phone = await openTickets();
    await typeDestination('{day} d’Iseo');
    await pressControl('Use “{day} d’Iseo”', 'radio');
    await expectToSay(phone, 'Un biglietto per {day} d’Iseo, per oggi.');
  });

  test('is refused past 100 characters', async () => {
    await openTickets();
    await typeDestination('a'.repeat(101));
    expect(screen.getByRole('alert')).toHaveTextContent(/at most 100 characters/);
  });

  test('yields to the listed item of the same name', async () => {
    await openTickets();
    await typeDestination('verona');
    expect(screen.getAllByRole('radio').map(row => row.props.accessibilityLabel)).toEqual([
      'Verona',
    ]);
  });
});

test('a recent choice comes first', async () => {
  await openTickets({ recentSlotValues: { 'it.city': [{ text: 'Como' }] } });
  await pressControl('To, Rome');
  const [firstRow] = await screen.findAllByRole('radio');
  expect(firstRow).toHaveAccessibleName('Como');
});

describe('a favourite', () => {
  async function starTwoDestinations() {
    const phone = await openTickets({ widgetSource: 'favourites' });
    await pressControl('Add to favourites');
    await chooseVerona();
    await pressControl('Add to favourites');
    await screen.findByRole('button', { name: 'Remove from favourites' });
    return phone;
  }

  async function restartOnFavourites(phone) {
    screen.unmount();
    renderApp(phone);
    await openTab('Favourites');
  }

  test('can be starred with different values', async () => {
    await restartOnFavourites(await starTwoDestinations());
    expect(await screen.findAllByRole('button', { name: /^One ticket to/ })).toHaveLength(2);
  });

  test('reopens with its values', async () => {
    const phone = await starTwoDestinations();
    await restartOnFavourites(phone);
    await pressControl('One ticket to Verona for today.');
    await expectToSay(phone, 'Un biglietto per Verona, per oggi.');
  });

  test('reaches the widget with its values', async () => {
    const phone = await starTwoDestinations();
    await waitFor(() => expect(phone.rotationSet.phrases[0].target).toContain('Verona'));
  });

  test('says so when an update removed its value', async () => {
    const phone = await starTwoDestinations();
    const pack = phone.server.packs.it;
    pack.slotLists.find(list => list.id === 'it.city').items.pop();
    await importPack(phone.services.database, pack, 1);
    await restartOnFavourites(phone);
    expect(await screen.findByText('Choose your details again')).toBeVisible();
  });
});

test('an answer to a question can be filled in and played', async () => {
  const phone = await openTickets();
  await pressControl('Answer: At 8 am.');
  await pressControl('Time, 08:00');
  await pressControl('Hour 20', 'radio');
  await pressControl('Minutes 15', 'radio');
  await pressControl('Use 20:15');
  await expectToSay(phone, 'Alle venti e quindici.');
});

test('an answer to what staff say first can be shown', async () => {
  await launchApp();
  await openPhrase('Café', 'What would you like?');
  await pressControl('A tea.');
  await pressControl('Show');
  await screen.findByRole('button', { name: 'Flip to face the other person' });
  expect(screen.getByText('Un thé.')).toBeVisible();
});

describe('the speaker’s gender', () => {
  test('applies to rows once it is chosen', async () => {
    await launchApp();
    await openPhrase('Basics', 'I’m lost.');
    await pressControl('Said by a woman', 'radio');
    await pressControl('Back');
    expect(await screen.findByText('Je suis perdue.')).toBeVisible();
  });

  test('is not asked again', async () => {
    await launchApp({ settings: { speakerGender: 'feminine' } });
    await openPhrase('Basics', 'I’m lost.');
    expect(screen.queryByRole('radio', { name: 'Said by a woman' })).toBeNull();
  });

  test('is not asked where it changes nothing', async () => {
    await openTickets();
    expect(screen.queryByRole('radio', { name: 'Said by a woman' })).toBeNull();
  });
});

test('a clock offers its recent times', async () => {
  const phone = await openTickets({ recentSlotValues: { 'it.time': ['20:15'] } });
  await pressControl('Answer: At 8 am.');
  await pressControl('Time, 08:00');
  await pressControl('Recent 20:15', 'radio');
  await expectToSay(phone, 'Alle venti e quindici.');
});

describe('while the slot lists cannot be read', () => {
  const launchWithoutLists = () =>
    launchApp({ installedCodes: ['it'] }, ({ services: { database } }) =>
      database.connection.run('ALTER TABLE slotLists RENAME TO missingLists'),
    );

  test.each([/^Hear prices/, 'Start'])('%s reports the failure', async name => {
    await launchWithoutLists();
    await openTab('Practice');
    await pressControl(name);
    expect(await screen.findByText('This couldn’t be loaded')).toBeVisible();
  });

  test('a fill-in opens after "Try again"', async () => {
    const { database } = (await launchWithoutLists()).services;
    await openScenario('Train Station');
    await pressControl(DEFAULT_ENGLISH);
    await screen.findByText('This couldn’t be loaded');
    database.connection.run('ALTER TABLE missingLists RENAME TO slotLists');
    await pressControl('Try again');
    expect(await screen.findByRole('button', { name: 'To, Rome' })).toBeVisible();
  });
});

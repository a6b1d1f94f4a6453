import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp, openPhrase, pressControl } from '../appDriver';
import { ROME } from '../fixtures/packs';

async function openShow(scenarioTitle, english) {
  await launchApp({ installedCodes: ['it'] }, phone => phone.moveTo(ROME));
  await openPhrase(scenarioTitle, english);
  await pressControl('Show');
}

async function pressControls(names) {
  for (const name of names) await pressControl(name);
}

const openPlatformPad = () => openShow('Train Station', 'Which platform?');
const openDosePad = () => openShow('Pharmacy', 'How do I take it?');

test('a platform is read in English', async () => {
  await openPlatformPad();
  await pressControls(['1', '4', 'ABC', 'B']);
  expect(screen.getByText('Platform 14B')).toBeVisible();
});

test('a price is read in the country’s currency', async () => {
  await openShow('Train Station', 'One ticket to Rome for today.');
  await pressControls(['9', '.', '5']);
  expect(screen.getByText('9.50 euros')).toBeVisible();
});

test('"I don’t know" replaces what was typed', async () => {
  await openPlatformPad();
  await pressControls(['4', 'Non lo so']);
  expect(screen.queryByText('Platform 4')).toBeNull();
});

test('"Other answer" leads to the replies', async () => {
  await openPlatformPad();
  await pressControl('Altra risposta');
  await pressControl('Guardi il tabellone.', 'radio');
  expect(screen.getByText('Check the board.')).toBeVisible();
});

test('a question back leads to its answers', async () => {
  await openShow('Train Station', 'One ticket to Rome for today.');
  await pressControl('Altra risposta');
  await pressControl('A che ora?', 'radio');
  await pressControl('Answer: The next one.');
  expect(await screen.findByText('Il prossimo.')).toBeVisible();
});

test('the dose pad asks how many, how often and whether with food', async () => {
  await openDosePad();
  await pressControls(['2', 'Compresse', '3×', 'Dopo i pasti']);
  expect(screen.getByText('2 tablets each time, 3 times a day, after meals')).toBeVisible();
});

test('a sample dose cannot be tapped', async () => {
  await openDosePad();
  await pressControl('Nessuna di queste');
  expect(screen.queryByText('Una al giorno.')).toBeNull();
});

test('a keypad offers "None of these"', async () => {
  await openPlatformPad();
  await pressControl('Nessuna di queste');
  expect(screen.getByText('None of these.')).toBeVisible();
});

test.each([
  [['2'], '2 · Quanto per volta?'],
  [['2', 'Compresse'], '2 Compresse · Quante volte al giorno?'],
])('after %j on the dose pad, a screen reader says "%s"', async (names, expectedAnnouncement) => {
  await openDosePad();
  await pressControls(names);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedAnnouncement);
});

describe('a pack without a dose pad', () => {
  async function openSampleDose(english) {
    await launchApp({}, ({ services: { database } }) => {
      database.connection.run('UPDATE packs SET showLabels = NULL');
      database.connection.run("UPDATE responses SET meaning = ? WHERE meaning = 'Since when?'", [
        english,
      ]);
    });
    await openPhrase('Pharmacy', 'I have a headache.');
  }

  test('says that a dose is an example', async () => {
    await openSampleDose('Take one a day.');
    expect(screen.getByText(/^These doses are only examples/)).toBeVisible();
  });

  test('offers no dose as a reply', async () => {
    await openSampleDose('Take one a day.');
    await pressControl('Show');
    await screen.findByRole('button', { name: 'Flip to face the other person' });
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressControl } from '../appDriver';
import { ROME } from '../fixtures/packs';
import { deferPosition } from '../liveDriver';

const TOKYO = { lat: 35.68, lon: 139.76 };
const GENEVA = { lat: 46.2044, lon: 6.1432 };

async function openEssentials(configurePhone, installedCodes = ['fr']) {
  const phone = await launchApp({ installedCodes }, configurePhone);
  await pressControl('Essentials');
  await advanceTime(10);
  return phone;
}

async function listNumbers() {
  const rows = await screen.findAllByRole('button', { name: /^Call / });
  return rows.map(row => row.props.accessibilityLabel.match(/\d+/)[0]);
}

test.each([
  ['Rome', ROME, ['112', '118', '1530']],
  ['Tokyo', TOKYO, ['119', '110', '118']],
  ['Geneva', GENEVA, ['112', '144', '117', '118', '1414']],
])('in %s with French, only the local numbers are listed', async (_, position, expectedNumbers) => {
  await openEssentials(phone => phone.moveTo(position));
  expect(await listNumbers()).toEqual(expectedNumbers);
});

test('the local numbers need no pack', async () => {
  await openEssentials(phone => phone.moveTo(TOKYO), []);
  expect(await listNumbers()).toEqual(['119', '110', '118']);
});

test('the country is found when Live had no position yet', async () => {
  await openEssentials(phone => {
    phone.moveTo(TOKYO);
    deferPosition(phone);
  });
  expect(await listNumbers()).toEqual(['119', '110', '118']);
});

test.each([
  ['without a position', phone => (phone.permission = 'denied')],
  ['in an unlisted country', phone => phone.moveTo({ lat: 40.7, lon: -74 })],
])('%s, each number names where it works', async (_, configurePhone) => {
  await openEssentials(configurePhone);
  expect(screen.getByRole('button', { name: /^Call 112.*European Union/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Call 119.*Japan$/ })).toBeVisible();
});

test('another country can be chosen', async () => {
  await openEssentials();
  await pressControl('Another country');
  await pressControl('Germany');
  expect(await listNumbers()).toEqual(['112', '110', '116117']);
});

import { act, screen } from '@testing-library/react-native';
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

test('a border that was crossed since Live’s last position changes the numbers', async () => {
  const phone = await launchApp({ installedCodes: ['fr'] });
  await advanceTime(10);
  phone.positionResult = { status: 'located', position: { ...GENEVA, accuracyM: 10 } };
  await pressControl('Essentials');
  await advanceTime(10);
  expect(await listNumbers()).toEqual(['112', '144', '117', '118', '1414']);
});

test.each([
  [29, /^Call 112.*France$/],
  [31, /^Call 112.*European Union/],
])('%i minutes after the position was lost, the first number is %s', async (minuteCount, name) => {
  const phone = await launchApp({ installedCodes: ['fr'] });
  await advanceTime(10);
  await act(async () => phone.setPositionResult({ status: 'timeout' }));
  await advanceTime(minuteCount * 60_000);
  await pressControl('Essentials');
  expect(await screen.findByRole('button', { name })).toBeVisible();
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

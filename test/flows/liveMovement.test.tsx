import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openTab, pressControl, pullToRefresh } from '../appDriver';
import { createPlace } from '../fixtures/packs';
import {
  deferPosition,
  findCard,
  getNorthOfFlore,
  launchWithIndex,
  PHARMACY,
  returnAfter,
  scrollPast,
  stubPlacesAtFlore,
  walkTo,
} from '../liveDriver';

const TEN_MINUTES_MS = 600_000;

async function launchAtFlore() {
  const phone = await launchApp({}, stubPlacesAtFlore);
  await screen.findByRole('button', { name: 'Change place' });
  return phone;
}

async function readPhrase() {
  await pressControl('On the terrace?');
  await pressControl('Back');
}

describe('walking 160 m with Live open', () => {
  const airport = { category: 'aerodrome', ...getNorthOfFlore(160) };
  let phone;
  beforeEach(async () => {
    phone = await launchWithIndex([airport], stubPlacesAtFlore);
    await screen.findByRole('button', { name: 'Change place' });
    await advanceTime(20_000);
    await walkTo(phone, airport);
  });

  test('shows the new place at once, from the index', async () => {
    expect(await findCard('Airport')).toBeVisible();
    expect(phone.server.getPlaceQueries()).toHaveLength(1);
  });

  test('sends the query for the new position when the interval ends', async () => {
    await advanceTime(10_000);
    expect(phone.server.getPlaceQueries().map(query => query.lat)).toEqual([48.8541, 48.8555]);
  });
});

test('moving within the last answer’s area changes the card without a query', async () => {
  const phone = await launchAtFlore();
  await walkTo(phone, PHARMACY);
  await advanceTime(60_000);
  expect(await findCard('Pharmacy')).toBeVisible();
  expect(phone.server.getPlaceQueries()).toHaveLength(1);
});

test('a new position costs two database queries', async () => {
  const phone = await launchAtFlore();
  await advanceTime(2000);
  const executeQuery = jest.spyOn(phone.services.database, 'executeQuery');
  await walkTo(phone, getNorthOfFlore(6));
  expect(executeQuery).toHaveBeenCalledTimes(2);
});

test('the position is followed only while Live is on screen', async () => {
  const phone = await launchAtFlore();
  expect(phone.getWatchCount()).toBe(1);
  await openTab('Practice');
  expect(phone.getWatchCount()).toBe(0);
});

test('a new radius is queried when the interval ends', async () => {
  const { server } = await launchAtFlore();
  await openTab('Settings');
  const slider = await screen.findByLabelText(/radius/i);
  await act(async () => fireEvent(slider, 'valueChange', 400));
  await openTab('Live');
  await advanceTime(100);
  await advanceTime(30_000);
  expect(server.getPlaceQueries().map(query => query.radiusM)).toEqual([150, 400]);
});

describe.each([60_000, TEN_MINUTES_MS])(
  'reading a phrase and returning after %i ms',
  durationMs => {
    test('shows the place where the traveller now is', async () => {
      const phone = await launchAtFlore();
      await readPhrase();
      await returnAfter(durationMs, () => phone.moveTo(PHARMACY));
      expect(await findCard('Pharmacy')).toBeVisible();
    });

    test.each([
      [/turned off/, phone => phone.setPositionResult({ status: 'locationOff' })],
      [/isn’t allowed/, phone => (phone.permission = 'denied')],
      [/too rough/, phone => phone.moveTo(PHARMACY, 2000)],
    ])('shows the grid and the reason %s', async (reason, changePhone) => {
      const phone = await launchAtFlore();
      await readPhrase();
      await returnAfter(durationMs, () => changePhone(phone));
      expect(await screen.findByText(reason)).toBeVisible();
      expect(screen.queryByText(/Your pick|Café de Flore/)).toBeNull();
    });
  },
);

test('a tapped chip names one place, and ends 105 m away beside another of its kind', async () => {
  const createAt = (category, distanceM) =>
    createPlace({ osmId: `node/${distanceM}`, category, ...getNorthOfFlore(distanceM) });
  const phone = await launchApp({}, ({ server, moveTo }) => {
    moveTo(getNorthOfFlore(1000));
    server.places = [
      createAt('cafe', 1000),
      createAt('restaurant', 1020),
      createAt('pharmacy', 1105),
      createAt('restaurant', 1120),
    ];
  });
  await pressControl('Restaurant, 20 m');
  await returnAfter(60_000, () => phone.moveTo(getNorthOfFlore(1105)));
  expect(await findCard('Pharmacy')).toBeVisible();
});

describe('a scrolled list', () => {
  beforeEach(async () => {
    const phone = await launchAtFlore();
    await scrollPast('En terrasse ?');
    await walkTo(phone, PHARMACY);
  });

  test('stays, and no longer says "You’re here"', () => {
    expect(screen.getByText('En terrasse ?')).toBeVisible();
    expect(screen.getByText('Nearby · 90 m')).toBeVisible();
  });

  test('offers the new place', async () => {
    await pressControl('Now here: Pharmacy');
    expect(await findCard('Pharmacy')).toBeVisible();
  });
});

describe('during a refresh', () => {
  beforeEach(async () => {
    const phone = await launchAtFlore();
    await pressControl(/^Pharmacy, /);
    deferPosition(phone);
    await pullToRefresh();
  });

  test('the chosen card stays, without a distance', async () => {
    expect(await findCard('Pharmacy')).toBeVisible();
    expect(screen.getByText('Checking…')).toBeVisible();
  });

  test('the old chips are disabled', () => {
    expect(screen.getByRole('button', { name: /^Café de Flore, / })).toBeDisabled();
  });
});

test('the second half of a double tap on a tile opens no phrase', async () => {
  await launchApp();
  await pressControl(/^Pharmacy/);
  fireEvent.press(await screen.findByRole('button', { name: 'I have a headache.' }));
  expect(screen.queryByRole('button', { name: 'Slow' })).toBeNull();
});

describe.each([
  ['offline', phone => (phone.isOnline = false)],
  ['after a failed query', phone => (phone.server.placeStatus = 503)],
  [
    'while the query is pending',
    phone => (phone.services.placeService.nearby = () => new Promise(() => undefined)),
  ],
])('in an ordinary pharmacy %s', (_, configurePhone) => {
  const pharmacy = { category: 'pharmacy', ...getNorthOfFlore(1000) };
  beforeEach(() =>
    launchWithIndex([pharmacy], phone => {
      phone.moveTo(pharmacy);
      configurePhone(phone);
    }),
  );

  test('its card and first phrase are above the grid', async () => {
    expect(await screen.findByText('J’ai mal à la tête.')).toBeVisible();
    expect(screen.getByText('You’re here')).toBeVisible();
    expect(screen.getByText('Pick where you are')).toBeVisible();
  });

  test('one tap opens its phrases', async () => {
    await pressControl('Open Pharmacy');
    expect(await screen.findByText('Note on Pharmacy')).toBeVisible();
  });
});

import { expect } from '@playwright/test';
import { completeOnboarding, getButton, getVisibleText, test } from './appTest';

// The server imports these two from server/test/fixtures/e2e-places.json.
const PHARMACY = '48.88,2.39';
const BAKERY = '48.8806,2.39';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).filter({ visible: true }).first();
}

function moveTo(page, location) {
  return page.evaluate(search => {
    history.replaceState(null, '', search);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `?location=${location}`);
}

test('with every request blocked, one tap opens an ordinary pharmacy’s phrases', async ({
  page,
}) => {
  await completeOnboarding(page, 'French');
  await page.route(/\/(packs|places)\//, route => route.abort());
  await page.goto(`/?network=offline&location=${PHARMACY}`);
  await expect(getVisibleText(page, 'You’re here')).toBeVisible();
  await page.route('**', route => route.abort());

  await getButton(page, 'Open Pharmacy').tap();

  await expect(getHeading(page, 'Pharmacy')).toBeVisible();
  await expect(getVisibleText(page, 'Pick where you are')).toBeHidden();
  await expect(getButton(page, /^Play: /).nth(2)).toBeVisible();
});

test('the card follows a walk from the pharmacy to the bakery', async ({ page }) => {
  await completeOnboarding(page, 'French');
  await page.goto(`/?location=${PHARMACY}`);
  await expect(getButton(page, 'Change place')).toBeVisible();

  await moveTo(page, BAKERY);

  await expect(getHeading(page, 'Bakery')).toBeVisible();
  await expect(getButton(page, 'Pharmacy, 65 m')).toBeVisible();
});

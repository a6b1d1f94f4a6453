import { expect } from '@playwright/test';
import { completeOnboarding, getButton, getVisibleText, reloadOffline, test } from './appTest';

/** The first row of a phrase list, whose play button is named after it. */
async function openFirstPhrase(page) {
  const playLabel = await getButton(page, /^Play: /)
    .first()
    .getAttribute('aria-label');
  const english = playLabel.replace('Play: ', '');
  await getButton(page, english).first().tap();
  return english;
}

test('download French, open Live in Paris, play a phrase slowly and read its replies', async ({
  page,
}) => {
  await completeOnboarding(page, 'French');
  await expect(page.getByRole('heading', { name: 'Café de Flore', exact: true })).toBeVisible();

  await openFirstPhrase(page);
  await getButton(page, 'Slow').tap();

  expect(await page.evaluate(() => window.utterances)).toMatchObject([
    { lang: 'fr-FR', rate: expect.closeTo(0.6) },
  ]);
  await expect(page.getByRole('heading', { name: 'You may hear' })).toBeVisible();
  await expect(getButton(page, /^Play: /).nth(1)).toBeVisible();
});

test('after an offline reload, the downloaded content is still there', async ({ page }) => {
  await completeOnboarding(page, 'French');
  await reloadOffline(page);

  await expect(getVisibleText(page, 'Pick where you are')).toBeVisible();
  await getButton(page, /^Open Café de Flore/).tap();
  await openFirstPhrase(page);

  await expect(page.getByRole('heading', { name: 'You may hear' })).toBeVisible();
});

test('a swipe removes a favourite', async ({ page }) => {
  await completeOnboarding(page, 'French');
  const english = await openFirstPhrase(page);
  await getButton(page, 'Add to favourites').tap();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Favourites' }).tap();
  await expect(getVisibleText(page, 'Swipe a phrase to the left to remove it.')).toBeVisible();

  const { y, height } = await page
    .getByTestId(/^favourite-/)
    .getByRole('button', { name: english, exact: true })
    .boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: 280, y: y + height / 2 }]);
  for (let x = 260; x >= 60; x -= 20) await dispatchTouch('touchMove', [{ x, y: y + height / 2 }]);
  await dispatchTouch('touchEnd', []);

  await expect(getVisibleText(page, 'Star phrases to keep them here')).toBeVisible();
});

test('the language sheet leads to the list of languages', async ({ page }) => {
  await completeOnboarding(page, 'French');
  await getButton(page, 'Language: French').tap();
  await getButton(page, 'Add a language').tap();

  await getButton(page, 'Download Italian').tap();

  await expect(page.getByText('Ready', { exact: true }).visible()).toHaveCount(2);
});

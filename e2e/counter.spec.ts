import { expect } from '@playwright/test';
import { completeOnboarding, getButton, getVisibleText, reloadOffline, test } from './appTest';

async function openIntent(page, request, code, intent) {
  const { phrases } = await (await request.get(`/packs/${code}.json`)).json();
  const { id } = phrases.find(phrase => phrase.intent === intent);
  await page.goto(`/?link=earshot://phrase/${id}`);
}

test('ask for three tickets to Verona for tomorrow, and play exactly that', async ({
  page,
  request,
}) => {
  await completeOnboarding(page, 'Italian');
  await openIntent(page, request, 'it', 'buy_train_ticket');

  await getButton(page, /^Tickets, /).tap();
  await page.getByRole('radio', { name: '3', exact: true }).tap();
  await getButton(page, /^To, /).tap();
  await page.getByRole('textbox').fill('vero');
  await page.getByRole('radio', { name: 'Verona' }).tap();
  await getButton(page, /^Day, /).tap();
  await page.getByRole('radio', { name: 'Tomorrow', exact: true }).tap();
  await getButton(page, 'Play').tap();

  expect(await page.evaluate(() => window.utterances)).toMatchObject([
    { text: 'Tre biglietti per Verona per domani, per favore.', lang: 'it-IT' },
  ]);
});

test('type a name quickly into its sheet, and lose no keystroke', async ({ page, request }) => {
  await completeOnboarding(page, 'Spanish');
  await openIntent(page, request, 'es', 'collect_hire_car');

  await getButton(page, /^Name, /).tap();
  await expect(page.getByRole('textbox')).toBeFocused();
  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('Featherstonehaugh');
  await page.getByRole('radio', { name: 'Use “Featherstonehaugh”' }).tap();

  await expect(getButton(page, 'Name, Featherstonehaugh')).toBeVisible();
});

test('read a platform that was typed on the pad', async ({ page, request }) => {
  await completeOnboarding(page, 'Japanese');
  await openIntent(page, request, 'ja', 'ask_platform');

  await getButton(page, 'Show').tap();
  await getButton(page, '1').tap();
  await getButton(page, '4').tap();

  await expect(getVisibleText(page, 'Platform 14')).toBeInViewport({ ratio: 1 });
});

test('offline on a small phone, show two allergies and read the reply to both', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await completeOnboarding(page, 'Japanese');
  await reloadOffline(page);
  await getButton(page, 'Essentials').tap();
  await getButton(page, /^My cards/).tap();
  await getButton(page, /^Me, /).tap();
  await getButton(page, /^Severe allergy/).tap();
  await page.getByRole('checkbox', { name: 'Peanuts' }).tap();
  await page.getByRole('checkbox', { name: 'Sesame' }).tap();
  await getButton(page, 'Close').tap();
  await getButton(page, 'Done').tap();

  await getButton(page, 'My food card, Peanuts, Sesame').tap();
  await page.getByRole('radio').first().tap();

  await expect(getVisibleText(page, /their answer for this whole card/)).toBeInViewport({
    ratio: 1,
  });
});

test('Live shows three whole phrases without scrolling', async ({ page }) => {
  await completeOnboarding(page, 'French');
  await page.reload();

  const rows = page.getByTestId('phrase-row');
  await expect(rows.first()).toContainText('Here');
  await expect(rows.nth(2)).toBeInViewport({ ratio: 1 });
});

test('the section bar stays in view at the end of a section', async ({ page }) => {
  await completeOnboarding(page, 'French');
  await page.getByRole('tab', { name: 'Coffee' }).tap();
  await getButton(page, /^Next: /).scrollIntoViewIfNeeded();

  await expect(page.getByRole('tablist', { name: 'Sections' })).toBeInViewport({ ratio: 1 });
});

import { expect } from '@playwright/test';
import { scaleText } from '../scripts/scaleText';
import { completeOnboarding, getButton, getVisibleText, test } from './appTest';

const LANGUAGE_NAMES = {
  fr: 'French',
  it: 'Italian',
  es: 'Spanish',
  de: 'German',
  pt: 'Portuguese',
  tr: 'Turkish',
  cs: 'Czech',
  nl: 'Dutch',
  el: 'Greek',
  ja: 'Japanese',
};

test.use({ viewport: { width: 320, height: 568 } });

test('at 200% text size, onboarding scrolls to all ten languages and to Download', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('checkbox')).toHaveCount(10);
  await scaleText(page, 2);

  for (const row of await page.getByRole('checkbox').all()) await row.tap();

  await expect(getButton(page, /^Download 10 languages/)).toBeInViewport({ ratio: 1 });
});

for (const [code, name] of Object.entries(LANGUAGE_NAMES)) {
  test(`Show displays the whole of the longest ${name} phrase`, async ({ page, request }) => {
    const { phrases } = await (await request.get(`/packs/${code}.json`)).json();
    const [longestPhrase] = phrases
      .filter(phrase => phrase.speakerRole === 'traveller')
      .sort((first, second) => second.target.length - first.target.length);
    await completeOnboarding(page, name);
    await page.goto(`/?link=earshot://phrase/${longestPhrase.id}`);

    await getButton(page, 'Show').tap();
    await expect(getButton(page, 'Close')).toBeVisible();

    // Japanese text gets line breaks between its words.
    const pattern = [...longestPhrase.target]
      .map(character => character.replace(/[.?]/, '\\$&'))
      .join('\\s*');
    await expect(getVisibleText(page, new RegExp(pattern))).toBeInViewport({ ratio: 1 });
  });
}

import { test as baseTest, expect } from '@playwright/test';

/** Every test also asserts that the app contacted only its own server, and sent no identifier. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, use) => {
    const requests = [];
    page.on('request', request => requests.push(request));
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    await page.addInitScript(() => {
      window.utterances = [];
      speechSynthesis.speak = ({ text, lang, rate }) =>
        window.utterances.push({ text, lang, rate });
    });

    await use(page);

    expect(pageErrors).toEqual([]);
    const networkRequests = requests.filter(request => request.url().startsWith('http'));
    expect([...new Set(networkRequests.map(request => new URL(request.url()).origin))]).toEqual([
      baseURL,
    ]);
    for (const request of networkRequests.filter(request => request.resourceType() === 'xhr')) {
      expect(new URL(request.url()).search).toBe('');
      expect(
        Object.keys(await request.allHeaders()).filter(name =>
          /^(cookie|authorization|x-)/.test(name),
        ),
      ).toEqual([]);
      expect(['lat,lon,radiusM', '']).toContain(Object.keys(request.postDataJSON() ?? {}).join());
    }
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function completeOnboarding(page, languageName) {
  await page.goto('/');
  await page.getByRole('checkbox', { name: new RegExp(`^${languageName}, .* MB$`) }).tap();
  await getButton(page, /^Download 1 language/).tap();
  await expect(getVisibleText(page, 'Ready')).toBeVisible();
  await getButton(page, 'Allow').tap();
  await expect(page.getByRole('tab', { name: 'Live' })).toBeVisible();
}

export async function reloadOffline(page, query = '') {
  await page.route(/\/(packs|places)\//, route => route.abort());
  await page.goto(`/?network=offline${query}`);
}

// Captures every story to screenshots/. Arguments limit the run to ids that contain one of them.
import { chromium } from '@playwright/test';
import { preview } from 'vite';
import { getChromiumOptions } from './chromiumOptions.ts';
import { scaleText } from './scaleText.ts';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than the skeleton's delay and a sheet's entrance. */
const ANIMATION_WAIT_MS = 700;
const VARIANTS = [
  { width: 390, height: 844, colorScheme: 'light', fontScale: 1 },
  { width: 390, height: 844, colorScheme: 'dark', fontScale: 1 },
  { width: 320, height: 640, colorScheme: 'light', fontScale: 1 },
  { width: 320, height: 640, colorScheme: 'dark', fontScale: 1 },
  { width: 320, height: 640, colorScheme: 'light', fontScale: 2 },
] as const;

const server = await preview({ configFile: 'dev/preview/vite.config.mts', preview: { port: 0 } });
const storiesUrl = `${server.resolvedUrls?.local[0]}stories.html`;
const browser = await chromium.launch(getChromiumOptions());
const filters = process.argv.slice(2);

async function captureVariant({
  width,
  height,
  colorScheme,
  fontScale,
}: (typeof VARIANTS)[number]) {
  const page = await browser.newPage({ viewport: { width, height }, colorScheme });
  page.on('pageerror', error => {
    console.error(`${page.url()}: ${error.message}`);
    process.exitCode = 1;
  });
  await page.goto(storiesUrl);
  await page.getByRole('navigation').waitFor();
  const allIds = await page.getByRole('link').allTextContents();
  const directory = `${OUTPUT_DIRECTORY}/${width}-${colorScheme}${fontScale > 1 ? '-large-text' : ''}`;

  const ids = allIds.filter(
    id => filters.length === 0 || filters.some(filter => id.includes(filter)),
  );
  for (const id of ids) {
    await page.goto(`${storiesUrl}?story=${id}&fontScale=${fontScale}`);
    await page.getByTestId('story').waitFor();
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    if (fontScale > 1) {
      await scaleText(page, fontScale);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
    }
    await page.screenshot({ path: `${directory}/${id}.png` });
  }
  console.log(`${directory}: ${ids.length} screenshots`);
}

try {
  await Promise.all(VARIANTS.map(captureVariant));
} finally {
  await browser.close();
  await server.close();
}

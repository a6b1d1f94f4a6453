// Renders the PNG icons and the iOS launch logo. Android's adaptive icon is a vector drawable.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from './chromiumOptions.ts';

const IOS_ASSETS = path.join(import.meta.dirname, '../ios/Earshot/Images.xcassets');
const ANDROID_RESOURCES = path.join(import.meta.dirname, '../android/app/src/main/res');
const ANDROID_ICON_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IPHONE_ICON_POINTS = [20, 29, 40, 60];
const LAUNCH_LOGO_POINTS = 96;

/** In the 60-unit space of the artwork. iOS applies its own mask, and rejects transparency. */
const CORNER_RADII = { square: 0, rounded: 16, circle: 30 };

/** The artwork of src/components/ui/Logo.tsx, in the light theme's colours. */
function createLogoSvg(cornerRadius: number): string {
  return `<svg viewBox="0 0 60 60" style="position: fixed; inset: 0">
    <rect width="60" height="60" rx="${cornerRadius}" fill="#1344FF" />
    <path d="M24 13.5c-7 0-12.5 5.5-12.5 12.4C11.5 34.5 24 46.5 24 46.5s12.5-12 12.5-20.6c0-6.9-5.5-12.4-12.5-12.4z" fill="#FFFFFF" />
    <circle cx="24" cy="26" r="4.6" fill="#1344FF" />
    <path d="M41.5 20.5a13 13 0 0 1 0 12M47 16.5a21 21 0 0 1 0 20" fill="none" stroke="#E3E9FF" stroke-width="2.8" stroke-linecap="round" />
  </svg>`;
}

const browser = await chromium.launch(getChromiumOptions());
const page = await browser.newPage();

async function renderLogo(outputPath: string, pixels: number, shape: keyof typeof CORNER_RADII) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(createLogoSvg(CORNER_RADII[shape]));
  await page.screenshot({ path: outputPath, omitBackground: shape !== 'square' });
}

interface ImageVariant {
  idiom: string;
  points: number;
  scale: number;
}

async function writeImageSet(name: string, variants: ImageVariant[]): Promise<void> {
  const isAppIcon = name.endsWith('.appiconset');
  const directory = path.join(IOS_ASSETS, name);
  mkdirSync(directory, { recursive: true });
  const images = [];
  for (const { idiom, points, scale } of variants) {
    const filename = `logo-${points}@${scale}x.png`;
    await renderLogo(
      path.join(directory, filename),
      points * scale,
      isAppIcon ? 'square' : 'rounded',
    );
    images.push({
      filename,
      idiom,
      scale: `${scale}x`,
      size: isAppIcon ? `${points}x${points}` : undefined,
    });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(path.join(directory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

try {
  await writeImageSet('AppIcon.appiconset', [
    ...IPHONE_ICON_POINTS.flatMap(points =>
      [2, 3].map(scale => ({ idiom: 'iphone', points, scale })),
    ),
    { idiom: 'ios-marketing', points: 1024, scale: 1 },
  ]);
  await writeImageSet(
    'LaunchLogo.imageset',
    [1, 2, 3].map(scale => ({ idiom: 'universal', points: LAUNCH_LOGO_POINTS, scale })),
  );
  for (const [density, pixels] of Object.entries(ANDROID_ICON_PIXELS)) {
    const directory = path.join(ANDROID_RESOURCES, `mipmap-${density}`);
    await renderLogo(path.join(directory, 'ic_launcher.png'), pixels, 'rounded');
    await renderLogo(path.join(directory, 'ic_launcher_round.png'), pixels, 'circle');
  }
} finally {
  await browser.close();
}

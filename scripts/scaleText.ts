import type { Page } from '@playwright/test';
import { HEADING_FONT, MAX_BAR_FONT_SCALE } from '../src/theme/tokens';

/** Imitates the system text size. Unlike a phone, it also enlarges flags and the text in Show. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    ({ scale, barScale, heading }) => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const isInBar = element.closest('[role="tablist"], [data-testid="header"]') !== null;
        let factor = scale;
        if (parseFloat(fontSize) >= heading.minSize) factor = heading.maxScale;
        if (isInBar) factor = barScale;
        if (element.dataset.testid === 'wordmark') factor = 1;
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    },
    { scale: fontScale, barScale: MAX_BAR_FONT_SCALE, heading: HEADING_FONT },
  );
}

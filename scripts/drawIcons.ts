// Draws the app icons in assets/ from the logo. Run it after changing the logo or the brand gradient.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { LOGO_BOX_SIZE, LOGO_HALF_PATH, LOGO_TURN, LOGO_TURNED_OPACITY } from '@/constants/logo';
import { BRAND_GRADIENT } from '@/constants/theme';
import { getChromiumOptions } from './chromiumOptions';
import { PROJECT_DIRECTORY } from './paths';

const GRADIENT_STYLE = `background: linear-gradient(135deg, ${BRAND_GRADIENT.join()});`;

const ICONS = [
  { name: 'icon', size: 1024, logoPercent: 72, style: GRADIENT_STYLE },
  { name: 'splash-icon', size: 448, logoPercent: 72, style: `${GRADIENT_STYLE} border-radius: 28%;` },
  { name: 'adaptive-foreground', size: 432, logoPercent: 46, style: '' },
  { name: 'adaptive-background', size: 432, logoPercent: 0, style: GRADIENT_STYLE },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, size, logoPercent, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
        <svg width="${logoPercent}%" viewBox="0 0 ${LOGO_BOX_SIZE} ${LOGO_BOX_SIZE}" fill="white">
          <path d="${LOGO_HALF_PATH}" />
          <path d="${LOGO_HALF_PATH}" opacity="${LOGO_TURNED_OPACITY}" transform="${LOGO_TURN}" />
        </svg>
      </div>`);
    await page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'assets', `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();

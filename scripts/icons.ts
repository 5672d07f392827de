/** Draws the icons, splash mark and favicon from assets/images/mark.json: a sum sign that ends in a tick. */
import { chromium } from '@playwright/test';
import mark from '@/assets/images/mark.json';
import { PALETTES } from '@/constants/themes';
import { LAUNCH_OPTIONS } from './chromium';

const { accent, onAccent } = PALETTES.light1;

/** `ground` is the corner radius of the coloured square behind the mark, if there is one. */
const IMAGES: readonly { name: string; size: number; scale: number; ground?: number }[] = [
  { name: 'icon', size: 1024, scale: 1, ground: 0 },
  // Android crops an adaptive icon to its middle two thirds. The same drawing serves as the monochrome one.
  { name: 'adaptive-icon', size: 1024, scale: 0.7 },
  { name: 'splash', size: 512, scale: 0.85 },
  { name: 'favicon', size: 96, scale: 1.15, ground: 24 },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const { name, size, scale, ground } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
      ${ground === undefined ? '' : `<rect width="100" height="100" rx="${ground}" fill="${accent}"/>`}
      <path d="${mark.path}" transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
        stroke="${onAccent}" stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/></svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: ground !== 0 });
  }
  await browser.close();
}

void draw();

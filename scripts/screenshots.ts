/** Takes the README's pictures from the running preview. */
import { copy, tap, withPreview } from './preview';

const SHOP = '[x] Oat milk 3x2.49\n[x] Sourdough 4.20\nOlive oil 9.25\nLemons\nCoffee beans';
/** Outlasts a snackbar. */
const CALM_MS = 5500;

void withPreview(async (open) => {
  const page = await open('?sample=6x6', { deviceScaleFactor: 2 });
  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(CALM_MS);
    await page.evaluate(() => document.querySelectorAll('div').forEach((view) => (view.scrollTop = 0)));
    await page.screenshot({ path: `docs/screens/${name}.png`, style: '[data-testid=caret] { opacity: 1 }' });
  }

  await copy(page, SHOP);
  await tap(page, 'new-calculation', 'currency-chip', 'option-USD', 'line-paste', 'title');
  await page.getByTestId('title').fill('Saturday shop');
  await tap(page, 'keypad-toggle');
  await page.keyboard.type('2*(9.97-1');
  await shoot('editor');

  await page.keyboard.type('\n20');
  await tap(page, 'key-repeat', 'split-toggle');
  const fields = {
    'sheet-name': 'Breakfast',
    'repeat-count': '5',
    'repeat-start': '2027-05-03',
    'split-people': '3',
  };
  for (const [id, text] of Object.entries(fields)) await page.getByTestId(id).fill(text);
  await tap(page, 'option-day');
  await shoot('line');

  await tap(page, 'sheet-done', 'back', 'open-settings', 'option-dark1', 'back');
  await shoot('library');
  await tap(page, 'open-settings', 'option-light2', 'buy');
  await shoot('settings');
});

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixture';
import { tour } from './tour';

/** Runs in the page. Names each control under 44 points, and each text that is cut off or leaves the window. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const small = shown('button, input, [role=checkbox], [role=radio], [role=switch]').filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const clipped = shown('[dir=auto]:not(input)').filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
  });
  return [
    ...small.map((node) => `small: ${node.ariaLabel ?? node.textContent}`),
    ...clipped.map((node) => `clipped: ${node.textContent}`),
  ];
}

const checkLayout = (page) => async (place) =>
  expect.soft(await page.evaluate(layoutFaults), place).toEqual([]);

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    test('axe finds nothing serious on any screen', async ({ user, page }) => {
      test.slow();
      await tour(user, async (place) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            place,
          )
          .toEqual([]);
      });
    });
  });
}

for (const locale of ['de-DE', 'ru-RU', 'ar-EG']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });
    test('on a small phone no control is too small and no text is cut off', ({ user, page }) =>
      tour(user, checkLayout(page)));
  });
}

test('every screen works with text at 200%', async ({ user, page }) => {
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await tour(user, checkLayout(page));
});

test('a sheet and a dialog take the focus, close on Esc and give it back', async ({ user, page }) => {
  const focusInDialog = page.getByRole('dialog').and(page.locator(':focus-within'));
  await user.create({ keys: '1' });
  for (const taps of [['editor-menu'], ['editor-menu', 'option-delete']]) {
    await user.tap(...taps);
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await expect(focusInDialog).toBeVisible();
    for (let presses = 0; presses < 9; presses++) await page.keyboard.press('Tab');
    await expect(focusInDialog).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(user.see('editor-menu')).toBeFocused();
  }
  await expect(user.see('keypad')).toBeVisible();
});

test('Tab and Enter or Space work the keys and the checkboxes', async ({ user, page }) => {
  await user.create({ keys: '7' });
  await user.see('key-7').focus();
  for (const key of ['Tab', 'Enter', 'Tab', 'Space']) await page.keyboard.press(key);
  await user.see('line-check').press('Space');
  await expect(user.see('ticked-total')).toHaveText('789');
});

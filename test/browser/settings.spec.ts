import { expect, test } from './fixture';

test('a change of language takes effect at once, and changes no figure', async ({ user }) => {
  await user.tap('open-settings', 'setting-language', 'option-de', 'setting-currency');
  await user.fill('picker-search', 'euro');
  await user.tap('option-EUR', 'option-percent', 'back');
  await user.create({ keys: '2.75*4' });
  await expect(user.see('title')).toHaveValue(/^Ohne Titel/);
  await expect(user.see('line-expression')).toHaveText('2,75 × 4');
  await expect(user.see('total')).toHaveText('11,00 €');
  await expect(user.see('progress')).toHaveText('0 %');
  await user.tap('back', 'open-settings', 'setting-language', 'option-en', 'back', 'calculation-row');
  await expect(user.see('total')).toHaveText('€11.00');
});

test('Arabic mirrors the layout, but not the keypad or an expression', async ({ user }) => {
  const isLeftOf = async (a, b) => (await user.see(a).boundingBox()).x < (await user.see(b).boundingBox()).x;
  await user.tap('open-settings', 'setting-language', 'option-ar');
  await expect(user.see('back')).toHaveAccessibleName('رجوع');
  await user.tap('back');
  await user.create({ keys: '8-3' });
  expect(await isLeftOf('editor-menu', 'back')).toBe(true);
  expect(await isLeftOf('line-result', 'line-check')).toBe(true);
  expect(await isLeftOf('key-7', 'key-9')).toBe(true);
  expect(
    await isLeftOf(
      user.see('line-expression').getByText(/[8٨]/),
      user.see('line-expression').getByText(/[3٣]/),
    ),
  ).toBe(true);
  await user.tap('back');
  await user.swipe('calculation-row', 160, 0);
  await user.tap('row-duplicate');
  await expect(user.see('calculation-row').first()).toContainText('(نسخة)');
});

test('a launch loads one language, and not the spreadsheet library', async ({ user, page }) => {
  await expect(user.see('library-empty')).toBeVisible();
  const files = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  const chunks = files.flatMap((name) => /\/([a-z]{2}|xlsx)[-.][^/]*\.js$/.exec(name)?.[1] ?? []);
  expect(new Set(chunks)).toEqual(new Set(['en']));
});

test.describe('on a dark system', () => {
  test.use({ colorScheme: 'dark' });
  test('the first launch takes Pine, and keeps it', async ({ user, page }) => {
    await expect(user.see('library-empty')).toBeVisible();
    await page.emulateMedia({ colorScheme: 'light' });
    await page.reload();
    await user.tap('open-settings');
    await expect(user.see('option-dark1')).toBeChecked();
  });
});

for (const [store, message] of [
  ['cancel', 'Cancelled'],
  ['fail', 'couldn’t complete'],
]) {
  test(`a purchase that ends in "${store}" changes nothing`, async ({ user, page }) => {
    await page.goto(`/?store=${store}`);
    await user.tap('open-settings', 'option-light2', 'buy');
    await expect(user.see('toast')).toContainText(message);
    await user.tap('back');
    await expect(user.see('option-light1')).toBeChecked();
  });
}

test('an unreachable store shows no prices', async ({ user, page }) => {
  await page.goto('/?store=offline');
  await user.tap('open-settings', 'manage-subscription', 'restore');
  await expect(user.see('store-unavailable')).toBeVisible();
  await expect(user.see('paywall')).not.toContainText('$');
  await expect(user.see('toast')).toContainText('couldn’t complete');
});

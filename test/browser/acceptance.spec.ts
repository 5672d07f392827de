import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { Workbook } from 'exceljs';
import { expect, test } from './fixture';

test('1: a fresh install shows the empty Library', async ({ user }) => {
  await expect(user.see('library-empty')).toContainText('No calculations yet');
  await user.tap(user.see('library-empty').getByRole('button'));
  await expect(user.see('title')).toHaveValue(/^Untitled \w+ \d+, \d{4}$/);
});

test('2: lines are totalled', async ({ user }) => {
  await user.create({ keys: '12.5*4\n10\n' });
  await expect(user.see('total')).toHaveText('60');
});

test('3: a split divides the line', async ({ user }) => {
  await user.create({ keys: '100' });
  await user.hold('line');
  await user.tap('split-toggle');
  await user.fill('split-people', '4');
  await user.tap('sheet-done');
  await expect(user.see('line-result')).toHaveText('25');
  await expect(user.see('total')).toHaveText('25');
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('4: a repeat multiplies the line and has an end date', async ({ user }) => {
      await user.create({ keys: '250' });
      await user.tap('key-repeat', 'option-month');
      await user.fill('repeat-count', '12');
      await user.fill('repeat-start', '2024-01-31');
      await expect(user.see('sheet-result')).toHaveText('3,000');
      await expect(user.see('repeat-end')).toHaveText('Dec 31, 2024');
    });
  });
}

test('5: progress toggles between count and percent', async ({ user }) => {
  await user.create({ keys: '1\n2\n3\n' });
  await user.tap(user.line(1, 'check'));
  await expect(user.see('progress')).toHaveText('1/3');
  await expect(user.see('ticked-total')).toHaveText('2');
  await user.tap('progress');
  await expect(user.see('progress')).toHaveText('33%');
  await expect(user.see('keypad')).toBeVisible();
});

test('6: a fourth repeat opens the Paywall, and goes ahead after a purchase', async ({ user }) => {
  await user.create();
  for (const keys of ['1', '\n2', '\n3']) {
    await user.keys(keys);
    await user.tap('key-repeat', 'sheet-done');
  }
  await user.tap('back');
  await user.create({ keys: '10' });
  await user.hold('line');
  await user.tap('repeat-toggle');
  await expect(user.see('paywall')).toContainText('three free repeating lines');
  await user.tap('back');
  await expect(user.see('repeat-toggle')).not.toBeChecked();
  await expect(user.see('sheet-result')).toHaveText('10');

  await user.tap('repeat-toggle', 'buy');
  await expect(user.see('sheet-result')).toHaveText('120');
  await user.tap('sheet-done');
  await expect(user.see('total')).toHaveText('120');
});

test('7: search is behind Pro', async ({ user }) => {
  for (const title of ['Rent 2024', 'Dentist']) {
    await user.create({ title });
    await user.tap('back');
  }
  await user.tap('library-search');
  await expect(user.see('paywall')).toContainText('$9.99 / year');
  await user.tap('buy');
  await expect(user.see('library-search')).toBeFocused();
  await user.fill('library-search', 'rent');
  await expect(user.see('calculation-row')).toHaveText([/Rent 2024/]);
  await user.fill('library-search', 'boat');
  await expect(user.see('nothing-found')).toContainText('No name contains “boat”');
});

test('8: a line with an error is left out, and saved', async ({ user, page }) => {
  await user.create({ keys: '5/0\n7' });
  await page.reload();
  await user.tap('calculation-row');
  await expect(user.line(0, 'expression')).toHaveText('5 ÷ 0');
  await expect(user.line(0, 'error')).toHaveText('Can’t divide by zero');
  await expect(user.line(0)).toHaveCSS('background-color', 'rgb(254, 236, 236)');
  await expect(user.see('not-counted')).toHaveText('1 line not counted');
  await expect(user.see('total')).toHaveText('7');
  await expect(user.see('keypad')).toBeHidden();
});

test('9: a swipe duplicates', async ({ user }) => {
  await user.create({ title: 'Trip', keys: '12*3\n4' });
  await user.tap('back');
  await user.swipe('calculation-row', -160, 0);
  await user.tap('row-duplicate', user.see('calculation-row').filter({ hasText: 'Trip (copy)' }));
  await expect(user.see('line-expression')).toHaveText(['12 × 3', '4']);
});

test('10: both formats export', async ({ user, page }) => {
  await user.create({ title: 'Rent 3/2027: flat', keys: '12*3\n4\n' });
  async function exported(type) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      user.tap('editor-menu', 'option-export', `option-${type}`),
    ]);
    expect(download.suggestedFilename()).toMatch(
      new RegExp(`^Rent 3 2027 flat \\d{4}-\\d\\d-\\d\\d\\.${type}$`),
    );
    return readFileSync(await download.path());
  }
  expect(parse(await exported('csv'), { bom: true })).toEqual([
    ['Name', 'Expression', 'Value', 'Repeat', 'Split', 'Result', 'Checked'],
    ['', '12×3', '36', '', '', '36', 'No'],
    ['', '4', '4', '', '', '4', 'No'],
    ['Total', '', '', '', '', '40', ''],
  ]);
  const book = await new Workbook().xlsx.load(await exported('xlsx'));
  expect(book.worksheets[0].getCell('F4').value).toBe(40);
});

test('11: a locked theme falls back when the subscription ends', async ({ user, page }) => {
  await user.tap('open-settings', 'option-dark3', 'option-monthly', 'buy');
  await expect(user.see('option-dark3')).toBeChecked();
  await page.reload();
  await user.tap('open-settings');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expect(user.see('manage-subscription')).toContainText('Monthly · Paid until');

  await page.clock.install({ time: Date.now() + 40 * 86_400_000 });
  await page.reload();
  await user.tap('open-settings');
  await expect(user.see('option-dark1')).toBeChecked();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(17, 21, 20)');
});

test('12: everything works offline, and is there after a restart', async ({ user, page, context }) => {
  await expect(user.see('library-empty')).toBeVisible();
  await context.setOffline(true);
  for (const title of ['Keep', 'Drop']) {
    await user.create({ title, keys: '5' });
    await user.tap('back');
  }
  await user.swipe(user.see('calculation-row').filter({ hasText: 'Drop' }), -160, 0);
  await user.tap('row-delete', 'confirm', 'calculation-row', 'line');
  await user.keys('0');
  await context.setOffline(false);
  await page.reload();
  await expect(user.see('calculation-row')).toHaveText([/^KeepToday500\/1$/]);
});

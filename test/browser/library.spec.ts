import { expect, test } from './fixture';

test('Delete asks first and offers Undo for five seconds', async ({ user }) => {
  await user.create({ title: 'Trip', keys: '5' });
  await user.tap('editor-menu', 'option-duplicate');
  await expect(user.see('title')).toHaveValue('Trip (copy)');
  await user.tap('editor-menu', 'option-delete', 'confirm');
  await expect(user.see('calculation-row')).toHaveCount(1);
  await user.tap('toast-undo');
  await expect(user.see('calculation-row')).toHaveCount(2);

  await user.hold(user.see('calculation-row').first());
  await user.tap('option-delete', 'confirm');
  await expect(user.see('toast-undo')).toBeVisible();
  await expect(user.see('toast-undo')).toBeHidden();
  await expect(user.see('calculation-row')).toHaveText([/^TripToday/]);
});

test('a damaged calculation is reported, and the others open', async ({ user, page }) => {
  await page.goto('/?sample=3x2');
  await expect(user.see('calculation-row')).toHaveCount(3);
  await page.evaluate(() => localStorage.setItem('sumtick:v1:calculation:sample-1', '{"version":1,"na'));
  await page.reload();
  await expect(user.see('toast')).toContainText('damaged');
  await expect(user.see('calculation-row')).toHaveCount(2);
});

test('the sort order is remembered, and looking at a calculation leaves its date alone', async ({
  user,
  page,
}) => {
  await page.goto('/?sample=3x2');
  await user.tap('library-sort', 'option-dateOld');
  await expect(user.see('calculation-row').first()).toContainText('Lisbon');
  await user.tap(user.see('calculation-row').first(), user.line(0), 'key-enter', 'back');
  await page.reload();
  await expect(user.see('calculation-row')).toHaveText([/^Lisbon/, /^Rent/, /^Groceries/]);
});

test('one row at a time shows its swipe actions', async ({ user, page }) => {
  await page.goto('/?sample=3x2');
  for (const row of [0, 1]) await user.swipe(user.see('calculation-row').nth(row), -160, 0);
  await expect(user.see('row-delete')).toHaveCount(1);
  await user.tap('row-delete');
  await expect(page.getByRole('dialog')).toContainText('“Rent 2”');
});

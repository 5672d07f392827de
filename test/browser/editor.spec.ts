import { expect, test } from './fixture';

const SHOP = '- Oats 2.40\n- Tea\n- Rice 3×1.10';

test('a pasted list becomes lines, and can be undone', async ({ user }) => {
  await user.create({ paste: SHOP });
  await expect(user.see('line-name')).toHaveText(['Oats', 'Tea', 'Rice']);
  await expect(user.see('total')).toHaveText('5.7');
  await expect(user.see('toast')).toContainText('3 lines added. 1 needs an amount.');
  await user.tap('toast-undo');
  await expect(user.see('progress')).toHaveText('0/0');
});

test('sorting changes the view, and dragging the manual order', async ({ user, page }) => {
  await user.create({ paste: SHOP });
  await user.tap(user.line(0, 'check'));
  for (const [order, names] of Object.entries({
    name: 'Oats Rice Tea',
    value: 'Rice Oats Tea',
    checkedLast: 'Tea Rice Oats',
    manual: 'Oats Tea Rice',
  })) {
    await user.tap('line-sort', `option-${order}`);
    await expect(user.see('line-name')).toHaveText(names.split(' '));
  }
  await user.swipe(user.line(0, 'handle'), 0, 160);
  await expect(user.see('line-name')).toHaveText(['Tea', 'Rice', 'Oats']);
  await page.reload();
  await user.tap('calculation-row');
  await expect(user.see('line-name')).toHaveText(['Tea', 'Rice', 'Oats']);
});

test('a long list scrolls by touch, and drags where it is scrolled to', async ({ user }) => {
  await user.create({ paste: Array.from({ length: 40 }, (_, index) => `Item${index}: 1`).join('\n') });
  await user.tap('back', 'calculation-row');
  const item = (index) =>
    user.see('line').filter({ has: user.page.getByText(`Item${index}`, { exact: true }) });
  await user.swipe(item(8), 0, -500);
  await expect(item(0)).not.toBeInViewport();
  await user.page.waitForTimeout(1500);
  await item(20).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await user.swipe(item(20).getByTestId('line-handle'), 0, 80);
  await expect
    .poll(async () => (await user.see('line-name').allTextContents()).join())
    .toContain('Item19,Item21,Item20,Item22');
});

test('the Line Sheet reads free text, lists shares and deletes with Undo', async ({ user }) => {
  await user.create({ currency: 'USD' });
  await user.tap('key-split');
  await user.fill('sheet-name', 'Dinner');
  await user.fill('sheet-expression', '5k');
  await expect(user.see('sheet-error')).toHaveText('Not a number');
  await user.fill('sheet-expression', '2 x $25');
  await user.fill('split-people', '3');
  await expect(user.see('split-share')).toHaveText(['$16.67', '$16.67', '$16.66']);
  await user.fill(user.see('split-label').nth(1), 'Guest');
  await user.tap('delete-line');
  await expect(user.see('total')).toHaveText('$0.00');
  await user.tap('toast-undo');
  await expect(user.see('line')).toHaveText([/Dinner.*\$16\.67/]);
  await user.hold('line');
  await expect(user.see('split-label').nth(1)).toHaveValue('Guest');
});

test('a count out of range gets a message, and the last good one stands', async ({ user, page }) => {
  await user.create({ keys: '10' });
  await user.tap('key-repeat');
  await user.fill('repeat-count', '36');
  for (const bad of ['601', '0', '', '1.5']) {
    await user.fill('repeat-count', bad);
    await expect(user.see('sheet-error')).toHaveText('Enter a whole number from 1 to 600.');
    await expect(user.see('sheet-result')).toHaveText('360');
  }
  await user.see('repeat-count').selectText();
  await page.keyboard.type('700');
  await user.tap('sheet-done');
  await expect(user.see('total')).toHaveText('360');
});

test('a note says so when rounded rows miss the exact total', async ({ user }) => {
  await user.create({ currency: 'USD', keys: '20/3\n20/3\n20/3' });
  await expect(user.see('line-result')).toHaveText(['$6.67', '$6.67', '$6.67']);
  await expect(user.see('total')).toHaveText('$20.00');
  await expect(user.see('list-note')).toContainText('The total is exact');
});

test('the picker puts the device’s currency first, searches names and symbols, and takes a unit', async ({
  user,
  page,
}) => {
  await user.create({ keys: '2.5' });
  await user.tap('currency-chip');
  await expect(page.getByRole('radio').nth(1)).toContainText('US Dollar');
  for (const [query, code] of [
    ['złoty', 'PLN'],
    ['₹', 'INR'],
    ['xcg', 'XCG'],
  ]) {
    await user.fill('picker-search', query);
    await expect(user.see(`option-${code}`)).toBeVisible();
  }
  await user.fill('picker-search', 'kg');
  await user.tap('option-unit');
  await expect(user.see('total')).toHaveText('2.5 kg');
});

test('an emptied title goes back to what it was', async ({ user, page }) => {
  await user.create({ title: 'Trip' });
  await user.fill('title', '  ');
  await page.keyboard.press('Enter');
  await expect(user.see('title')).toHaveValue('Trip');
});

test('a row held at the bottom of the list scrolls it', async ({ user, page }) => {
  await page.goto('/?sample=1x14');
  await user.tap('calculation-row');
  const { x, y } = await user.centreOf(user.line(0, 'handle'));
  const dragged = await user.line(0, 'expression').textContent();
  await user.touch('touchStart', { x, y });
  for (let step = 1; step <= 20; step++) await user.touch('touchMove', { x, y: y + step * 34 });
  await expect(user.see('add-line')).toBeInViewport();
  await user.touch('touchEnd');
  await expect(user.line(13, 'expression')).toHaveText(dragged);
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });
  test('the keypad stands beside the list, and a mouse works it', async ({ user }) => {
    for (const id of ['new-calculation', 'key-4', 'key-2']) await user.see(id).click();
    const [row, keypad] = [await user.see('line').boundingBox(), await user.see('keypad').boundingBox()];
    expect(keypad.x).toBeGreaterThan(row.x + row.width);
    await user.see('line').click({ delay: 900 });
    await user.see('split-toggle').click();
    await expect(user.see('sheet-result')).toHaveText('21');
  });
});

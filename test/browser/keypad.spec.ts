import { expect, test } from './fixture';

test('an unfinished expression counts as its finished part, and is closed on leaving', async ({ user }) => {
  await user.create({ keys: '3(4+1+' });
  await expect(user.see('total')).toHaveText('15');
  await expect(user.see('missing-brackets')).toHaveText(')');
  await expect(user.see('line-error')).toBeHidden();
  await user.keys('<\n2*\n');
  await expect(user.line(0, 'expression')).toHaveText('3 × (4 + 1)');
  await expect(user.line(1, 'error')).toHaveText('A number is missing');
});

test('a tap in the active expression moves the caret', async ({ user }) => {
  await user.create({ keys: '84/0\n' });
  await user.tap(user.line(0));
  await user
    .line(0, 'expression')
    .getByText('4')
    .tap({ position: { x: 12, y: 14 } });
  await expect(user.line(0, 'expression').locator('div:has(+ [data-testid=caret])')).toHaveText('4');
  await user.keys('<1');
  await expect(user.line(0, 'expression')).toHaveText('81 ÷ 0');
});

test('a held ⌫ stops at the start of the line, and a fresh press goes up', async ({ user }) => {
  await user.create({ keys: '77\n12345' });
  await user.hold('key-backspace', 2000);
  await expect(user.see('line-expression')).toHaveText(['77', '']);
  await user.keys('<1');
  await expect(user.see('line-expression')).toHaveText(['771']);
});

test('C turns into undo until the next key', async ({ user }) => {
  await user.create({ keys: '5\n42C' });
  await expect(user.see('total')).toHaveText('5');
  await expect(user.see('key-clear')).toHaveAccessibleName('Undo');
  await user.keys('C');
  await expect(user.see('total')).toHaveText('47');
  await user.keys('C1');
  await expect(user.see('key-clear')).toHaveAccessibleName('Clear');
});

test('the percent offer rewrites the line', async ({ user }) => {
  await user.create({ keys: '80+15%' });
  await expect(user.see('total')).toHaveText('80.15');
  await expect(user.see('percent-hint')).toHaveText('Add 15% → 92');
  await user.tap('percent-hint');
  await expect(user.see('line-expression')).toHaveText('80 × (1 + 15%)');
});

test('overlapping taps from two thumbs are all taken, in order', async ({ user }) => {
  await user.create();
  const [one, nine] = [
    { ...(await user.centreOf('key-1')), id: 1 },
    { ...(await user.centreOf('key-9')), id: 2 },
  ];
  await user.touch('touchStart', one);
  await user.touch('touchStart', one, nine);
  await user.touch('touchEnd', one);
  await user.touch('touchStart', nine, one);
  await user.touch('touchEnd');
  await expect(user.see('total')).toHaveText('191');
});

test('a list is named first, then priced from top to bottom with the active line in sight', async ({
  user,
  page,
}) => {
  const names = Array.from({ length: 25 }, (_, index) => `Item ${index + 1}`);
  await user.create();
  await user.tap('key-name');
  await expect(user.see('keypad')).toBeHidden();
  await page.keyboard.type(`${names.join('\n')}\n`);
  await expect(user.see('progress')).toHaveText('0/25');
  await user.tap('back', 'calculation-row', 'keypad-toggle');
  await user.keys(`${'2\n'.repeat(24)}3`);
  await expect(user.see('total')).toHaveText('51');
  await expect(user.see('line').filter({ has: page.getByTestId('caret') })).toContainText('Item 25');
  await expect(user.see('caret')).toBeInViewport({ ratio: 1 });
});

test('a swipe down hides the keypad, and it comes back to the same line', async ({ user, page }) => {
  await user.create({ keys: '12' });
  await user.swipe('footer', 0, 90);
  await expect(user.see('keypad')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Double zero' })).toHaveCount(0);
  await user.tap('keypad-toggle');
  await user.keys('3');
  await user.tap('keypad-toggle', 'add-line');
  await user.keys('4');
  await expect(user.see('line-expression')).toHaveText(['123', '4']);
});

test('a hardware keyboard works, with the keypad hidden too', async ({ user, page }) => {
  await user.create({ keys: '2*' });
  await page.keyboard.type('1,234.50\n3x4=');
  await page.keyboard.press('Escape');
  await expect(user.see('keypad')).toBeHidden();
  for (const key of ['9', 'ArrowUp', 'Home', 'Delete', '5', 'End', 'ArrowLeft', '1'])
    await page.keyboard.press(key);
  await expect(user.see('line-expression')).toHaveText(['2 × 1,234.50', '5 × 14', '9']);

  await page.evaluate(() => navigator.clipboard.writeText('$1,000.50'));
  for (const key of ['ArrowDown', '+', 'ControlOrMeta+V']) await page.keyboard.press(key);
  await expect(user.line(2, 'result')).toHaveText('1,009.5');
  await expect(user.see('keypad')).toBeHidden();
});

test('on a small phone the caret stays in sight up to the 200th character', async ({ user, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await user.create({ keys: '1\n2\n3\n' });
  await page.keyboard.type('123+'.repeat(50));
  await expect(user.see('caret')).toBeInViewport({ ratio: 1 });
  await user.keys('1');
  await expect(user.see('toast')).toContainText('200 characters');
  await page.keyboard.press('Home');
  await expect(user.see('caret')).toBeInViewport({ ratio: 1 });
});

test('a new line at the end of 1,999 is scrolled into view, and the 2,001st is refused', async ({
  user,
  page,
}) => {
  await page.goto('/?sample=1x1999');
  await user.tap('calculation-row', 'keypad-toggle');
  await expect(user.see('caret')).toBeInViewport({ ratio: 1 });
  expect(await user.see('line').count()).toBeLessThan(80);
  await user.keys('1\n2');
  await expect(user.see('toast')).toContainText('2,000 lines');
  await expect(user.see('progress')).toHaveText(/\/2,000$/);
});

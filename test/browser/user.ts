import { keyIds } from '../support/keys';

/** Someone using the preview by touch. Methods take a test id or a locator. */
export async function userOf(page) {
  const session = await page.context().newCDPSession(page);
  const see = (target) =>
    typeof target === 'string' ? page.getByTestId(target).filter({ visible: true }) : target;
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function centreOf(target) {
    await see(target).tap({ trial: true });
    const { x, y, width, height } = await see(target).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  const user = {
    page,
    see,
    touch,
    centreOf,
    line: (index, part) =>
      part ? see('line').nth(index).getByTestId(`line-${part}`) : see('line').nth(index),
    fill: (target, text) => see(target).fill(text),
    async tap(...targets) {
      for (const target of targets) await see(target).tap();
    },
    keys: (keys) => user.tap(...keyIds(keys)),
    async hold(target, duration = 800) {
      await touch('touchStart', await centreOf(target));
      await page.waitForTimeout(duration);
      await touch('touchEnd');
    },
    async swipe(target, dx, dy) {
      const { x, y } = await centreOf(target);
      await touch('touchStart', { x, y });
      for (let step = 1; step <= 12; step++) {
        await touch('touchMove', { x: x + (dx * step) / 12, y: y + (dy * step) / 12 });
        await page.waitForTimeout(16);
      }
      // The finger comes to rest first. After a fling, Chromium takes the next tap as a stop and sends no click.
      await page.waitForTimeout(150);
      await touch('touchEnd');
    },
    async paste(text) {
      await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
      await user.tap('editor-menu', 'option-paste');
    },
    /** A new calculation, left open. */
    async create({ title, currency, keys = '', paste } = {}) {
      await user.tap('new-calculation');
      if (title) {
        await user.fill('title', title);
        await page.keyboard.press('Enter');
      }
      if (currency) {
        await user.tap('currency-chip');
        await user.fill('picker-search', currency);
        await user.tap(`option-${currency}`);
      }
      if (paste) await user.paste(paste);
      await user.keys(keys);
    },
  };
  return user;
}

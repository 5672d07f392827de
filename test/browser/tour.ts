const LINES = [
  '[x] Oat milk 3x2.49',
  'A very long name for a line that goes on for sixty letters 12',
  'Lemons',
  'Taxi 24/0',
  'Debt 12345678901234567890',
].join('\n');

/** Goes through every screen, sheet and dialog of a fresh install, with awkward content, and calls `look` at each. */
export async function tour(user, look) {
  async function visit(place, ...taps) {
    await user.tap(...taps);
    await user.page.waitForTimeout(400);
    await look(place);
  }
  await visit('empty Library');
  await user.create({ currency: 'EUR', paste: LINES });
  await visit('Editor');
  await user.see('toast').waitFor({ state: 'hidden', timeout: 10_000 });
  await user.tap('key-repeat');
  await user.fill('repeat-start', '2027-09-28');
  await visit('Line Sheet', 'split-toggle');
  await visit('list', 'sheet-done', 'keypad-toggle');
  await visit('picker', 'currency-chip');
  await visit('line sort', 'sheet-done', 'line-sort');
  await visit('menu', 'sheet-done', 'editor-menu');
  await visit('export', 'option-export');
  await visit('confirmation', 'sheet-done', 'editor-menu', 'option-delete');
  await user.page.keyboard.press('Escape');
  await user.tap('back');
  await user.create({ title: 'Saturday shop', keys: '38.86' });
  await visit('Library', 'back');
  await visit('Settings', 'open-settings');
  if (await user.see('option-dark3').evaluate((tile) => tile.ariaLabel.includes('Pro')))
    await visit('Paywall', 'option-dark3');
}

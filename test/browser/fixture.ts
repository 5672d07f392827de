import { test as base, expect } from '@playwright/test';
import { userOf } from './user';

export { expect };

/** `user` starts at the Library of a fresh install. An uncaught error in the page fails the test. */
export const test = base.extend({
  user: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto('/');
    await provide(await userOf(page));
    expect(errors).toEqual([]);
  },
});

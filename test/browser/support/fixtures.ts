import { test as base, expect, type Locator } from '@playwright/test';
import { type Phone, phoneOn } from './phone';
import { Prompt } from './prompt';

interface Fixtures {
  /** The default phone on its first run, until `reset`. */
  phone: Phone;
  prompt: Prompt;
  /** The launcher's own window, without the frame and the panel. */
  launcher: Locator;
  panel: Locator;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.goto('/');
    await phoneOn(page).settle();
    await provide(page);
    expect(errors, 'errors on the page').toEqual([]);
  },
  phone: ({ page }, provide) => provide(phoneOn(page)),
  prompt: ({ page, phone }, provide) => provide(new Prompt(page, () => phone.settle())),
  launcher: ({ page }, provide) => provide(page.getByTestId('launcher')),
  panel: ({ page }, provide) => provide(page.getByTestId('panel')),
});

export { expect };

import type { Page } from '@playwright/test';
import { invoke, type Remote, remote } from '../../../dev/page/remote';
import type { SimulatedPhone } from '../../../dev/phone/phone';

export type Phone = Remote<Omit<SimulatedPhone<unknown>, 'app'>>;

/** The page's `window.phone`. Every call returns a promise, those of `inspect` and `faults` too. */
export function phoneOn(page: Page): Phone {
  return remote(async (path, args) => {
    const phone = await page.evaluateHandle<object>('window.phone');
    return phone.evaluate(invoke, { path, args });
  });
}

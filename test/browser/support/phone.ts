import type { Page } from '@playwright/test';
import { invoke, type Remote, remote } from '../../../dev/page/remote';
import type { SimulatedPhone } from '../../../dev/phone/phone';

export type Phone = Remote<Omit<SimulatedPhone<unknown>, 'app'>>;

/** The page's `window.phone`. Every call returns a promise, those of `inspect` and `faults` too. */
export function phoneOn(page: Page): Phone {
  return remoteOn(page, 'phone');
}

export function remoteOn<Target>(page: Page, globalName: string): Remote<Target> {
  return remote(async (path, args) => {
    const target = await page.evaluateHandle<object>(`window.${globalName}`);
    return target.evaluate(invoke, { path, args });
  });
}

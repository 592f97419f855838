import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { TOURS } from './support/tours';

const THEMES = ['green', 'mono', 'amber'].flatMap((scheme) =>
  ['dark', 'light'].map((theme) => ({ scheme, theme })),
);

test.use({ viewport: { width: 320, height: 640 } });

/** Runs in the page. It writes to the store, since onboarding comes before Settings can be reached. */
function wear(settings) {
  const { store } = Reflect.get(window, 'phone').app;
  store.record(() => {
    for (const [name, value] of Object.entries(settings)) store.values[name].set(value);
  });
}

/** Runs in the page. */
function layoutFaults(root: Element): string[] {
  const MIN_TARGET_DP = 44;
  const CONTROLS = 'button, input, a, [role=switch], [role=checkbox], [role=radio], [role=link]';
  const PIN = '[data-testid^=pin-]';
  const edges = root.getBoundingClientRect();
  return [...root.querySelectorAll('*')]
    .filter((node) => node.checkVisibility({ visibilityProperty: true }))
    .flatMap((node) => {
      const { left, right, width, height } = node.getBoundingClientRect();
      const name = node.ariaLabel ?? node.textContent;
      const isOutside = left < edges.left - 1 || right > edges.right + 1;
      // The pins may stand in a row that scrolls sideways.
      const isOfPins = node.closest(PIN) ?? node.querySelector(`:scope > ${PIN}`);
      if (isOutside && !isOfPins) return [`overflows: ${name}`];
      const isSmall = node.matches(CONTROLS) && Math.min(width, height) < MIN_TARGET_DP;
      return isSmall ? [`too small: ${name}`] : [];
    });
}

for (const [place, [name, tour]] of Object.entries(TOURS).entries()) {
  const look = { ...THEMES[place % THEMES.length], textSize: 'largest' };

  test(`${name}: accessible and unbroken at 320 dp and 200% text, in ${look.scheme} ${look.theme}`, async ({
    page,
    phone,
    prompt,
    launcher,
  }) => {
    test.slow();
    await tour({
      phone,
      prompt,
      launcher,
      async tap(...names) {
        for (const start of names) {
          const named = { name: new RegExp(`^${start}`) };
          const control = launcher
            .getByRole('button', named)
            .or(launcher.getByRole('radio', named));
          await control.press('Enter');
          await phone.settle();
        }
      },
      see: (words) =>
        test.step(words, async () => {
          await page.evaluate(wear, look);
          await expect(launcher.getByText(words).filter({ visible: true }).first()).toBeVisible();
          expect.soft(await launcher.evaluate(layoutFaults)).toEqual([]);
          await expectAccessible(page);
        }),
    });
  });
}

import { MINUTE_MS } from '../../../src/domain/time/units';
import { INSTAGRAM, startPro } from './support';

// The phone's own home app draws Recents and the home gesture, whichever app holds the role.
const RECENTS = {
  kind: 'window',
  packageName: 'com.google.android.apps.nexuslauncher',
  className: 'com.android.quickstep.RecentsActivity',
};

test('half a home gesture, after which the app raises no window, does not escape a limit', async () => {
  const user = await startPro();
  await user.runAll('limit insta 10m', 'insta');
  await user.phone.system.emit([RECENTS]);
  await user.phone.advance(10 * MINUTE_MS);
  expect([user.front(), user.overlay()?.kind]).toEqual(['launcher', 'block']);
});

test('a late window from Recents leaves the block screen up', async () => {
  const user = await startPro();
  await user.run('block insta 2h');
  await user.phone.open(INSTAGRAM);
  await user.phone.system.emit([RECENTS]);
  expect([user.front(), user.overlay()?.kind]).toEqual(['launcher', 'block']);
});

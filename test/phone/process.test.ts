import { MINUTE_MS } from '../../src/domain/time/units';
import { probedPhone } from './probe';

const setAlarmIn = ({ clock }, ms) => clock.setAlarm(clock.read().elapsedMs + ms);

test('a kill revokes the ports, and the next signal starts a process with its services', async () => {
  const { phone, takeKinds } = await probedPhone({ granted: ['accessibility'] });
  await phone.open('com.whatsapp');
  const killed = phone.app;
  await phone.kill();
  takeKinds();
  expect(phone.app).toBeNull();
  expect(() => killed.clock.read()).toThrow('killed');
  await phone.open('com.pinterest');
  expect(takeKinds()).toEqual(['service', 'window']);
});

test('a kill at any call of a transaction undoes it, even if the app swallows the error', async () => {
  for (const nth of [1, 2, 3, 4, 5]) {
    const { phone } = await probedPhone();
    const database = phone.app.openDatabase();
    database.execSync('CREATE TABLE t (n)');
    const swallow = (run) => {
      try {
        run();
      } catch {}
    };
    phone.faults.killAtCall(nth);
    swallow(() =>
      database.withTransactionSync(() => {
        for (const n of [1, 2]) swallow(() => database.runSync('INSERT INTO t VALUES (?)', [n]));
      }),
    );
    expect(phone.faults.clear()).toBe(nth < 5);
    await phone.home();
    expect(phone.app.openDatabase().getAllSync('SELECT n FROM t', [])).toHaveLength(
      nth < 5 ? 0 : 2,
    );
  }
});

test('only the chosen write fails', async () => {
  const { phone } = await probedPhone();
  const database = phone.app.openDatabase();
  phone.faults.failWrite(2);
  database.execSync('CREATE TABLE t (n)');
  expect(() => database.runSync('INSERT INTO t VALUES (?)', [1])).toThrow('full');
  database.runSync('INSERT INTO t VALUES (?)', [2]);
  phone.inspect.databaseBytes();
  expect(database.getAllSync('SELECT n FROM t', [])).toEqual([{ n: 2 }]);
});

test.each([
  { granted: [], killed: false, ringsAfter: 5 },
  { granted: [], killed: true, ringsAfter: 15 },
  { granted: ['alarms'], killed: true, ringsAfter: 5 },
])('a five-minute alarm: %j', async ({ granted, killed, ringsAfter }) => {
  const { phone, takeKinds } = await probedPhone({ granted });
  setAlarmIn(phone.app, 5 * MINUTE_MS);
  if (killed) await phone.kill();
  await phone.advance(ringsAfter * MINUTE_MS - 1);
  expect(takeKinds()).toEqual([]);
  await phone.advance(1);
  expect(takeKinds()).toContain('alarm');
});

test('a reboot clears the alarm, and a flat battery gives no warning', async () => {
  const { phone, takeKinds } = await probedPhone({ granted: ['alarms'] });
  setAlarmIn(phone.app, MINUTE_MS);
  await phone.reboot({ offMs: 5 * MINUTE_MS, clean: false, clock: '2020-01-01T00:00' });
  expect(takeKinds()).toEqual(['boot', 'home', 'unlock', 'launcherResumed']);
  expect(phone.app.clock.read()).toMatchObject({ wallMs: Date.UTC(2020, 0, 1), bootCount: 2 });
});

test('muted signals wait for the next wake, the newest 200 of a kind', async () => {
  const { phone, heard } = await probedPhone({ granted: ['listener'] });
  phone.app.signals.mute(['notificationPosted']);
  await phone.shade.notifyAll(
    Array.from({ length: 250 }, (_, n) => ({ packageName: 'com.whatsapp', text: `${n}` })),
  );
  expect(heard).toEqual([]);
  await phone.setZone('Asia/Tokyo');
  expect(heard).toHaveLength(201);
  expect(heard[0].notification.text).toBe('50');
});

test('a wake that waits for a hanging store does not hang the controls', async () => {
  const answers = [];
  const { phone } = await probedPhone(
    { pro: true, store: { connection: 'hanging' } },
    async ({ billing }) => {
      answers.push(await billing.queryPurchases());
    },
  );
  expect(answers).toEqual([]);
  await phone.store.set({ connection: 'reachable' });
  expect(answers).toMatchObject([[{ purchaseState: 'purchased' }]]);
});

test('an app that keeps waking itself fails the control', async () => {
  await expect(probedPhone({}, async (ports) => setAlarmIn(ports, 0))).rejects.toThrow(
    'keeps waking itself',
  );
});

test('a kill during the wake for an alarm is repaired by the retry', async () => {
  const { phone, takeKinds } = await probedPhone({ granted: ['alarms'] });
  setAlarmIn(phone.app, MINUTE_MS);
  phone.faults.killAtCall(1);
  await phone.advance(6 * MINUTE_MS - 1);
  expect(phone.app).toBeNull();
  await phone.advance(1);
  expect(takeKinds()).toContain('alarm');
});

test('a connected service brings a killed process back once time passes', async () => {
  const { phone, takeKinds } = await probedPhone({ granted: ['listener'] });
  await phone.kill();
  await phone.advance(1);
  expect(takeKinds()).toEqual(['service', 'launcherResumed']);
});

test('unlocking raises a window only for an app that started while the screen was off', async () => {
  const { phone, takeKinds } = await probedPhone({ granted: ['accessibility'] });
  await phone.screenOff();
  await phone.open('com.whatsapp');
  await phone.unlock();
  expect(takeKinds()).toContain('window');
  await phone.screenOff();
  await phone.unlock();
  expect(takeKinds()).not.toContain('window');
});

test('a damaged database file cannot be queried, and keeps its bytes', async () => {
  const { phone } = await probedPhone();
  const damaged = new Uint8Array(4096).fill(7);
  phone.faults.replaceDatabase(damaged);
  await phone.home();
  const query = () => phone.app.openDatabase().getAllSync('SELECT * FROM sqlite_master', []);
  expect(query).toThrow('not a database');
  expect([...phone.inspect.databaseBytes()]).toEqual([...damaged]);
  expect(query).toThrow('not a database');
});

test('advances that overlap add up', async () => {
  const { phone } = await probedPhone();
  const fromMs = phone.inspect.wallMs();
  await Promise.all([phone.advance(MINUTE_MS), phone.advance(MINUTE_MS)]);
  expect(phone.inspect.wallMs() - fromMs).toBe(2 * MINUTE_MS);
});

test('signals that come singly keep their order, and each has a wake of its own', async () => {
  const { phone, takeKinds } = await probedPhone({ conditions: { signalsComeSingly: true } });
  const { wakes } = phone.inspect.state();
  await phone.home();
  expect(takeKinds()).toEqual(['launcherPaused', 'home', 'launcherResumed']);
  expect(phone.inspect.state().wakes - wakes).toBe(3);
});

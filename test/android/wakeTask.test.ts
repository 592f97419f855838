import { createWakeTask } from '../../src/android/wakeTask';

test('a wake lasts as long as its handler', async () => {
  const steps = [];
  const task = createWakeTask((fault) => steps.push(fault));
  task.onWake(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    steps.push('handled');
  });
  await task.run();
  expect(steps).toEqual(['handled']);
});

test('a wake resolves with no handler, and with one that fails', async () => {
  const faults = [];
  const task = createWakeTask((fault) => faults.push(fault.message));
  await task.run();
  task.onWake(() => Promise.reject(new Error('rejected')));
  await task.run();
  task.onWake(() => {
    throw new Error('thrown');
  });
  await task.run();
  expect(faults).toEqual(['rejected', 'thrown']);
});

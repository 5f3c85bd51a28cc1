import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedPlan } from '../../core/light/testing/plans';
import { system } from '../testing/memoryNotifications';
import { usePlans } from './plans';
import { refreshReminders, useReminders, watchReminders } from './reminders';

const plan = storedPlan({ remind: true });

async function pendingTimes() {
  // No refresh is asked for: the change to the collection must cause it.
  await new Promise((resolve) => setTimeout(resolve));
  return [...system.scheduled.values()].map(({ trigger }) => trigger.date.toISOString());
}

beforeAll(watchReminders);
beforeEach(async () => {
  jest.restoreAllMocks();
  system.permission = { granted: true, canAskAgain: true };
  await AsyncStorage.clear();
  await usePlans.load();
  await refreshReminders();
});

test('a reminder follows its plan as it arrives, moves, is switched off and goes', async () => {
  await usePlans.saveMany([plan]);
  expect(await pendingTimes()).toEqual(['2088-03-28T05:00:00.000Z']);
  await usePlans.save({ ...plan, travelMin: 300 });
  expect(await pendingTimes()).toEqual(['2088-03-28T00:30:00.000Z']);
  await usePlans.save({ ...plan, remind: false });
  expect(await pendingTimes()).toEqual([]);
  await usePlans.save(plan);
  await usePlans.remove(plan.id);
  expect(await pendingTimes()).toEqual([]);
});

test('a plan moved into the past has no reminder', async () => {
  await usePlans.save(plan);
  expect(await pendingTimes()).toHaveLength(1);
  await usePlans.save({ ...plan, start: '2020-01-01T00:00:00.000Z' });
  expect(await pendingTimes()).toEqual([]);
});

test('reminders wait for permission', async () => {
  system.permission = { granted: false, canAskAgain: false };
  await usePlans.save(plan);
  expect(await pendingTimes()).toEqual([]);
  system.permission = { granted: true };
  await refreshReminders();
  expect(await pendingTimes()).toHaveLength(1);
});

test('only the soonest 60 are pending', async () => {
  await usePlans.saveMany(Array.from({ length: 70 }, (_, n) => ({ ...plan, id: `plan-${n}`, travelMin: n })));
  const times = (await pendingTimes()).sort();
  expect([times.length, times[0]]).toEqual([60, '2088-03-28T04:21:00.000Z']);
});

test('a plan that cannot be read keeps its reminder', async () => {
  await usePlans.save(plan);
  await refreshReminders();
  await AsyncStorage.setItem(`record:plan:${plan.id}`, '{"format":99}');
  await usePlans.load();
  expect(await pendingTimes()).toHaveLength(1);
});

test('a refusal by the system is reported', async () => {
  jest.spyOn(system.scheduled, 'set').mockImplementation(() => {
    throw new Error('Refused');
  });
  await usePlans.save(plan);
  await refreshReminders();
  expect(useReminders.getState().failed).toBe(true);
});

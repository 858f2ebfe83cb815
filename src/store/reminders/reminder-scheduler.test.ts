import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import { createFakeServices } from '@test/fakes/fake-services';
import { buildBatch, buildMilestone } from '@test/support/builders';
import { openStore } from '@test/support/open-store';

import * as calendarDate from '@/domain/calendar-date';

import { deleteBatch, updateBatch } from '../batch-actions';
import { clearAllData } from '../clear-data';
import { updateSettings } from '../settings-actions';
import { getReminderState, startReminderScheduler, syncReminders } from './reminder-scheduler';

const BOTTLE = buildMilestone({ kind: 'bottle', dueDate: '2027-01-16' });
const DRY_HOP = buildMilestone({ kind: 'dryhop', dueDate: '2027-01-13' });

async function launch(services, seed?) {
  const store = await openStore(services, seed);
  startReminderScheduler(store);
  await waitForPendingPromises();
  return store;
}

async function setUp({ permission = 'granted', milestones = [BOTTLE] } = {}) {
  const services = createFakeServices();
  const { notifications, system } = services;
  notifications.permission = permission;
  const store = await launch(services, { batches: [buildBatch({ id: 'batch', milestones })] });
  return {
    store,
    services,
    notifications,
    getRequests: () => [...notifications.scheduledRequests.values()],
    getProblem: () => getReminderState(store).problem,
    async editBatch(fields) {
      await updateBatch(store, 'batch', (batch) => ({ ...batch, ...fields }));
      await waitForPendingPromises();
    },
    async enterForeground() {
      system.emitForeground();
      await waitForPendingPromises();
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
  test('issues a reminder again at launch although the system lists it', async () => {
    const { services, notifications } = await setUp();
    const schedule = jest.spyOn(notifications, 'schedule');
    await launch(services);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('cancels an unknown request at launch', async () => {
    const { services, notifications } = await setUp();
    notifications.scheduledRequests.set('unknown', {});
    await launch(services);
    expect(notifications.scheduledRequests.has('unknown')).toBe(false);
  });

  test('schedules only the reminder that an edit changed', async () => {
    const { notifications, editBatch } = await setUp({ milestones: [BOTTLE, DRY_HOP] });
    const schedule = jest.spyOn(notifications, 'schedule');
    await editBatch({ milestones: [BOTTLE, { ...DRY_HOP, dueDate: '2027-01-14' }] });
    expect(schedule.mock.calls).toMatchObject([[{ fireAt: new Date(2027, 0, 14, 9) }]]);
  });

  test.each([
    ['deleting the batch', (store) => deleteBatch(store, 'batch')],
    ['switching reminders off', (store) => updateSettings(store, { remindersOn: false })],
    ['clearing all data', clearAllData],
  ])('%s cancels the reminder', async (_name, change) => {
    const { store, getRequests } = await setUp();
    await change(store);
    await waitForPendingPromises();
    expect(getRequests()).toEqual([]);
  });

  test('moves a reminder to a new reminder hour', async () => {
    const { store, getRequests } = await setUp();
    await updateSettings(store, { reminderHour: 18 });
    await waitForPendingPromises();
    expect(getRequests()).toMatchObject([{ fireAt: new Date(2027, 0, 16, 18) }]);
  });

  test('moves a reminder on foreground after a change of time zone', async () => {
    const { getRequests, enterForeground } = await setUp();
    // A test cannot change its own time zone, so the conversion to an instant is replaced.
    jest
      .spyOn(calendarDate, 'toLocalInstant')
      .mockImplementation((date) => new Date(`${date}T09:00:00+05:45`));
    await enterForeground();
    expect(getRequests()).toMatchObject([{ fireAt: new Date('2027-01-16T03:15:00Z') }]);
  });

  test('adds the 61st reminder on foreground once the first has passed', async () => {
    const milestones = Array.from({ length: 61 }, (_, index) =>
      buildMilestone({ dueDate: calendarDate.addCalendarDays('2027-01-12', index) }),
    );
    const { services, getRequests, enterForeground } = await setUp({ milestones });
    services.system.now = new Date(2027, 0, 12, 10);
    await enterForeground();
    expect(getRequests().map(({ milestoneId }) => milestoneId)).toEqual(
      milestones.slice(1).map(({ id }) => id),
    );
  });

  test('applies the later edit when a native call for the earlier one is slow', async () => {
    const { notifications, getRequests, editBatch } = await setUp({ milestones: [] });
    const { schedule } = notifications;
    let finishNativeCall;
    const nativeCall = new Promise((resolve) => (finishNativeCall = resolve));
    notifications.schedule = (request) => nativeCall.then(() => schedule(request));
    await editBatch({ milestones: [BOTTLE] });
    await editBatch({ milestones: [] });
    finishNativeCall();
    await waitForPendingPromises();
    expect(getRequests()).toEqual([]);
  });
});

describe('a failed native call', () => {
  async function setUpFailure() {
    const context = await setUp({ milestones: [] });
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(context.notifications, 'schedule').mockRejectedValueOnce(new Error('refused'));
    await context.editBatch({ milestones: [BOTTLE, DRY_HOP] });
    return context;
  }

  test('is reported', async () => {
    expect((await setUpFailure()).getProblem()).toBe('schedulingFailed');
  });

  test('does not stop the other reminders', async () => {
    expect((await setUpFailure()).getRequests()).toHaveLength(1);
  });

  test('is retried on foreground', async () => {
    const { getRequests, enterForeground } = await setUpFailure();
    await enterForeground();
    expect(getRequests()).toHaveLength(2);
  });
});

describe('permission', () => {
  test('is not requested at launch or on foreground', async () => {
    const { notifications, enterForeground } = await setUp({ permission: 'undetermined' });
    await enterForeground();
    expect(notifications.promptCount).toBe(0);
  });

  test('is not requested for an edit that changes no reminder', async () => {
    const { notifications, editBatch } = await setUp({ permission: 'undetermined' });
    await editBatch({ observations: 'Bubbling' });
    expect(notifications.promptCount).toBe(0);
  });

  test('is requested for the first reminder, which is then scheduled', async () => {
    const { getRequests, editBatch } = await setUp({ permission: 'undetermined', milestones: [] });
    await editBatch({ milestones: [BOTTLE] });
    expect(getRequests()).toHaveLength(1);
  });

  test('is reported as needed when a reminder exists at launch', async () => {
    expect((await setUp({ permission: 'undetermined' })).getProblem()).toBe('permissionNeeded');
  });

  test('is not reported as needed without a reminder', async () => {
    expect((await setUp({ permission: 'undetermined', milestones: [] })).getProblem()).toBeNull();
  });

  test('can be requested explicitly', async () => {
    const { store, getRequests } = await setUp({ permission: 'undetermined' });
    await syncReminders(store, 'always');
    expect(getRequests()).toHaveLength(1);
  });

  test('granted in system settings schedules reminders on return', async () => {
    const { notifications, getRequests, enterForeground } = await setUp({ permission: 'denied' });
    notifications.permission = 'granted';
    await enterForeground();
    expect(getRequests()).toHaveLength(1);
  });

  describe('refused once on Android, which would prompt again', () => {
    async function setUpRefusal() {
      const context = await setUp({ permission: 'undetermined', milestones: [] });
      context.notifications.promptResult = 'undetermined';
      await context.editBatch({ milestones: [BOTTLE] });
      return context;
    }

    test('is reported as denied', async () => {
      expect((await setUpRefusal()).getProblem()).toBe('permissionDenied');
    });

    test('is not requested for the next reminder', async () => {
      const { notifications, editBatch } = await setUpRefusal();
      await editBatch({ milestones: [BOTTLE, DRY_HOP] });
      expect(notifications.promptCount).toBe(1);
    });
  });
});

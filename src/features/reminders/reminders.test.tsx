import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes/fake-services';
import { buildBatch, buildMilestone } from '@test/support/builders';
import { flushUpdates, renderApp } from '@test/support/render-app';

const BATCH = buildBatch({
  id: 'batch',
  milestones: [buildMilestone({ id: 'hop', kind: 'dryhop', dueDate: '2027-01-14' })],
});
const OPEN_RESPONSE = { batchId: 'batch', milestoneId: 'hop', action: 'open' };

function launchFromNotification(response, batch = BATCH) {
  const services = createFakeServices();
  services.notifications.emitResponse({ ...OPEN_RESPONSE, ...response });
  return renderApp({ services, batches: [batch] });
}

async function renderSettings(permission) {
  const services = createFakeServices();
  services.notifications.permission = permission;
  const app = await renderApp({ services, batches: [BATCH], initialUrl: '/settings' });
  return { ...app, getRequests: () => [...services.notifications.scheduledRequests.values()] };
}

describe('a notification', () => {
  test('opens its batch from a cold start', async () => {
    const app = await launchFromNotification({});
    expect(app.getPathname()).toBe('/batches/batch');
  });

  test('opens its batch while the app is running', async () => {
    const app = await renderApp({ batches: [BATCH] });
    await act(() => app.services.notifications.emitResponse(OPEN_RESPONSE));
    await flushUpdates();
    expect(app.getPathname()).toBe('/batches/batch');
  });

  test('says so when its batch was deleted', async () => {
    const app = await launchFromNotification({ batchId: 'deleted', action: 'markDone' });
    expect(app.services.toasts.titles).toEqual(['That batch no longer exists']);
  });

  test.each([
    ['markDone', true],
    ['open', false],
  ])('with the action %s leaves done %s', async (action, done) => {
    const app = await launchFromNotification({ action });
    expect(await app.readStoredBatches()).toMatchObject([{ milestones: [{ done }] }]);
  });

  test('marks a planned batch brewed with "Mark done"', async () => {
    const batch = { ...BATCH, status: 'planned', brewDate: '2027-01-11' };
    const app = await launchFromNotification({ milestoneId: null, action: 'markDone' }, batch);
    expect(await app.readStoredBatches()).toMatchObject([{ status: 'brewing' }]);
  });
});

describe('Settings', () => {
  test('switches reminders off', async () => {
    const app = await renderSettings('granted');
    await fireEvent(screen.getByLabelText('Milestone reminders'), 'valueChange', false);
    await flushUpdates();
    expect(app.getRequests()).toEqual([]);
  });

  test('changes the time of day', async () => {
    const app = await renderSettings('granted');
    await app.press('button', /^Time of day, Around 0?9:00/);
    await app.press('radio', '18:00');
    expect(app.getRequests()).toMatchObject([{ fireAt: new Date(2027, 0, 14, 18) }]);
  });

  test('offers the prompt when a reminder exists but permission was never requested', async () => {
    const app = await renderSettings('undetermined');
    await app.press('button', 'Allow notifications');
    expect(app.getRequests()).toHaveLength(1);
  });

  test('opens the system settings when permission is denied', async () => {
    const app = await renderSettings('denied');
    await app.press('button', 'Open settings');
    expect(app.services.system.openSettingsCount).toBe(1);
  });

  test('removes the notice on return with permission granted', async () => {
    const { notifications, system } = (await renderSettings('denied')).services;
    notifications.permission = 'granted';
    await act(() => system.emitForeground());
    await flushUpdates();
    expect(screen.queryByText('Reminders are off in system settings')).toBeNull();
  });
});

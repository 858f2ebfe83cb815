import { screen, within } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes/fake-services';
import { buildBatch } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

describe('check 8: a brew planned for next Friday', () => {
  const FRIDAY_PATTERN = /^Friday,? 15 January 2027/;

  async function planBrew() {
    const app = await renderApp({ initialUrl: '/calendar' });
    await app.press('radio', FRIDAY_PATTERN);
    await app.press('button', 'Plan brew');
    await app.fill('Name', 'Spring Saison');
    await app.press('button', 'Save');
    await app.press('button', 'Back');
    return app;
  }

  test('appears as an outlined dot', async () => {
    await planBrew();
    const friday = screen.getByRole('radio', { name: FRIDAY_PATTERN });
    expect(within(friday).getByTestId('planned-dot')).toHaveStyle({ borderWidth: 1.5 });
  });

  test('opens its batch when tapped', async () => {
    const app = await planBrew();
    await app.press('radio', FRIDAY_PATTERN);
    await app.press('button', 'Planned brew, Spring Saison');
    const [batch] = await app.readStoredBatches();
    expect(app.getPathname()).toBe(`/batches/${batch.id}`);
  });
});

describe('check 9: a milestone added with notifications denied', () => {
  async function addMilestone() {
    const services = createFakeServices();
    services.notifications.promptResult = 'denied';
    const batches = [buildBatch({ id: 'batch' })];
    const app = await renderApp({
      services,
      batches,
      initialUrl: '/sheets/milestone?batchId=batch',
    });
    await app.pickDate('Due date', '2027-01-20');
    await app.press('button', 'Save');
    return app;
  }

  test('is saved', async () => {
    const app = await addMilestone();
    const [batch] = await app.readStoredBatches();
    expect(batch.milestones).toMatchObject([{ dueDate: '2027-01-20' }]);
  });

  test('leaves the reminders-off notice in Settings', async () => {
    const app = await addMilestone();
    await app.user.press(screen.getByLabelText('Settings'));
    expect(screen.getByText('Reminders are off in system settings')).toBeVisible();
  });
});

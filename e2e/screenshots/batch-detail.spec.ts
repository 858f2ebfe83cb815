import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

const BATCHES = [
  { state: 'planned', id: 'spring-saison', seed: 'demo' },
  { state: 'conditioning', id: 'cellar-marzen', seed: 'demo' },
  { state: 'dumped', id: 'heatwave-wheat', seed: 'demo' },
  { state: 'brewing', id: 'due-plan', seed: 'edge-cases' },
  { state: 'name-only', id: 'name-only', seed: 'edge-cases' },
  { state: 'long-name', id: 'long-name', seed: 'edge-cases' },
  { state: 'missing', id: 'deleted', seed: 'edge-cases' },
];

for (const { state, id, seed } of BATCHES) {
  test(`detail: ${state}`, async ({ page }) => {
    await openApp(page, `/batches/${id}`, { seed });
    await captureScreen(page, `detail-${state}`);
  });
}

test('detail: fermenting', async ({ page }) => {
  await openApp(page, '/batches/citra-pale', { seed: 'demo' });
  await captureScreen(page, 'detail');
  await captureScreen(page, 'detail-fermenting', { height: 1900 });
  await captureScreen(page, 'detail-small', { isSmallPhone: true });
  await captureScreen(page, 'detail-large-text', { textScale: 2, height: 1900 });
});

test('detail: complete', async ({ page }) => {
  await openApp(page, '/batches/midwinter-stout', { seed: 'demo' });
  await captureScreen(page, 'detail-complete', { height: 1900 });
  await page.getByRole('heading', { name: 'Against the style' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-scrolled');
});

test('tasting note: new and invalid', async ({ page }) => {
  await openApp(page, '/sheets/tasting-note', { seed: 'demo', batchId: 'midwinter-stout' });
  await captureScreen(page, 'tasting-note-new');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose a rating')).toBeVisible();
  await captureScreen(page, 'tasting-note-invalid');
});

test('tasting note: editing', async ({ page }) => {
  const query = { seed: 'demo', batchId: 'midwinter-stout', noteId: 'midwinter-stout-note-0' };
  await openApp(page, '/sheets/tasting-note', query);
  await captureScreen(page, 'tasting-note-editing');
});

test('milestone: new and invalid', async ({ page }) => {
  await openApp(page, '/sheets/milestone', { seed: 'demo', batchId: 'citra-pale' });
  await captureScreen(page, 'milestone-new');
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Name this milestone')).toBeVisible();
  await captureScreen(page, 'milestone-invalid');
});

test('milestone: editing', async ({ page }) => {
  const query = { seed: 'demo', batchId: 'citra-pale', milestoneId: 'citra-pale-milestone-0' };
  await openApp(page, '/sheets/milestone', query);
  await captureScreen(page, 'milestone-editing');
});

test('reschedule', async ({ page }) => {
  await openApp(page, '/sheets/reschedule', { seed: 'demo', batchId: 'spring-saison' });
  await captureScreen(page, 'reschedule');
});

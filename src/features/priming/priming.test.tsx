import { screen } from '@testing-library/react-native';
import { buildBatch, buildMilestone } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

const BOTTLE_WARNING = /Ordinary bottles may fail/;

async function openCalculator() {
  const batch = buildBatch({ batchSize: 20, sizeUnit: 'L', milestones: [buildMilestone()] });
  const app = await renderApp({ batches: [batch], initialUrl: `/batches/${batch.id}` });
  await app.press('button', 'Priming sugar');
  return app;
}

test('updates the answer while the brewer types', async () => {
  const app = await openCalculator();
  await app.fill('Target carbonation', '2.6');
  expect(screen.getByText(/^Add 139 g of table sugar/)).toBeVisible();
});

test('does not warn at 3.0 volumes', async () => {
  const app = await openCalculator();
  await app.fill('Target carbonation', '3.0');
  expect(screen.queryByText(BOTTLE_WARNING)).toBeNull();
});

test('warns above 3.0 volumes', async () => {
  const app = await openCalculator();
  await app.fill('Target carbonation', '3.1');
  expect(screen.getByText(BOTTLE_WARNING)).toBeVisible();
});

test('explains an invalid value while its field has the focus', async () => {
  const app = await openCalculator();
  await app.fill('Beer temperature', '68');
  expect(await screen.findByText('Enter 0 to 40 °C')).toBeVisible();
});

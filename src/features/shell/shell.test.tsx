import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform, StatusBar } from 'react-native';
import { openBatch } from '@/components/navigation';
import { buildBatch } from '@test/support/builders';
import { flushUpdates, renderApp } from '@test/support/render-app';

const BATCH = buildBatch({ id: 'batch', status: 'planned', brewDate: null });
const NOTE_URL = '/sheets/tasting-note?batchId=batch';
const testOnIos = Platform.OS === 'ios' ? test : test.skip;

async function navigate(action) {
  await act(action);
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

describe('openBatch', () => {
  test('opens one screen after a double tap', async () => {
    const app = await renderApp({ batches: [BATCH] });
    await navigate(() => openBatch('batch'));
    await navigate(() => openBatch('batch'));
    await app.press('button', 'Back');
    expect(app.getPathname()).toBe('/');
  });

  test('keeps another batch beneath', async () => {
    const app = await renderApp({ batches: [BATCH, buildBatch({ id: 'other' })] });
    await navigate(() => openBatch('batch'));
    await navigate(() => openBatch('other'));
    await app.press('button', 'Back');
    expect(app.getPathname()).toBe('/batches/batch');
  });

  test('keeps the text of an open form', async () => {
    // The router warns that it presents the batch as a modal screen.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const app = await renderApp({ batches: [BATCH], initialUrl: '/batches/batch' });
    await navigate(() => router.navigate(NOTE_URL));
    await app.fill('Aroma', 'Coffee');
    await navigate(() => openBatch('batch'));
    await app.press('button', 'Back');
    expect(screen.getByLabelText('Aroma')).toHaveDisplayValue('Coffee');
  });
});

describe('a form', () => {
  test('fills an empty date when its inline picker opens, but not when Android’s dialog does', async () => {
    const app = await renderApp({ batches: [BATCH], initialUrl: '/batches/batch/edit' });
    await app.press('button', /^Brew date,/);
    const name = Platform.OS === 'android' ? /^Brew date, Choose a date/ : /^Brew date, Today/;
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  testOnIos('adds a Done button to the decimal pad', async () => {
    await renderApp({ batches: [BATCH], initialUrl: '/batches/batch/edit' });
    expect(screen.getByLabelText('Batch size')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
  });

  testOnIos('announces a validation error', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    const app = await renderApp({ batches: [BATCH], initialUrl: NOTE_URL });
    await app.press('button', 'Save');
    expect(announce).toHaveBeenLastCalledWith('Choose a rating', { queue: true });
  });

  testOnIos('announces a failed save', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    const app = await renderApp({ batches: [BATCH], initialUrl: NOTE_URL });
    for (const methodName of ['setItem', 'multiSet']) {
      jest.spyOn(app.services.keyValueStorage, methodName).mockRejectedValue(new Error('No space'));
    }
    await app.press('radio', '3.5 stars');
    await app.press('button', 'Save');
    expect(announce).toHaveBeenLastCalledWith(expect.stringContaining('Couldn’t save'), {
      queue: true,
    });
  });

  testOnIos.each([
    ['18.6', 'light-content'],
    ['26.0', 'dark-content'],
  ])('in the light theme on iOS %s has a %s status bar', async (version, barStyle) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const pushStackEntry = jest.spyOn(StatusBar, 'pushStackEntry');
    await renderApp({ batches: [BATCH], settings: { theme: 'light' } });
    await navigate(() => router.navigate(NOTE_URL));
    expect(pushStackEntry).toHaveBeenLastCalledWith(expect.objectContaining({ barStyle }));
  });
});

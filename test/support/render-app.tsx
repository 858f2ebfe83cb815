import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/features/shell/app-providers';

import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { fakeViews } from '../fakes/fake-views';
import { openStore, type Seed } from './open-store';

interface RenderAppOptions extends Seed {
  initialUrl?: string;
  services?: FakeServices;
}

/** Lets pending promises, short timers and the renders that they cause finish. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Launches the whole app on fakes, with Jest's fake timers. */
export async function renderApp({
  initialUrl = '/',
  services = createFakeServices(),
  batches,
  settings,
}: RenderAppOptions = {}) {
  if (batches ?? settings) await openStore(services, { batches, settings });
  const renderedServices = { ...services, views: fakeViews };
  const view = await renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={renderedServices}>{children}</AppProviders>,
  });
  await flushUpdates();

  const user = userEvent.setup();
  async function press(role: string, name: string | RegExp): Promise<void> {
    await user.press(await screen.findByRole(role, { name }));
    await flushUpdates();
  }

  return {
    user,
    services,
    press,
    getPathname: () => view.getPathname(),
    /** Replaces the text of the input labelled `label`. */
    fill: (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text),
    async selectMenuItem(menuLabel: string | RegExp, title: string): Promise<void> {
      await press('button', menuLabel);
      await press('menuitem', title);
    },
    async pickDate(label: string, date: string): Promise<void> {
      await press('button', new RegExp(`^${label},`));
      await fireEvent.changeText(screen.getByLabelText(`${label} picker`), date);
      await flushUpdates();
    },
    /** The batches that a restart would load. */
    readStoredBatches: async () => (await openStore(services)).state.batches,
    async restart(url = '/') {
      await view.unmount();
      return renderApp({ initialUrl: url, services });
    },
  };
}

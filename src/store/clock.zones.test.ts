import { createFakeServices } from '@test/fakes/fake-services';

import { startClock } from './clock';
import { createStore } from './store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('today changes at midnight', () => {
  const services = createFakeServices();
  services.system.now = new Date(2027, 0, 11, 23, 59);
  const store = createStore(services);
  startClock(store);
  services.system.now = new Date(2027, 0, 12, 0, 0);
  jest.advanceTimersByTime(60_000);
  expect(store.state.today).toBe('2027-01-12');
});

test('today changes on a return to the foreground', () => {
  const services = createFakeServices();
  const store = createStore(services);
  startClock(store);
  services.system.now = new Date(2027, 0, 14, 8);
  services.system.emitForeground();
  expect(store.state.today).toBe('2027-01-14');
});

import { cleanUpAfterLaunch } from '@/store/cleanup';
import type { Store } from '@/store/store';
import { createFakeServices, type FakeServices } from '@test/fakes/fake-services';
import { snapshotLog } from '@test/support/log-snapshot';
import { openStore, waitForWrites } from '@test/support/open-store';

import { type FaultKind, injectFault } from './inject-fault';

export interface FaultScenario {
  /** Builds the state before the action, without faults. Record ids must not vary between calls. */
  prepare(services: FakeServices): Promise<Store>;
  act(store: Store, services: FakeServices): Promise<unknown>;
  /** Set for an action that reports a failure in its result or state instead of rejecting. */
  resolvesOnFailure?: boolean;
  /** Further assertions on the store of each restart. */
  verify?(store: Store, services: FakeServices): Promise<void> | void;
}

function createServicesWithSequentialIds(): FakeServices {
  const services = createFakeServices();
  let idCount = 0;
  services.system.createId = () => `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
  return services;
}

async function runOnce(scenario: FaultScenario, operationIndex: number, kind: FaultKind) {
  const services = createServicesWithSequentialIds();
  const store = await scenario.prepare(services);
  await waitForWrites(store);
  const logBefore = snapshotLog(store, services);

  const fault = injectFault(services, operationIndex, kind);
  const [{ status }] = await Promise.allSettled([scenario.act(store, services)]);
  await waitForWrites(store);
  fault.remove();
  const logInMemory = snapshotLog(store, services);

  const restartedStore = await openStore(services);
  expect(restartedStore.state.loadStatus).toBe('ready');
  await cleanUpAfterLaunch(restartedStore);
  await scenario.verify?.(restartedStore, services);
  const logAfterRestart = snapshotLog(restartedStore, services);
  const failedOperation = fault.getFailedOperation();
  return { logBefore, logInMemory, logAfterRestart, failedOperation, status };
}

/**
 * Fails I/O operation N of `scenario.act` for every N, restarts, and expects the old log after a
 * rejection and the new log otherwise, with the bytes of every referenced photo.
 */
async function expectAllOrNothing(scenario: FaultScenario, kind: FaultKind): Promise<void> {
  const faultlessRun = await runOnce(scenario, Infinity, kind);
  expect(faultlessRun.status).toBe('fulfilled');
  const { logBefore: oldLog, logAfterRestart: newLog } = faultlessRun;

  for (let operationIndex = 0; ; operationIndex++) {
    const run = await runOnce(scenario, operationIndex, kind);
    if (run.failedOperation === null) {
      expect(operationIndex).toBeGreaterThan(0);
      return;
    }
    // `fault` is part of both values so that a failed assertion names the operation.
    const fault = `${operationIndex}: ${run.failedOperation}`;
    const resolvedLogs = scenario.resolvesOnFailure ? [oldLog, newLog] : [newLog];
    const expectedLogs = run.status === 'rejected' ? [oldLog] : resolvedLogs;
    expect(expectedLogs.map((log) => ({ fault, log }))).toContainEqual({
      fault,
      log: run.logAfterRestart,
    });
    expect({ fault, log: run.logInMemory }).toEqual({ fault, log: run.logAfterRestart });
  }
}

/** Declares one test for a single failure and one for a crash. */
export function testWithFaults(actionName: string, scenario: FaultScenario): void {
  test.each<FaultKind>(['failure', 'crash'])(
    `${actionName} leaves the old log or the new one after a %s in any I/O operation`,
    async (kind) => {
      // Failed cleanups are logged by design.
      const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
      try {
        await expectAllOrNothing(scenario, kind);
      } finally {
        warn.mockRestore();
      }
    },
  );
}

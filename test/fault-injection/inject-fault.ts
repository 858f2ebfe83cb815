import type { FakeServices } from '@test/fakes/fake-services';

/** After a `failure` the next operation succeeds; after a `crash` every operation fails. */
export type FaultKind = 'failure' | 'crash';

export interface InjectedFault {
  /** The name of the operation that failed first, or null while none has. */
  getFailedOperation(): string | null;
  /** Restores the original methods. */
  remove(): void;
}

const IO_METHOD_NAMES = {
  keyValueStorage: ['getAllKeys', 'getItem', 'multiGet', 'setItem', 'multiSet', 'multiRemove'],
  fileStorage: [
    'listFileNames',
    'getSizeBytes',
    'readBytes',
    'readBase64',
    'writeBase64',
    'appendText',
    'copyFile',
    'moveFile',
    'deleteFile',
    'getAvailableBytes',
  ],
  imageEncoder: ['encodeJpeg'],
  backupStorage: ['getDestination', 'writeBackup', 'listBackupNames', 'readBackup', 'deleteBackup'],
};

const takeFirstHalf = (value) => value.slice(0, Math.floor(value.length / 2));

/** These writes are not atomic. Each function maps the arguments to those of a partial write. */
const PARTIAL_ARGUMENTS = {
  multiSet: (entries) => [takeFirstHalf(entries)],
  multiRemove: (keys) => [takeFirstHalf(keys)],
  writeBase64: (file, base64) => [file, takeFirstHalf(base64)],
  appendText: (file, text) => [file, takeFirstHalf(text)],
};

/** Makes I/O operation number `operationIndex` on `services` fail, counting from 0. */
export function injectFault(
  services: FakeServices,
  operationIndex: number,
  kind: FaultKind,
): InjectedFault {
  const restoreFunctions: (() => void)[] = [];
  let operationCount = 0;
  let failedOperation: string | null = null;

  for (const [serviceName, methodNames] of Object.entries(IO_METHOD_NAMES)) {
    const service = services[serviceName];
    for (const methodName of methodNames) {
      const method = service[methodName];
      restoreFunctions.push(() => (service[methodName] = method));
      service[methodName] = async (...args) => {
        const index = operationCount++;
        if (index === operationIndex) {
          failedOperation = `${serviceName}.${methodName}`;
          const partialArguments = PARTIAL_ARGUMENTS[methodName]?.(...args);
          if (partialArguments) await method(...partialArguments);
        }
        if (index === operationIndex || (kind === 'crash' && index > operationIndex)) {
          throw new Error(`Injected ${kind} in operation ${index} (${methodName})`);
        }
        return method(...args);
      };
    }
  }

  return {
    getFailedOperation: () => failedOperation,
    remove: () => restoreFunctions.forEach((restore) => restore()),
  };
}

import fs from 'node:fs';
import path from 'node:path';

import { addHours } from 'date-fns/addHours';

import { parseBackupNames } from '@/domain/backup-files';
import { runBackup, setBackupOn } from '@/store/backup/backup-scheduler';
import { createFakeServices, type FakeServices } from '@test/fakes/fake-services';

import type { Seed } from './open-store';
import { openPhone, type Phone } from './transfer';

/** Opens a store on `seed` with backup switched on and no backup written yet. */
export async function openBackupPhone(seed: Seed, services = createFakeServices()): Promise<Phone> {
  const phone = await openPhone(seed, services);
  await setBackupOn(phone.store, true);
  return phone;
}

export function advanceClock({ system }: FakeServices, hourCount: number): void {
  system.now = addHours(system.now, hourCount);
}

/** Advances the clock by `hourCount`, then backs up on demand. */
export function backUpAfter({ services, store }: Phone, hourCount: number): Promise<void> {
  advanceClock(services, hourCount);
  return runBackup(store, 'manual');
}

export function getBackupPath({ backupStorage }: FakeServices, name: string): string {
  return path.join(backupStorage.getDirectoryPath(), name);
}

/** Newest first. Reads the directory itself, whatever the stand-in's `behavior`. */
export function listStoredBackups({ backupStorage }: FakeServices) {
  return parseBackupNames(fs.readdirSync(backupStorage.getDirectoryPath()));
}

export function truncateLatestBackup(services: FakeServices): void {
  const backupPath = getBackupPath(services, listStoredBackups(services)[0].name);
  fs.truncateSync(backupPath, fs.statSync(backupPath).size - 20);
}

/** Services of a new phone whose destination holds the backups of `oldServices`. */
export function createNewPhoneServices(oldServices: FakeServices): FakeServices {
  const services = createFakeServices();
  services.system.now = oldServices.system.now;
  services.backupStorage.getDirectoryPath = oldServices.backupStorage.getDirectoryPath;
  return services;
}

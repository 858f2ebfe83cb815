import type { Batch } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';

export interface SeedContext {
  today: CalendarDate;
  services: Services;
}

export interface SeedLog {
  batches: readonly Batch[];
  settings?: Partial<Settings>;
}

/** `dev/seeds/NAME.ts` exports one of these as `seed`; `?seed=NAME` selects it. */
export type Seed = (context: SeedContext) => SeedLog | Promise<SeedLog>;

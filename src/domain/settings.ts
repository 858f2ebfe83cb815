import { type } from 'arktype';

import { wortCorrectionFactorSchema } from './batch';

export const ACCENTS = ['amber', 'copper', 'green', 'teal', 'blue', 'plum'] as const;
export const SORT_FIELDS = ['date', 'abv', 'rating', 'name'] as const;

export const settingsSchema = type({
  theme: "'system' | 'light' | 'dark'",
  accent: type.enumerated(...ACCENTS),
  units: "'metric' | 'us'",
  gravityUnit: "'sg' | 'plato'",
  colorUnit: "'srm' | 'ebc'",
  wortCorrectionFactor: wortCorrectionFactorSchema,
  remindersOn: 'boolean',
  reminderHour: '0 <= number.integer <= 23',
  isGuidedFormOn: 'boolean',
  sortField: type.enumerated(...SORT_FIELDS),
  sortDirection: "'ascending' | 'descending'",
});

export type Settings = typeof settingsSchema.infer;
export type Accent = Settings['accent'];
export type UnitSystem = Settings['units'];
export type GravityUnit = Settings['gravityUnit'];
export type ColorUnit = Settings['colorUnit'];
export type SortField = Settings['sortField'];
export type SortDirection = Settings['sortDirection'];

export function createDefaultSettings(units: UnitSystem): Settings {
  return {
    theme: 'system',
    accent: 'amber',
    units,
    gravityUnit: 'sg',
    colorUnit: 'srm',
    wortCorrectionFactor: 1.04,
    remindersOn: true,
    reminderHour: 9,
    isGuidedFormOn: false,
    sortField: 'date',
    sortDirection: 'descending',
  };
}

import type { Batch } from '@/domain/batch';
import { getBatchFigures } from '@/domain/batch-figures';
import type { CalendarDate } from '@/domain/calendar-date';
import { roundToDecimals } from '@/domain/decimal';
import { convertGravityToPlato } from '@/domain/gravity';
import { METHOD_LABELS, STATUS_LABELS } from '@/domain/labels';
import { getPackagingDate } from '@/domain/milestones';
import type { Settings } from '@/domain/settings';
import { getEffectiveStatus } from '@/domain/status';
import { convertSrmToEbc, convertVolume } from '@/domain/units';

import type { BatchField } from './batch-fields';
import { joinTags } from './cell-escaping';

export interface ExportColumn {
  header: string;
  /** The field that an import reads this column into. Derived figures are 'ignored'. */
  field: BatchField;
  getValue(batch: Batch, today: CalendarDate): string | number | null;
  /** Omitted for a column that is always written. */
  isIncluded?(settings: Settings): boolean;
}

function defineDerivedColumn(
  header: string,
  decimalCount: number,
  getNumber: (batch: Batch) => number | null,
  isIncluded?: ExportColumn['isIncluded'],
): ExportColumn {
  const getValue = (batch: Batch): number | null => {
    const value = getNumber(batch);
    return value === null ? null : roundToDecimals(value, decimalCount);
  };
  return { header, field: 'ignored', getValue, isIncluded };
}

function getDoneDate({ milestones }: Batch, kind: 'bottle' | 'keg'): CalendarDate | null {
  return getPackagingDate({
    milestones: milestones.filter((milestone) => milestone.kind === kind),
  });
}

/** A cell cannot mark a figure as provisional, so such figures are left empty. */
function getFinalFigure(batch: Batch, name: 'abv' | 'attenuation' | 'efficiency'): number | null {
  const figures = getBatchFigures(batch);
  const isProvisional = name === 'abv' ? figures.isAbvProvisional : figures.isGravityProvisional;
  return isProvisional ? null : figures[name];
}

/** Stored values are written unconverted. A value in the brewer's unit is an extra column. */
export const EXPORT_COLUMNS: readonly ExportColumn[] = [
  { header: 'Name', field: 'name', getValue: ({ name }) => name },
  { header: 'Style', field: 'style', getValue: ({ style }) => style },
  { header: 'Method', field: 'method', getValue: ({ method }) => METHOD_LABELS[method] },
  {
    header: 'Status',
    field: 'status',
    getValue: (batch, today) => STATUS_LABELS[getEffectiveStatus(batch, today)],
  },
  { header: 'Brew date', field: 'brewDate', getValue: ({ brewDate }) => brewDate },
  { header: 'Bottled', field: 'bottleDate', getValue: (batch) => getDoneDate(batch, 'bottle') },
  { header: 'Kegged', field: 'kegDate', getValue: (batch) => getDoneDate(batch, 'keg') },
  defineDerivedColumn(
    'Batch size (L)',
    2,
    ({ batchSize, sizeUnit }) => convertVolume(batchSize, sizeUnit, 'L'),
    ({ units }) => units === 'metric',
  ),
  defineDerivedColumn(
    'Batch size (gal)',
    2,
    ({ batchSize, sizeUnit }) => convertVolume(batchSize, sizeUnit, 'gal'),
    ({ units }) => units === 'us',
  ),
  { header: 'OG (SG)', field: 'og', getValue: ({ og }) => og },
  { header: 'FG (SG)', field: 'fg', getValue: ({ fg }) => fg },
  defineDerivedColumn(
    'OG (°P)',
    1,
    ({ og }) => og && convertGravityToPlato(og),
    ({ gravityUnit }) => gravityUnit === 'plato',
  ),
  defineDerivedColumn(
    'FG (°P)',
    1,
    ({ fg }) => fg && convertGravityToPlato(fg),
    ({ gravityUnit }) => gravityUnit === 'plato',
  ),
  defineDerivedColumn('ABV (%)', 1, (batch) => getFinalFigure(batch, 'abv')),
  defineDerivedColumn('Attenuation (%)', 0, (batch) => getFinalFigure(batch, 'attenuation')),
  defineDerivedColumn('Efficiency (%)', 0, (batch) => getFinalFigure(batch, 'efficiency')),
  { header: 'Bitterness (IBU)', field: 'ibu', getValue: ({ ibu }) => ibu },
  { header: 'Colour (SRM)', field: 'color', getValue: ({ colorSrm }) => colorSrm },
  defineDerivedColumn(
    'Colour (EBC)',
    1,
    ({ colorSrm }) => colorSrm && convertSrmToEbc(colorSrm),
    ({ colorUnit }) => colorUnit === 'ebc',
  ),
  {
    ...defineDerivedColumn('Rating (out of 5)', 1, (batch) => getBatchFigures(batch).rating),
    field: 'rating',
  },
  { header: 'Yeast', field: 'yeast', getValue: ({ yeast }) => yeast },
  {
    header: 'Expected attenuation (%)',
    field: 'expectedAttenuation',
    getValue: ({ expectedAttenuation }) => expectedAttenuation,
  },
  { header: 'Tags', field: 'tags', getValue: ({ tagNames }) => joinTags(tagNames) },
  { header: 'Recipe', field: 'recipe', getValue: ({ recipe }) => recipe },
  { header: 'Observations', field: 'observations', getValue: ({ observations }) => observations },
  { header: 'Manual ABV (%)', field: 'abvManual', getValue: ({ abvManual }) => abvManual },
  {
    header: 'Size as entered',
    field: 'batchSize',
    getValue: ({ batchSize, sizeUnit }) => `${batchSize} ${sizeUnit}`,
  },
  { header: 'Batch ID', field: 'batchId', getValue: ({ id }) => id },
];

import type { Batch } from './batch';
import { getBatchFigures } from './batch-figures';
import { roundToDecimals } from './decimal';
import {
  formatAbv,
  formatColor,
  formatColorNumber,
  formatGravity,
  formatGravityNumber,
} from './format-figures';
import type { Settings } from './settings';
import { findStyle, getStyleRange, type Range, type StyleMetric } from './styles';

type DisplayUnits = Pick<Settings, 'gravityUnit' | 'colorUnit'>;

export interface StyleComparison {
  label: string;
  value: number;
  valueText: string;
  /** Null where the style has no range for this figure. */
  range: Range | null;
  /** '1.045–1.065', 'above 25–40' or ''. */
  rangeText: string;
}

/** '1.045–1.060' in the brewer's units, without a unit symbol. */
export function formatStyleRange(metric: StyleMetric, range: Range, units: DisplayUnits): string {
  const formatBound = (bound: number): string => {
    if (metric === 'og' || metric === 'fg') return formatGravityNumber(bound, units.gravityUnit);
    return metric === 'srm' ? formatColorNumber(bound, units.colorUnit) : String(bound);
  };
  return `${formatBound(range.min)}–${formatBound(range.max)}`;
}

/** One row for each figure that the batch has, beside the range of its style. */
export function compareWithStyle(batch: Batch, units: DisplayUnits): StyleComparison[] {
  const style = findStyle(batch.style);
  const { abv, isAbvProvisional } = getBatchFigures(batch);
  const formatGravityValue = (value: number): string => formatGravity(value, units.gravityUnit);

  function compare(
    metric: StyleMetric,
    label: string,
    value: number | null,
    format: (value: number) => string,
  ): StyleComparison[] {
    if (value === null) return [];
    const range = getStyleRange(style, metric);
    if (!range) return [{ label, value, valueText: format(value), range, rangeText: '' }];
    // Compared as displayed, so that a figure is never "above" a bound that it appears to equal.
    const isOnBound = [range.min, range.max].some((bound) => format(bound) === format(value));
    const side = value < range.min ? 'below ' : 'above ';
    const isInRange = isOnBound || (value >= range.min && value <= range.max);
    const rangeText = (isInRange ? '' : side) + formatStyleRange(metric, range, units);
    return [{ label, value, valueText: format(value), range, rangeText }];
  }

  const hasAbvRange = getStyleRange(style, 'abv') !== null;
  return [
    ...compare('og', 'Original gravity', batch.og, formatGravityValue),
    ...compare('fg', 'Final gravity', batch.fg, formatGravityValue),
    ...compare('abv', 'Alcohol', hasAbvRange && !isAbvProvisional ? abv : null, formatAbv),
    ...compare('ibu', 'Bitterness', batch.ibu, (ibu) => `${roundToDecimals(ibu, 1)} IBU`),
    ...compare('srm', 'Colour', batch.colorSrm, (srm) => formatColor(srm, units.colorUnit)),
  ];
}

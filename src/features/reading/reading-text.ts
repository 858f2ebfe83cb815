import type { Batch, Reading } from '@/domain/batch';
import { calculateFigures } from '@/domain/batch-figures';
import { formatDecimal } from '@/domain/decimal';
import { formatGravity, formatTemperature } from '@/domain/format-figures';
import { getReadingGravity } from '@/domain/reading-gravity';
import type { Settings } from '@/domain/settings';

const MAX_CORRECTABLE_CELSIUS = 60;

/** The value on the instrument, or null when no correction applies to it. */
export function formatRawValue(reading: Reading, { gravityUnit }: Settings): string | null {
  if (reading.instrument === 'refractometer') return `${reading.brix} °Bx`;
  const isCorrected = reading.temperatureCelsius !== null && reading.calibrationCelsius !== null;
  return isCorrected ? formatGravity(reading.gravity, gravityUnit) : null;
}

function describeCorrection(reading: Reading, gravity: number, settings: Settings): string {
  if (formatRawValue(reading, settings) === null) return '';
  const gravityText = formatGravity(gravity, settings.gravityUnit);
  if (reading.instrument === 'refractometer') return `Estimated gravity ${gravityText}.`;
  if ((reading.temperatureCelsius ?? 0) <= MAX_CORRECTABLE_CELSIUS) {
    return `Corrected to ${gravityText}.`;
  }
  const limitText = formatTemperature(MAX_CORRECTABLE_CELSIUS, settings.units);
  return `Roughly ${gravityText}: cool the sample below ${limitText} for a reliable correction.`;
}

/** The corrected gravity and the ABV that `reading` implies. Empty when neither is known. */
export function describeReading(reading: Reading, batch: Batch, settings: Settings): string {
  const gravity = getReadingGravity(reading, batch.og);
  if (gravity === null) return '';
  const { abv } = calculateFigures({ ...batch, fg: gravity, abvManual: null });
  const abvText = abv === null ? '' : `About ${formatDecimal(abv, 1)}% ABV.`;
  return `${describeCorrection(reading, gravity, settings)} ${abvText}`.trim();
}

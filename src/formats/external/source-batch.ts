import type { Method, MilestoneKind, SizeUnit, Status } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import { roundToDecimals } from '@/domain/decimal';
import type { UnitSystem } from '@/domain/settings';
import { convertVolume, getSizeUnit } from '@/domain/units';

/** A value that no field can hold. It is reported, and kept as text in the observations. */
export interface RejectedValue {
  label: string;
  text: string;
  /** Completes a sentence whose subject is the value: 'isn’t a date'. */
  reason: string;
  isAmbiguous?: boolean;
}

export interface Size {
  value: number;
  unit: SizeUnit;
}

/** One record of any format, in the app's units, before validation and defaults. */
export interface SourceBatch {
  /** Such as 'Row 5'. It identifies a record that has no name. */
  position: string;
  importKey: string;
  name: string;
  style: string;
  method: Method | null;
  /** Null when the source has none. */
  status: Status | null;
  /** True when the source shows a past brew that has no usable date or measurement. */
  isBrewed: boolean;
  brewDate: CalendarDate | null;
  size: Size | null;
  og: number | null;
  fg: number | null;
  /** Imported only when it is positive and a gravity is missing. */
  abv: number | null;
  /** Imported whatever the gravities are. */
  abvManual: number | null;
  ibu: number | null;
  colorSrm: number | null;
  yeast: string;
  expectedAttenuation: number | null;
  recipe: string;
  observations: string;
  tagNames: string[];
  milestones: { kind: MilestoneKind; date: CalendarDate }[];
  /** From 0 to 5, unrounded. */
  rating: number | null;
  tastingText: string;
  rejectedValues: RejectedValue[];
}

type RequiredFields = Pick<SourceBatch, 'position' | 'importKey' | 'name'>;

export function createSourceBatch(fields: RequiredFields & Partial<SourceBatch>): SourceBatch {
  return {
    style: '',
    method: null,
    status: null,
    isBrewed: false,
    brewDate: null,
    size: null,
    og: null,
    fg: null,
    abv: null,
    abvManual: null,
    ibu: null,
    colorSrm: null,
    yeast: '',
    expectedAttenuation: null,
    recipe: '',
    observations: '',
    tagNames: [],
    milestones: [],
    rating: null,
    tastingText: '',
    rejectedValues: [],
    ...fields,
  };
}

/** Converts a program's volume in liters to the unit that the brewer would have typed. */
export function toBrewerSize(volumeLiters: number | null, units: UnitSystem): Size | null {
  if (volumeLiters === null) return null;
  const unit = getSizeUnit(units);
  return { value: roundToDecimals(convertVolume(volumeLiters, 'L', unit), 2), unit };
}

export function roundOptional(value: number | null, decimalCount: number): number | null {
  return value === null ? null : roundToDecimals(value, decimalCount);
}

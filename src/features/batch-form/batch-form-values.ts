import type { ParsedForm } from '@/components/form/use-parsed-form';
import type { BatchDraft, Method, Milestone, SizeUnit, Status } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import { roundToDecimals } from '@/domain/decimal';
import { formatColorNumber, formatGravityNumber } from '@/domain/format-figures';
import type { Settings } from '@/domain/settings';

/** The one model behind the full form and the guided steps. Numbers stay text while edited. */
export interface BatchFormValues {
  name: string;
  style: string;
  method: Method;
  batchSize: string;
  sizeUnit: SizeUnit;
  colorSrm: string;
  og: string;
  fg: string;
  isAbvManual: boolean;
  abvManual: string;
  ibu: string;
  yeast: string;
  expectedAttenuation: string;
  brewDate: CalendarDate | null;
  status: Status;
  milestones: Milestone[];
  tagNames: string[];
  /** Typed but not yet added to `tagNames`. Saving adds it. */
  tagText: string;
  recipe: string;
  observations: string;
}

/** The part of a batch that the form edits. */
export type BatchFields = Pick<BatchDraft, keyof BatchFormValues & keyof BatchDraft>;

export type Schedule = Pick<BatchFormValues, 'brewDate' | 'status' | 'milestones'>;

export type BatchForm = ParsedForm<BatchFormValues, BatchFields>;

export type FormUnits = Pick<Settings, 'gravityUnit' | 'colorUnit'>;

function formatOptional(value: number | null, format: (value: number) => string): string {
  return value === null ? '' : format(value);
}

export function createFormValues(draft: BatchDraft, units: FormUnits): BatchFormValues {
  const formatNumber = (value: number): string => String(roundToDecimals(value, 2));
  const formatGravity = (gravity: number): string =>
    formatGravityNumber(gravity, units.gravityUnit);
  return {
    name: draft.name,
    style: draft.style,
    method: draft.method,
    batchSize: formatNumber(draft.batchSize),
    sizeUnit: draft.sizeUnit,
    colorSrm: formatOptional(draft.colorSrm, (srm) => formatColorNumber(srm, units.colorUnit)),
    og: formatOptional(draft.og, formatGravity),
    fg: formatOptional(draft.fg, formatGravity),
    isAbvManual: draft.abvManual !== null,
    abvManual: formatOptional(draft.abvManual, formatNumber),
    ibu: formatOptional(draft.ibu, formatNumber),
    yeast: draft.yeast ?? '',
    expectedAttenuation: formatOptional(draft.expectedAttenuation, formatNumber),
    brewDate: draft.brewDate,
    status: draft.status,
    milestones: draft.milestones,
    tagNames: draft.tagNames,
    tagText: '',
    recipe: draft.recipe,
    observations: draft.observations,
  };
}

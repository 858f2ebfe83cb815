import type { Batch, BatchDraft, SizeUnit } from './batch';

export const DEFAULT_BATCH_SIZES: Record<SizeUnit, number> = { L: 20, gal: 5 };

/** Returns a draft in which every field absent from `fields` is empty or has its default. */
export function createBatchDraft(fields: Partial<BatchDraft> & { name: string }): BatchDraft {
  return {
    style: '',
    method: 'allgrain',
    status: 'planned',
    batchSize: DEFAULT_BATCH_SIZES.L,
    sizeUnit: 'L',
    og: null,
    fg: null,
    ibu: null,
    abvManual: null,
    colorSrm: null,
    yeast: null,
    expectedAttenuation: null,
    recipe: '',
    observations: '',
    brewDate: null,
    tagNames: [],
    sourceBatchId: null,
    importKey: null,
    milestones: [],
    tastingNotes: [],
    readings: [],
    photos: [],
    competitionEntries: [],
    ...fields,
  };
}

/** Copies the recipe fields of `source` into a planned batch, without its dates or results. */
export function createDuplicateDraft(source: Batch): BatchDraft {
  return createBatchDraft({
    name: source.name,
    style: source.style,
    method: source.method,
    batchSize: source.batchSize,
    sizeUnit: source.sizeUnit,
    yeast: source.yeast,
    expectedAttenuation: source.expectedAttenuation,
    ibu: source.ibu,
    colorSrm: source.colorSrm,
    tagNames: source.tagNames,
    recipe: source.recipe,
    sourceBatchId: source.id,
  });
}

/** What a spreadsheet column can be imported as, in the order that the picker lists them. */
export const BATCH_FIELD_LABELS = {
  name: 'Name',
  recipeName: 'Recipe name',
  style: 'Style',
  method: 'Method',
  status: 'Status',
  brewDate: 'Brew date',
  dryHopDate: 'Dry hop date',
  transferDate: 'Transfer date',
  bottleDate: 'Bottling date',
  kegDate: 'Kegging date',
  readyDate: 'Ready date',
  batchSize: 'Batch size',
  sizeUnit: 'Batch size unit',
  og: 'Original gravity',
  fg: 'Final gravity',
  abv: 'ABV, where gravities are missing',
  abvManual: 'Manual ABV',
  ibu: 'IBU',
  color: 'Colour',
  yeast: 'Yeast',
  expectedAttenuation: 'Expected attenuation',
  rating: 'Rating',
  tastingNotes: 'Tasting notes',
  tags: 'Tags',
  recipe: 'Recipe',
  observations: 'Observations',
  batchId: 'Batch ID',
  ignored: 'Don’t import',
} as const;

export type BatchField = keyof typeof BATCH_FIELD_LABELS;

/** The field of each column, by column index. */
export type ColumnMapping = readonly BatchField[];

/** Whether several columns can map to `field`. */
export function isRepeatableField(field: BatchField): boolean {
  return ['tastingNotes', 'recipe', 'observations', 'ignored'].includes(field);
}

/** Maps one column to `field`. The column that held a single-valued `field` becomes observations. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: BatchField,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !isRepeatableField(field) ? 'observations' : currentField;
  });
}

import {
  abvSchema,
  attenuationSchema,
  type BatchDraft,
  batchSizeSchema,
  colorSrmSchema,
  ibuSchema,
  isGravityPairValid,
} from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import {
  acceptField,
  combineFields,
  type FieldResult,
  type FormResult,
  getValueOrNull,
  keepUnedited,
  parseGravityField,
  parseNameField,
  parseNumberField,
  parseTextField,
  rejectField,
  requireField,
} from '@/domain/field-parsers';
import { convertEbcToSrm } from '@/domain/units';

import type { BatchFields, BatchFormValues, FormUnits } from './batch-form-values';
import { addTags } from './tags';

export interface ParseContext {
  initialDraft: BatchDraft;
  initialValues: BatchFormValues;
  units: FormUnits;
  today: CalendarDate;
  knownTagNames: readonly string[];
}

type NumberFieldName =
  'og' | 'fg' | 'ibu' | 'abvManual' | 'colorSrm' | 'expectedAttenuation' | 'batchSize';

const SIZE_MESSAGE = 'Enter more than 0, up to 1000';

const NUMBER_RULES = {
  batchSize: { schema: batchSizeSchema, rangeMessage: SIZE_MESSAGE },
  ibu: { schema: ibuSchema, rangeMessage: 'Enter 0 to 150' },
  abvManual: { schema: abvSchema, rangeMessage: 'Enter 0 to 25' },
  expectedAttenuation: { schema: attenuationSchema, rangeMessage: 'Enter 1 to 100' },
};

const COLOR_RULES = {
  srm: { schema: colorSrmSchema, rangeMessage: 'Enter more than 0, up to 200' },
  ebc: {
    schema: colorSrmSchema,
    rangeMessage: 'Enter more than 0, up to 394',
    convert: convertEbcToSrm,
  },
};

export function parseNumber(
  name: NumberFieldName,
  text: string,
  { initialDraft, initialValues, units }: ParseContext,
): FieldResult<number | null> {
  return keepUnedited<number | null>(text, initialValues[name], initialDraft[name], () => {
    if (name === 'og' || name === 'fg') return parseGravityField(text, units.gravityUnit);
    return parseNumberField(
      text,
      name === 'colorSrm' ? COLOR_RULES[units.colorUnit] : NUMBER_RULES[name],
    );
  });
}

export function parseBatchForm(
  values: BatchFormValues,
  context: ParseContext,
): FormResult<BatchFields> {
  const parseField = (name: NumberFieldName): FieldResult<number | null> =>
    parseNumber(name, values[name], context);
  const og = parseField('og');
  const fg = parseField('fg');
  const { brewDate, status } = values;
  const isBrewedInFuture =
    brewDate !== null && brewDate > context.today && status !== 'planned' && status !== 'dumped';

  const result = combineFields<
    Omit<BatchFields, 'tagNames' | 'yeast'> & { tagText: string[]; yeast: string }
  >({
    name: parseNameField(values.name, 'Give your batch a name'),
    style: parseTextField(values.style),
    method: acceptField(values.method),
    batchSize: requireField(parseField('batchSize'), SIZE_MESSAGE),
    sizeUnit: acceptField(values.sizeUnit),
    colorSrm: parseField('colorSrm'),
    og,
    fg: isGravityPairValid(getValueOrNull(og), getValueOrNull(fg))
      ? fg
      : rejectField('Final gravity must not exceed original gravity'),
    abvManual: values.isAbvManual ? parseField('abvManual') : acceptField(null),
    ibu: parseField('ibu'),
    yeast: parseTextField(values.yeast),
    expectedAttenuation: parseField('expectedAttenuation'),
    brewDate: acceptField(brewDate),
    status: isBrewedInFuture
      ? rejectField('The brew date is in the future. Choose Planned, or an earlier date')
      : acceptField(status),
    milestones: acceptField(values.milestones),
    tagText: addTags(values.tagNames, values.tagText, context.knownTagNames),
    recipe: parseTextField(values.recipe),
    observations: parseTextField(values.observations),
  });
  if (!result.isValid) return result;
  const { tagText: tagNames, yeast, ...fields } = result.value;
  return { isValid: true, value: { ...fields, tagNames, yeast: yeast || null } };
}

import {
  abvSchema,
  attenuationSchema,
  type BatchDraft,
  batchSizeSchema,
  colorSrmSchema,
  gravitySchema,
  ibuSchema,
  isGravityPairValid,
} from '@/domain/batch';

import type { RejectedValue, SourceBatch } from './source-batch';

export type Figures = Pick<
  BatchDraft,
  'og' | 'fg' | 'abvManual' | 'ibu' | 'colorSrm' | 'expectedAttenuation'
> & { batchSize: number | null };

interface RangeRule {
  schema: { allows(value: unknown): boolean };
  range: string;
}

const RANGE_RULES = {
  OG: { schema: gravitySchema, range: '0.990 to 1.200' },
  FG: { schema: gravitySchema, range: '0.990 to 1.200' },
  ABV: { schema: abvSchema, range: '0 to 25' },
  IBU: { schema: ibuSchema, range: '0 to 150' },
  SRM: { schema: colorSrmSchema, range: '0 to 200' },
  'Expected attenuation': { schema: attenuationSchema, range: '1 to 100' },
  'Batch size': { schema: batchSizeSchema, range: '0 to 1,000' },
} satisfies Record<string, RangeRule>;

/** Returns the valid figures of `source`, and appends the others to `rejectedValues`. */
export function validateFigures(source: SourceBatch, rejectedValues: RejectedValue[]): Figures {
  function validate(label: keyof typeof RANGE_RULES, value: number | null): number | null {
    const { schema, range }: RangeRule = RANGE_RULES[label];
    if (value === null || schema.allows(value)) return value;
    rejectedValues.push({ label, text: String(value), reason: `is outside ${range}` });
    return null;
  }

  const og = validate('OG', source.og);
  let fg = validate('FG', source.fg);
  if (fg !== null && !isGravityPairValid(og, fg)) {
    rejectedValues.push({ label: 'FG', text: fg.toFixed(3), reason: 'is higher than the OG' });
    fg = null;
  }
  const isAbvNeeded = (og === null || fg === null) && source.abv !== 0;
  return {
    og,
    fg,
    abvManual: validate('ABV', source.abvManual ?? (isAbvNeeded ? source.abv : null)),
    ibu: validate('IBU', source.ibu),
    colorSrm: validate('SRM', source.colorSrm),
    expectedAttenuation: validate('Expected attenuation', source.expectedAttenuation),
    batchSize: validate('Batch size', source.size?.value ?? null),
  };
}

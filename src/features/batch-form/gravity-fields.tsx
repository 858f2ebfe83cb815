import type { ReactNode } from 'react';

import { FieldRow } from '@/components/form/field';
import { GravityField, NumberField } from '@/components/form/text-field';
import { formatGravity } from '@/domain/format-figures';

import { AbvCard } from './abv-card';
import { useBatchForm } from './batch-form-context';
import { useStyleHint } from './use-style-hint';
import { YeastFields } from './yeast-fields';

function joinLines(...lines: (string | false | undefined)[]): string | undefined {
  return lines.filter(Boolean).join('\n') || undefined;
}

const GRAVITY_TEXTS = {
  og: { label: 'Original gravity', explanation: 'Before fermentation' },
  fg: { label: 'Final gravity', explanation: 'When it has finished' },
};

function BatchGravityField({ name }: { name: 'og' | 'fg' }): ReactNode {
  const { form, parseContext, sourceBatch, isGuided } = useBatchForm();
  const { gravityUnit } = parseContext.units;
  const { hint, placeholder } = useStyleHint(name);
  const { label, explanation } = GRAVITY_TEXTS[name];
  const sourceGravity = sourceBatch?.[name] ?? null;
  const sourceHint =
    sourceGravity !== null && `Last time ${formatGravity(sourceGravity, gravityUnit)}`;
  return (
    <GravityField
      control={form.control}
      name={name}
      label={label}
      unit={gravityUnit}
      placeholder={placeholder}
      hint={joinLines(sourceHint, hint ?? (isGuided && explanation))}
      dependentNames={name === 'og' ? ['fg'] : undefined}
    />
  );
}

function TasteFields(): ReactNode {
  const { form, parseContext, isGuided } = useBatchForm();
  const ibuHint = useStyleHint('ibu');
  const colorHint = useStyleHint('srm');
  return (
    <FieldRow>
      <NumberField
        control={form.control}
        name="ibu"
        label="Bitterness"
        suffix="IBU"
        placeholder={ibuHint.placeholder}
        hint={joinLines(ibuHint.hint, isGuided && '10 is mild, 60 is very bitter')}
      />
      <NumberField
        control={form.control}
        name="colorSrm"
        label="Colour"
        suffix={parseContext.units.colorUnit.toUpperCase()}
        placeholder={colorHint.placeholder}
        hint={joinLines(colorHint.hint, isGuided && 'Higher is darker')}
      />
    </FieldRow>
  );
}

export function GravityFields(): ReactNode {
  return (
    <>
      <FieldRow>
        <BatchGravityField name="og" />
        <BatchGravityField name="fg" />
      </FieldRow>
      <AbvCard />
      <TasteFields />
      <YeastFields />
    </>
  );
}

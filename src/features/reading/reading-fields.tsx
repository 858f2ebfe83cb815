import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { RowCard } from '@/components/card';
import { GravityField, NumberField } from '@/components/form/text-field';
import type { FormControl } from '@/components/form/use-parsed-form';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Switch } from '@/components/switch';
import type { Batch, Reading } from '@/domain/batch';
import type { FormResult } from '@/domain/field-parsers';
import { formatGravity, formatGravityNumber } from '@/domain/format-figures';
import { TEMPERATURE_SYMBOLS } from '@/domain/temperature-field';
import { useSettings } from '@/store/hooks';

import { describeReading } from './reading-text';
import type { ReadingValues } from './reading-values';

export type ReadingControl = FormControl<ReadingValues, Reading>;

interface FieldsProps {
  control: ReadingControl;
  batch: Batch;
}

interface MeasurementFieldProps extends FieldsProps {
  shouldFocus: boolean;
  parse: (values: ReadingValues) => FormResult<Reading>;
}

/** The instrument's value, with what it works out to as its hint. */
export function MeasurementField({
  control,
  batch,
  shouldFocus,
  parse,
}: MeasurementFieldProps): ReactNode {
  const settings = useSettings();
  const { gravityUnit } = settings;
  const values = useWatch({ control, compute: (currentValues: ReadingValues) => currentValues });
  const result = parse(values);
  const hint = result.isValid ? describeReading(result.value, batch, settings) : undefined;
  const fieldProps = { control, hint, autoFocus: shouldFocus };

  if (values.instrument === 'hydrometer') {
    const placeholder = `Like ${formatGravityNumber(1.012, gravityUnit)}`;
    return (
      <GravityField
        name="gravity"
        label="Gravity"
        unit={gravityUnit}
        placeholder={placeholder}
        {...fieldProps}
      />
    );
  }
  return (
    <>
      <NumberField name="brix" label="Brix" suffix="°Bx" placeholder="Like 6.5" {...fieldProps} />
      {batch.og === null ? (
        <Notice tone="warning" title="An original gravity is needed">
          Alcohol skews a refractometer. Save this reading, and it will be corrected once you add
          the batch’s original gravity.
        </Notice>
      ) : null}
    </>
  );
}

interface SwitchRowProps {
  control: ReadingControl;
  name: 'isTemperatureCorrected' | 'isFinalGravity';
  title: string;
  subtitle: string;
}

function SwitchRow({ control, name, title, subtitle }: SwitchRowProps): ReactNode {
  const { field } = useController({ control, name });
  return (
    <RowCard>
      <Row title={title} subtitle={subtitle}>
        <Switch label={title} isOn={field.value} onChange={field.onChange} />
      </Row>
    </RowCard>
  );
}

/** The settings of the selected instrument's correction. */
export function CorrectionFields({ control }: { control: ReadingControl }): ReactNode {
  const { units } = useSettings();
  const [instrument, isTemperatureCorrected] = useWatch({
    control,
    name: ['instrument', 'isTemperatureCorrected'],
  });

  if (instrument === 'refractometer') {
    return (
      <NumberField
        control={control}
        name="wortCorrectionFactor"
        label="Wort correction factor"
        hint="Set your refractometer’s usual factor in Settings."
      />
    );
  }
  return (
    <>
      <SwitchRow
        control={control}
        name="isTemperatureCorrected"
        title="Correct for temperature"
        subtitle="A warm sample reads low."
      />
      {isTemperatureCorrected ? (
        <NumberField
          control={control}
          name="calibrationCelsius"
          label="Hydrometer calibration"
          suffix={TEMPERATURE_SYMBOLS[units]}
          hint="It’s printed on the hydrometer’s scale."
        />
      ) : null}
    </>
  );
}

export function FinalGravityField({ control, batch }: FieldsProps): ReactNode {
  const { gravityUnit } = useSettings();
  const subtitle =
    batch.fg === null
      ? 'For the last reading, once it has finished.'
      : `Replaces ${formatGravity(batch.fg, gravityUnit)}.`;
  return (
    <SwitchRow
      control={control}
      name="isFinalGravity"
      title="Use as final gravity"
      subtitle={subtitle}
    />
  );
}

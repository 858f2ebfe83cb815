import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/form-screen';
import { NumberField } from '@/components/form/text-field';
import { useParsedForm } from '@/components/form/use-parsed-form';
import { Text } from '@/components/text';
import { wortCorrectionFactorSchema } from '@/domain/batch';
import {
  combineFields,
  type FormResult,
  parseNumberField,
  requireField,
} from '@/domain/field-parsers';
import { useSettings, useStore } from '@/store/hooks';
import { updateSettings } from '@/store/settings-actions';

const RANGE_MESSAGE = 'Enter 0.9 to 1.2';

function parseFactor(values: {
  wortCorrectionFactor: string;
}): FormResult<{ wortCorrectionFactor: number }> {
  const rule = { schema: wortCorrectionFactorSchema, rangeMessage: RANGE_MESSAGE };
  return combineFields<{ wortCorrectionFactor: number }>({
    wortCorrectionFactor: requireField(
      parseNumberField(values.wortCorrectionFactor, rule),
      RANGE_MESSAGE,
    ),
  });
}

export function WortCorrectionScreen(): ReactNode {
  const store = useStore();
  const { wortCorrectionFactor } = useSettings();
  const form = useParsedForm({ wortCorrectionFactor: String(wortCorrectionFactor) }, parseFactor);
  return (
    <FormScreen
      title="Refractometer"
      form={form}
      save={(changes) => updateSettings(store, changes)}
      savedMessage="Saved"
    >
      <Text color="textMuted">
        A refractometer reads wort a little high. To find your factor, measure unfermented wort with
        both instruments and divide the refractometer’s Brix by the hydrometer’s Plato.
      </Text>
      <NumberField
        control={form.control}
        name="wortCorrectionFactor"
        label="Wort correction factor"
        hint="Usually 1.04. Readings you have already logged keep their factor."
      />
    </FormScreen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchRoute } from '@/components/batch-route';
import { Button } from '@/components/button';
import { ChipField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { NumberField } from '@/components/form/text-field';
import { useParsedForm } from '@/components/form/use-parsed-form';
import { TopBar } from '@/components/headers';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import type { Batch } from '@/domain/batch';
import { getBottlingWarning } from '@/domain/readiness-text';
import { TEMPERATURE_SYMBOLS } from '@/domain/temperature-field';
import { getSizeUnit } from '@/domain/units';
import { useSettings } from '@/store/hooks';

import { PrimingResult } from './priming-result';
import { createPrimingValues, parsePriming, SUGAR_LABELS } from './priming-values';

function PrimingCalculator({ batch }: { batch: Batch }): ReactNode {
  const { units } = useSettings();
  const form = useParsedForm(createPrimingValues(batch, units), (values) =>
    parsePriming(values, units),
  );
  const { control } = form;
  const bottlingWarning = getBottlingWarning(batch);

  return (
    <Screen isModal>
      <TopBar
        title="Priming"
        leading={null}
        trailing={<Button variant="link" label="Done" onPress={goBack} />}
      />
      <FormScrollView>
        <PrimingResult form={form} />
        <FieldRow>
          <NumberField
            control={control}
            name="volume"
            label="Volume"
            suffix={getSizeUnit(units)}
            hint="What you’ll bottle, less the sediment."
            selectTextOnFocus
          />
          <NumberField
            control={control}
            name="temperatureCelsius"
            label="Beer temperature"
            suffix={TEMPERATURE_SYMBOLS[units]}
            hint="The warmest since it stopped fermenting."
            selectTextOnFocus
          />
        </FieldRow>
        <NumberField
          control={control}
          name="targetCo2Volumes"
          label="Target carbonation"
          suffix="volumes"
          hint="About 2.0 for British ales, 2.4 for most beers and 3.0 for wheat and Belgian beers."
          selectTextOnFocus
        />
        <ChipField control={control} name="sugarType" label="Sugar" options={SUGAR_LABELS} />
        {bottlingWarning ? (
          <Notice tone="warning" title="Has it finished fermenting?">
            {bottlingWarning}
          </Notice>
        ) : null}
      </FormScrollView>
    </Screen>
  );
}

export function PrimingScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId?: string }>();
  return (
    <BatchRoute batchId={batchId}>{(batch) => <PrimingCalculator batch={batch} />}</BatchRoute>
  );
}

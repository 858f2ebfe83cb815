import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { NumberField, TextField } from '@/components/form/text-field';
import { Notice } from '@/components/notice';
import { groupByYeast } from '@/domain/batch-groups';
import { formatDecimal } from '@/domain/decimal';
import { TYPICAL_ATTENUATION } from '@/domain/expected-gravity';
import { formatBatchCount, formatPercent } from '@/domain/format-figures';
import { getYeastHistory } from '@/domain/yeast-history';
import { useStore } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { useBatchForm } from './batch-form-context';
import { Suggestions } from './suggestions';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

function YeastSuggestions(): ReactNode {
  const { form } = useBatchForm();
  const yeast = useWatch({ control: form.control, name: 'yeast' });
  return (
    <Suggestions
      names={groupByYeast(useStore().state.batches).map((group) => group.name)}
      query={yeast}
      excludedNames={[yeast]}
      onSelect={(name) => form.setValue('yeast', name, SET_OPTIONS)}
    />
  );
}

function AttenuationOffer(): ReactNode {
  const { form } = useBatchForm();
  const [yeast, attenuationText] = useWatch({
    control: form.control,
    name: ['yeast', 'expectedAttenuation'],
  });
  const history = getYeastHistory(useStore().state.batches, yeast);
  if (!history) return null;
  // The field accepts at most 100, although apparent attenuation can exceed it.
  const offeredText = formatDecimal(Math.min(100, history.meanAttenuation), 0);
  const action = {
    label: `Use ${offeredText}%`,
    onPress: () => form.setValue('expectedAttenuation', offeredText, SET_OPTIONS),
  };
  return (
    <Notice action={attenuationText === offeredText ? undefined : action}>
      {`You average ${formatPercent(history.meanAttenuation)} with this yeast, over ${formatBatchCount(history.batchCount)}.`}
    </Notice>
  );
}

export function YeastFields(): ReactNode {
  const { form, isGuided } = useBatchForm();
  return (
    <>
      <View style={styles.yeast}>
        <TextField
          control={form.control}
          name="yeast"
          label="Yeast"
          placeholder="Like US-05"
          autoCorrect={false}
        />
        <YeastSuggestions />
      </View>
      <NumberField
        control={form.control}
        name="expectedAttenuation"
        label="Expected attenuation"
        suffix="%"
        placeholder={String(TYPICAL_ATTENUATION)}
        hint={
          isGuided
            ? 'How much of the sugar this yeast usually ferments. It’s on the packet.'
            : 'From the yeast packet'
        }
      />
      <AttenuationOffer />
    </>
  );
}

const styles = StyleSheet.create({ yeast: { gap: spacing.xs } });

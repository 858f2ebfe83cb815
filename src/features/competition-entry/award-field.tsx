import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/chip';
import { TextField } from '@/components/form/text-field';
import type { ParsedForm } from '@/components/form/use-parsed-form';
import { getNameKey } from '@/domain/text';
import { spacing } from '@/theme/theme';

import type { CompetitionEntryFields, CompetitionEntryValues } from './competition-entry-values';

const USUAL_AWARDS = ['Gold', 'Silver', 'Bronze', 'Honourable mention', 'Best of show'];

interface AwardFieldProps {
  form: ParsedForm<CompetitionEntryValues, CompetitionEntryFields>;
}

/** Free text, with chips that fill it in. Pressing the selected chip clears it. */
export function AwardField({ form: { control, setValue } }: AwardFieldProps): ReactNode {
  const awardKey = getNameKey(useWatch({ control, name: 'award' }));
  return (
    <View style={styles.field}>
      <TextField control={control} name="award" label="Award" placeholder="Choose or type one" />
      <ChipGroup>
        {USUAL_AWARDS.map((award) => {
          const isSelected = getNameKey(award) === awardKey;
          return (
            <Chip
              key={award}
              role="radio"
              label={award}
              isSelected={isSelected}
              onPress={() =>
                setValue('award', isSelected ? '' : award, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });

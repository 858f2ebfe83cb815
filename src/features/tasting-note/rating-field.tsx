import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/form/field';
import type { FormControl } from '@/components/form/use-parsed-form';
import { RatingStars } from '@/components/rating-stars';
import { Text } from '@/components/text';
import { formatRating } from '@/domain/format-figures';
import { useServices } from '@/services/services-context';

import type { TastingNoteFields, TastingNoteValues } from './tasting-note-values';

const STAR_SIZE = 46;
const STAR_GAP = 10;
const HALF_STAR_WIDTH = (STAR_SIZE + STAR_GAP) / 2;
const RATINGS = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

/** The left half of a star sets a half rating. The lowest rating is one whole star. */
export function RatingField({
  control,
}: {
  control: FormControl<TastingNoteValues, TastingNoteFields>;
}): ReactNode {
  const { haptics } = useServices();
  const { field, fieldState } = useController({ control, name: 'rating' });
  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        <RatingStars rating={field.value ?? 0} starSize={STAR_SIZE} gap={STAR_GAP} />
        <View style={styles.targets}>
          {RATINGS.map((rating) => (
            <Pressable
              key={rating}
              role="radio"
              aria-label={rating === 1 ? '1 star' : `${rating} stars`}
              aria-checked={field.value === rating}
              onPress={() => {
                haptics.play('selection');
                field.onChange(rating);
              }}
              style={{ width: HALF_STAR_WIDTH * (rating === 1 ? 2 : 1) }}
            />
          ))}
        </View>
      </View>
      {field.value === null ? (
        <FieldMessage
          hint="Tap a star, or its left half"
          errorMessage={fieldState.error?.message}
        />
      ) : (
        <Text variant="metric">{formatRating(field.value)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 86, alignItems: 'center' },
  stars: { padding: STAR_GAP / 2 },
  targets: { position: 'absolute', inset: 0, flexDirection: 'row' },
});

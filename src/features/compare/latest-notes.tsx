import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/card';
import { RatingStars } from '@/components/rating-stars';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Batch, TastingNote } from '@/domain/batch';
import { getLatestTastingNote } from '@/domain/tasting-notes';
import { formatRating } from '@/domain/format-figures';
import { TASTING_ASPECT_LABELS, TASTING_ASPECTS } from '@/domain/labels';
import { useDateFormatter } from '@/store/hooks';
import { spacing } from '@/theme/theme';

import { BatchMarker } from './batch-marker';

export function LatestNotes({ batches }: { batches: readonly Batch[] }): ReactNode {
  return (
    <Section title="Latest tasting notes">
      <RowCard>
        {batches.map((batch, index) => {
          const note = getLatestTastingNote(batch);
          return (
            <View key={batch.id} style={styles.row}>
              <BatchMarker batchIndex={index} />
              <View style={styles.content}>
                {note ? <Note note={note} /> : <Text color="textMuted">Not tasted yet</Text>}
              </View>
            </View>
          );
        })}
      </RowCard>
    </Section>
  );
}

function Note({ note }: { note: TastingNote }): ReactNode {
  const { formatDate } = useDateFormatter();
  const date = formatDate(note.date, 'shortWithYear');
  const rating = formatRating(note.rating);
  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`${rating} out of 5, ${date}`}
        style={styles.header}
      >
        <RatingStars rating={note.rating} />
        <Text isBold style={styles.rating}>
          {rating}
        </Text>
        <Text variant="secondary" color="textMuted">
          {date}
        </Text>
      </View>
      {TASTING_ASPECTS.filter((aspect) => note[aspect] !== '').map((aspect) => (
        <Text key={aspect} numberOfLines={8}>
          <Text variant="secondary" color="textMuted">{`${TASTING_ASPECT_LABELS[aspect]} `}</Text>
          {note[aspect]}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  rating: { flexGrow: 1 },
});

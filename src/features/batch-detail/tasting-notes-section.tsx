import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { openSheet } from '@/components/navigation';
import { RatingStars } from '@/components/rating-stars';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Batch, TastingNote } from '@/domain/batch';
import { getBatchFigures } from '@/domain/batch-figures';
import { formatDuration } from '@/domain/format-dates';
import { formatRating } from '@/domain/format-figures';
import { TASTING_ASPECT_LABELS, TASTING_ASPECTS } from '@/domain/labels';
import { getDayNumber } from '@/domain/status';
import { sortTastingNotes } from '@/domain/tasting-notes';
import { useDateFormatter } from '@/store/hooks';
import { spacing } from '@/theme/theme';

const NOTES_PER_PAGE = 5;

function NoteCard({ batch, note }: { batch: Batch; note: TastingNote }): ReactNode {
  const { formatDay } = useDateFormatter();
  const ageDays = getDayNumber(batch, note.date) ?? 0;
  const dateText = formatDay(note.date) + (ageDays > 0 ? ` · ${formatDuration(ageDays)} old` : '');
  const aspects = TASTING_ASPECTS.filter((aspect) => note[aspect] !== '');
  return (
    <Touchable
      accessibilityHint="Edits the note"
      onPress={() => openSheet('tasting-note', { batchId: batch.id, noteId: note.id })}
    >
      <Card style={styles.note}>
        <View style={styles.line}>
          <View role="img" aria-label={`Rated ${note.rating}`}>
            <RatingStars rating={note.rating} starSize={18} />
          </View>
          <Text variant="secondary" color="textMuted">
            {dateText}
          </Text>
        </View>
        {aspects.map((aspect) => (
          <Text key={aspect}>
            <Text variant="secondary" color="textMuted">
              {TASTING_ASPECT_LABELS[aspect]}
            </Text>
            {'  '}
            {note[aspect]}
          </Text>
        ))}
      </Card>
    </Touchable>
  );
}

export function TastingNotesSection({ batch }: { batch: Batch }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(NOTES_PER_PAGE);
  const notes = sortTastingNotes(batch);
  return (
    <Section
      title="Tasting notes"
      action={{
        label: 'Add note',
        onPress: () => openSheet('tasting-note', { batchId: batch.id }),
      }}
    >
      {notes.length === 0 ? (
        <Card>
          <Text variant="secondary" color="textMuted">
            {batch.status === 'dumped'
              ? 'If you tasted it, note what went wrong.'
              : 'When you pour the first glass, rate it and note what you’d change.'}
          </Text>
        </Card>
      ) : null}
      {notes.length > 1 ? (
        <Text variant="secondary" color="textMuted" style={styles.average}>
          Rated {formatRating(getBatchFigures(batch).rating)} on average over {notes.length}{' '}
          tastings
        </Text>
      ) : null}
      {notes.slice(0, visibleCount).map((note) => (
        <NoteCard key={note.id} batch={batch} note={note} />
      ))}
      {notes.length > visibleCount ? (
        <Button
          variant="link"
          label="Show earlier notes"
          onPress={() => setVisibleCount(visibleCount + NOTES_PER_PAGE)}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  average: { marginTop: -spacing.sm },
});

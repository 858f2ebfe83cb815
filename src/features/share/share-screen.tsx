import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { BatchRoute } from '@/components/batch-route';
import { Card } from '@/components/card';
import { TopBar } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { goBack } from '@/components/navigation';
import { Screen, ScreenScrollView } from '@/components/screen';
import { Section } from '@/components/section';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { sortCompetitionEntries } from '@/domain/competition-entries';
import { formatBatchSummary, formatContestEntry } from '@/formats/share-text';
import { useDateFormatter, useSettings } from '@/store/hooks';

import { EntrySelector } from './entry-selector';
import { PhotoSelector } from './photo-selector';
import { ShareButtons } from './share-buttons';

const FORMAT_LABELS = { summary: 'Summary', contest: 'Contest entry' };
type ShareFormat = keyof typeof FORMAT_LABELS;

const FORMAT_HINTS: Record<ShareFormat, string> = {
  summary: 'The numbers, the recipe and your latest tasting note.',
  contest: 'For entry forms. Your notes and ratings stay private.',
};

function ShareForm({
  batch,
  initialEntryId,
}: {
  batch: Batch;
  initialEntryId?: string;
}): ReactNode {
  const textOptions = { settings: useSettings(), formatDate: useDateFormatter().formatDate };
  const [format, setFormat] = useState<ShareFormat>(initialEntryId ? 'contest' : 'summary');
  const [entryId, setEntryId] = useState(initialEntryId);
  const [photoIds, setPhotoIds] = useState<readonly string[]>([]);

  const entries = sortCompetitionEntries(batch.competitionEntries);
  const entry = entries.find(({ id }) => id === entryId) ?? entries[0];
  const text =
    format === 'contest'
      ? formatContestEntry(batch, entry, textOptions)
      : formatBatchSummary(batch, textOptions);

  return (
    <Screen isModal>
      <TopBar title="Share" leading={<IconButton icon={X} label="Close" onPress={goBack} />} />
      <ScreenScrollView>
        <SegmentedControl
          label="Format"
          options={FORMAT_LABELS}
          value={format}
          onChange={setFormat}
        />
        <Text variant="secondary" color="textMuted">
          {FORMAT_HINTS[format]}
        </Text>
        {format === 'contest' && entries.length > 1 ? (
          <EntrySelector entries={entries} selectedId={entry?.id} onChange={setEntryId} />
        ) : null}
        {batch.photos.length > 0 ? (
          <PhotoSelector photos={batch.photos} selectedIds={photoIds} onChange={setPhotoIds} />
        ) : null}
        <Section title="Preview">
          <Card>
            <Text variant="secondary" selectable>
              {text}
            </Text>
          </Card>
        </Section>
      </ScreenScrollView>
      <ShareButtons text={text} photos={batch.photos.filter(({ id }) => photoIds.includes(id))} />
    </Screen>
  );
}

/** With `entryId`, opens on that entry in the contest format. */
export function ShareScreen(): ReactNode {
  const { batchId, entryId } = useLocalSearchParams<{ batchId?: string; entryId?: string }>();
  return (
    <BatchRoute batchId={batchId}>
      {(batch) => <ShareForm batch={batch} initialEntryId={entryId} />}
    </BatchRoute>
  );
}

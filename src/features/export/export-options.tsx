import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { ChoiceCard } from '@/components/choice-card';
import { Row } from '@/components/row';
import { ScreenFooter, ScreenScrollView } from '@/components/screen';
import { Switch } from '@/components/switch';
import { Text } from '@/components/text';
import type { Batch } from '@/domain/batch';
import { formatBatchCount, formatCount, MISSING_VALUE } from '@/domain/format-figures';
import { formatFileSize } from '@/domain/format-file-size';
import { useBatches, useStore } from '@/store/hooks';
import { estimateRecordBytes } from '@/store/transfer/free-space';
import { estimatePhotoBytes } from '@/store/transfer/write-export';
import { spacing } from '@/theme/theme';

import type { ExportChoice } from './create-export';

/** Null while the photo files are being measured, and when that fails. */
function usePhotoBytes(batches: readonly Batch[]): number | null {
  const store = useStore();
  const [photoBytes, setPhotoBytes] = useState<number | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    estimatePhotoBytes(store, batches, controller.signal).then(setPhotoBytes, () =>
      setPhotoBytes(null),
    );
    return () => controller.abort();
  }, [store, batches]);
  return photoBytes;
}

interface BackupOptionsProps {
  includesPhotos: boolean;
  onChange: (includesPhotos: boolean) => void;
}

function BackupOptions({ includesPhotos, onChange }: BackupOptionsProps): ReactNode {
  const batches = useBatches();
  const photoBytes = usePhotoBytes(batches);
  const recordBytes = useMemo(() => estimateRecordBytes(batches), [batches]);
  const photoCount = batches.reduce((sum, { photos }) => sum + photos.length, 0);
  const includedBytes = includesPhotos ? photoBytes : 0;
  return (
    <RowCard>
      <Row title="Include photos" subtitle={formatCount(photoCount, 'photo')}>
        <Switch label="Include photos" isOn={includesPhotos} onChange={onChange} />
      </Row>
      <Row
        title="Estimated size"
        value={includedBytes === null ? MISSING_VALUE : formatFileSize(recordBytes + includedBytes)}
      />
    </RowCard>
  );
}

interface ExportOptionsProps {
  choice: ExportChoice;
  onChange: (choice: ExportChoice) => void;
  onExport: () => void;
}

export function ExportOptions({ choice, onChange, onExport }: ExportOptionsProps): ReactNode {
  const batchCount = useBatches().length;
  return (
    <>
      <ScreenScrollView>
        <View role="radiogroup" aria-label="Format" style={styles.formats}>
          <ChoiceCard
            title="Full backup (JSON)"
            description="Every batch, note, reading and setting. Use it to move to a new phone."
            isSelected={choice.format === 'json'}
            onSelect={() => onChange({ ...choice, format: 'json' })}
          />
          <ChoiceCard
            title="Spreadsheet (CSV)"
            description="One row a batch, for Excel, Numbers or Google Sheets. It isn’t a full backup."
            isSelected={choice.format === 'csv'}
            onSelect={() => onChange({ ...choice, format: 'csv' })}
          />
        </View>
        {choice.format === 'json' ? (
          <BackupOptions
            includesPhotos={choice.includesPhotos}
            onChange={(includesPhotos) => onChange({ ...choice, includesPhotos })}
          />
        ) : null}
        <Text variant="caption" color="textMuted" isCentered>
          Next, you choose where to save or send the file.
        </Text>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={`Export ${formatBatchCount(batchCount)}`}
          onPress={onExport}
          style={styles.button}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ formats: { gap: spacing.md }, button: { flex: 1 } });

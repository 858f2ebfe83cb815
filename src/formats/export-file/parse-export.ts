import type { Batch, Photo } from '@/domain/batch';
import type { TaskOptions } from '@/domain/checkpoint';
import { formatBatchCount, formatCount } from '@/domain/format-figures';
import { MAX_BATCH_COUNT, MAX_READINGS_PER_BATCH } from '@/domain/limits';
import type { IncomingBatches } from '@/domain/merge';
import type { Settings } from '@/domain/settings';

import { InvalidBackupError } from './errors';
import { type Fields, isFields } from './field-values';
import {
  type ArrayName,
  type ByteSource,
  type ChildArrayName,
  createRecordCounts,
  type RecordCounts,
} from './layout';
import {
  parseBatch,
  parseBatchId,
  parseCompetitionEntry,
  parseMilestone,
  parsePhoto,
  parsePhotoOrder,
  parseReading,
  parseTastingNote,
} from './parse-records';
import { validatePhotoBytes } from './photo-bytes';
import { readRecords } from './read-records';

/** A photo whose bytes are in the export file. */
export interface EmbeddedPhoto {
  /** The record's position in the `photos` array. */
  index: number;
  /** Newly generated. The photo in `batches` has the same name. */
  fileName: string;
  byteCount: number;
}

/** A validated export file, without the bytes of its photos. */
export interface ParsedExport extends IncomingBatches {
  exportedAt: string;
  settings: Partial<Settings>;
  counts: RecordCounts;
  embeddedPhotos: readonly EmbeddedPhoto[];
}

const RECORD_LABELS: Record<ArrayName, string> = {
  batches: 'Batch',
  milestones: 'Milestone',
  tastingNotes: 'Tasting note',
  readings: 'Reading',
  competitionEntries: 'Competition entry',
  photos: 'Photo',
};

/** Nests the flat records of a file into batches. */
class BatchAssembler {
  readonly batchesById = new Map<string, Batch>();
  readonly embeddedPhotos: EmbeddedPhoto[] = [];
  readonly counts = createRecordCounts();
  private readonly photoOrders = new Map<Photo, number>();
  private readonly childKeys = new Set<string>();

  constructor(private readonly createId: () => string) {}

  addRecord(arrayName: ArrayName, record: unknown, index: number): void {
    const subject = `${RECORD_LABELS[arrayName]} ${index + 1}`;
    if (!isFields(record)) throw new InvalidBackupError(`${subject} is damaged.`);
    if (arrayName === 'batches') this.addBatch(record, subject);
    else this.addChild(arrayName, record, subject);
    this.counts[arrayName] += 1;
  }

  private addBatch(record: Fields, subject: string): void {
    const batch = parseBatch(record, subject);
    if (this.batchesById.has(batch.id)) {
      throw new InvalidBackupError(`${subject} (“${batch.name}”) has the same id as another.`);
    }
    if (this.batchesById.size === MAX_BATCH_COUNT) {
      throw new InvalidBackupError(`A log can hold up to ${formatBatchCount(MAX_BATCH_COUNT)}.`);
    }
    this.batchesById.set(batch.id, batch);
  }

  private addChild(arrayName: ChildArrayName, record: Fields, subject: string): void {
    const batch = this.batchesById.get(parseBatchId(record, subject));
    if (!batch) {
      throw new InvalidBackupError(`${subject} belongs to a batch that is not in the file.`);
    }
    switch (arrayName) {
      case 'milestones':
        batch.milestones.push(parseMilestone(record, subject));
        break;
      case 'tastingNotes':
        batch.tastingNotes.push(parseTastingNote(record, subject));
        break;
      case 'readings':
        this.addReading(batch, record, subject);
        break;
      case 'competitionEntries':
        batch.competitionEntries.push(parseCompetitionEntry(record, subject));
        break;
      case 'photos':
        this.addPhoto(batch, record, subject);
    }

    // Unique within a batch only: merging two files can give two batches a child of the same id.
    const childKey = JSON.stringify([arrayName, batch.id, record.id]);
    if (this.childKeys.has(childKey)) {
      throw new InvalidBackupError(`${subject} has the same id as another.`);
    }
    this.childKeys.add(childKey);
  }

  private addReading(batch: Batch, record: Fields, subject: string): void {
    if (batch.readings.length === MAX_READINGS_PER_BATCH) {
      const limit = formatCount(MAX_READINGS_PER_BATCH, 'reading');
      throw new InvalidBackupError(
        `“${batch.name}” has more than ${limit}, the limit for a batch.`,
      );
    }
    batch.readings.push(parseReading(record, subject));
  }

  private addPhoto(batch: Batch, record: Fields, subject: string): void {
    const photo = parsePhoto(record, subject, `${this.createId()}.jpg`);
    const order = parsePhotoOrder(record, subject);
    const lastEarlierIndex = batch.photos.findLastIndex(
      (other) => (this.photoOrders.get(other) ?? 0) <= order,
    );
    batch.photos.splice(lastEarlierIndex + 1, 0, photo);
    this.photoOrders.set(photo, order);

    const byteCount = validatePhotoBytes(record, `${subject} (of “${batch.name}”)`);
    if (byteCount === null) return;
    this.embeddedPhotos.push({ index: this.counts.photos, fileName: photo.fileName, byteCount });
  }
}

/** Validates the whole file. Rejects with `InvalidBackupError` or `NewerBackupError`. */
export async function parseExport(
  source: ByteSource,
  createId: () => string,
  options: TaskOptions = {},
): Promise<ParsedExport> {
  const assembler = new BatchAssembler(createId);
  const header = await readRecords(source, assembler.addRecord.bind(assembler), options);
  const { batchesById, counts, embeddedPhotos } = assembler;
  return {
    exportedAt: header.exportedAt,
    settings: header.settings,
    counts,
    batches: [...batchesById.values()],
    embeddedPhotos,
    includesPhotos: header.includesPhotos === true || embeddedPhotos.length > 0,
    availableFileNames: new Set(embeddedPhotos.map(({ fileName }) => fileName)),
  };
}

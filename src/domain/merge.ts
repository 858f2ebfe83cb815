import type { Batch, Photo } from './batch';

export type ImportMode = 'merge' | 'replace';

/** The batches of an export file. */
export interface IncomingBatches {
  batches: readonly Batch[];
  /** False for a file that was exported without photos. */
  includesPhotos: boolean;
  /** The file names of the photos whose bytes the export file contains. */
  availableFileNames: ReadonlySet<string>;
}

export interface ImportPlan {
  /** The batches of the log after the import. */
  batches: Batch[];
  addedCount: number;
  updatedCount: number;
  /** Batches of the file that are older than the local ones, which a merge retains. */
  skippedCount: number;
  /** Local batches that are newer than the file's, which a replace overwrites. */
  revertedCount: number;
  removedBatches: Batch[];
  /** Photos that the file lists without bytes and that the local batch lacks too. */
  missingPhotoCount: number;
}

function appendLocalOnly<Child extends { id: string }>(
  incomingChildren: readonly Child[],
  localChildren: readonly Child[],
): Child[] {
  const incomingIds = new Set(incomingChildren.map(({ id }) => id));
  return [...incomingChildren, ...localChildren.filter(({ id }) => !incomingIds.has(id))];
}

function mergeBatch(incoming: Batch, local: Batch): Batch {
  return {
    ...incoming,
    milestones: appendLocalOnly(incoming.milestones, local.milestones),
    tastingNotes: appendLocalOnly(incoming.tastingNotes, local.tastingNotes),
    readings: appendLocalOnly(incoming.readings, local.readings),
    photos: appendLocalOnly(incoming.photos, local.photos),
    competitionEntries: appendLocalOnly(incoming.competitionEntries, local.competitionEntries),
  };
}

/** Substitutes the local photo of the same id for each photo without bytes, or omits it. */
function resolvePhotos(
  photos: readonly Photo[],
  localPhotos: readonly Photo[],
  availableFileNames: ReadonlySet<string>,
): Photo[] {
  return photos.flatMap((photo) =>
    availableFileNames.has(photo.fileName)
      ? [photo]
      : localPhotos.filter(({ id }) => id === photo.id),
  );
}

/** Computes the result of an import. It is pure, so the preview and the commit share it. */
export function planImport(
  mode: ImportMode,
  localBatches: readonly Batch[],
  { batches: incomingBatches, includesPhotos, availableFileNames }: IncomingBatches,
): ImportPlan {
  const localBatchesById = new Map(localBatches.map((batch) => [batch.id, batch]));
  const resultsById = new Map(mode === 'merge' ? localBatchesById : []);
  const counts = {
    addedCount: 0,
    updatedCount: 0,
    skippedCount: 0,
    revertedCount: 0,
    missingPhotoCount: 0,
  };

  for (const incoming of incomingBatches) {
    const local = localBatchesById.get(incoming.id);
    const isOlder = local !== undefined && incoming.updatedAt < local.updatedAt;
    if (isOlder && mode === 'merge') {
      counts.skippedCount += 1;
      continue;
    }

    const localPhotos = local?.photos ?? [];
    const photos = resolvePhotos(incoming.photos, localPhotos, availableFileNames);
    const batch = { ...incoming, photos: includesPhotos ? photos : localPhotos };
    resultsById.set(batch.id, local && mode === 'merge' ? mergeBatch(batch, local) : batch);

    counts.missingPhotoCount += incoming.photos.length - photos.length;
    counts[local ? 'updatedCount' : 'addedCount'] += 1;
    if (isOlder) counts.revertedCount += 1;
  }

  const removedBatches = localBatches.filter(({ id }) => !resultsById.has(id));
  return { ...counts, batches: [...resultsById.values()], removedBatches };
}

import { formatCount } from '@/domain/format-figures';
import type { ImportedBatch, Notice, PreviewColumn } from '@/formats/external/import-types';
import type { BatchField } from '@/formats/spreadsheet/batch-fields';

export type PreviewItem =
  | { kind: 'batch'; batch: ImportedBatch; isInLog: boolean }
  | { kind: 'column'; column: PreviewColumn; field: BatchField; onPress: () => void }
  | { kind: 'text'; title: string; detail: string };

export interface PreviewTab {
  label: string;
  /** Displayed after the label. */
  count?: number;
  /** Displayed above the items. */
  caption?: string;
  items: readonly PreviewItem[];
}

const MAX_LISTED_SUBJECT_COUNT = 3;

function formatSubjects(subjects: readonly string[]): string {
  const listedSubjects = subjects.slice(0, MAX_LISTED_SUBJECT_COUNT).join(', ');
  const otherCount = subjects.length - MAX_LISTED_SUBJECT_COUNT;
  return otherCount > 0
    ? `${listedSubjects} and ${formatCount(otherCount, 'other')}`
    : listedSubjects;
}

/** Lists each default once, with the records that take it. */
function createDefaultItems(notices: readonly Notice[]): PreviewItem[] {
  const subjectsByMessage = new Map<string, string[]>();
  for (const { subject, message } of notices) {
    const subjects = subjectsByMessage.get(message) ?? [];
    subjects.push(subject);
    subjectsByMessage.set(message, subjects);
  }
  return [...subjectsByMessage].map(([message, subjects]) => ({
    kind: 'text',
    title: message,
    detail: formatSubjects(subjects),
  }));
}

/** Returns the Skipped and Defaults tabs, without an empty one. Whole records come first. */
export function createNoticeTabs(notices: readonly Notice[]): PreviewTab[] {
  const skippedNotices = [
    ...notices.filter(({ kind }) => kind === 'skippedRecord'),
    ...notices.filter(({ kind }) => kind === 'skippedValue' || kind === 'ambiguousValue'),
  ];
  const defaultItems = createDefaultItems(notices.filter(({ kind }) => kind === 'default'));
  const tabs: PreviewTab[] = [
    {
      label: 'Skipped',
      count: skippedNotices.reduce((sum, { count }) => sum + count, 0),
      items: skippedNotices.map(({ subject, message }) => ({
        kind: 'text',
        title: subject,
        detail: message,
      })),
    },
    {
      label: 'Defaults',
      caption: 'Used where the file has a gap.',
      items: defaultItems,
    },
  ];
  return tabs.filter(({ items }) => items.length > 0);
}

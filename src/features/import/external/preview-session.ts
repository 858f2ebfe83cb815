import type { TaskOptions } from '@/domain/checkpoint';
import type { ImportChoices } from '@/formats/external/import-types';

/** What the preview of any file needs besides the file's content. */
export interface PreviewSession {
  displayName: string;
  choices: ImportChoices;
  /** True while the displayed preview is older than `choices`. */
  isUpdating: boolean;
  onChoicesChange: (choices: ImportChoices) => void;
  onChooseAnother: () => void;
  /** `write` resolves to the summary for the result screen. */
  startImport: (write: (options: TaskOptions) => Promise<string>) => void;
}

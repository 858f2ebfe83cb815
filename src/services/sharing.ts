import type { AppFile } from './file-storage';

/** The share methods resolve on cancel too, so resolving does not prove that anything was saved. */
export interface Sharing {
  /** `photos` must be in the `temporary` directory: Android cannot share from documents. */
  shareText(text: string, photos: readonly AppFile[]): Promise<void>;
  shareFile(file: AppFile, mimeType: 'application/json' | 'text/csv'): Promise<void>;
  copyText(text: string): Promise<void>;
}

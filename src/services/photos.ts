import type { AppFile } from './file-storage';

export type PhotoPickResult =
  | { kind: 'picked'; uris: string[] }
  | { kind: 'canceled' }
  | { kind: 'permissionDenied' }
  | { kind: 'cameraUnavailable' };

/** A picked URI refers to a copy of the photo that still has its metadata, including its location. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  /** Returns at most `maxCount` URIs; `maxCount` must be positive. */
  pickFromLibrary(maxCount: number): Promise<PhotoPickResult>;
  /** Returns, once, the URIs picked while Android had destroyed the activity. */
  takePendingUris(): Promise<string[]>;
  /** Deletes the copies at `uris`, never the originals. */
  deletePickedFiles(uris: readonly string[]): Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageEncoder {
  /**
   * Re-encodes the image from its pixels, which removes all metadata, and scales it down to a long
   * edge of at most `maxEdgePixels`. Rejects when `sourceUri` cannot be decoded.
   */
  encodeJpeg(sourceUri: string, destination: AppFile, maxEdgePixels: number): Promise<ImageSize>;
}

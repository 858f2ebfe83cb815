import { roundToDecimals } from './decimal';

/** '12 KB', '3.4 MB', '280 MB' or '1.2 GB', in the decimal units that both platforms display. */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = roundToDecimals(kilobytes / 1000, kilobytes < 10_000 ? 1 : 0);
  return megabytes < 1000 ? `${megabytes} MB` : `${roundToDecimals(megabytes / 1000, 1)} GB`;
}

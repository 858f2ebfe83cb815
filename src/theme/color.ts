import tokens from './tokens.json';

function getChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Blends two `#RRGGBB` colours; `overlayFraction` 0 is `baseColor` and 1 is `overlayColor`. */
export function mixColors(
  baseColor: string,
  overlayColor: string,
  overlayFraction: number,
): string {
  const overlayChannels = getChannels(overlayColor);
  const channels = getChannels(baseColor).map((base, index) =>
    Math.round(base + ((overlayChannels[index] ?? base) - base) * overlayFraction),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

const SRM_STOPS = Object.entries(tokens.srmColorStops).map(([srm, color]) => ({
  srm: Number(srm),
  color,
}));

/** Interpolates the design's colour stops. They are chosen for appearance, not measured. */
export function getBeerColor(colorSrm: number): string {
  const lower = SRM_STOPS.findLast((stop) => stop.srm <= colorSrm);
  const upper = SRM_STOPS.find((stop) => stop.srm > colorSrm);
  if (!lower) return tokens.srmColorStops[1];
  if (!upper) return lower.color;
  return mixColors(lower.color, upper.color, (colorSrm - lower.srm) / (upper.srm - lower.srm));
}

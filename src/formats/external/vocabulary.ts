import type { Method, Status } from '@/domain/batch';
import { STYLES } from '@/domain/styles';
import { foldText } from '@/domain/text';

/** Patterns for text that `toWords` has normalized. The first match wins. */
export type PatternList<Value> = readonly (readonly [Value, RegExp])[];

/** Reduces `text` to lower-case ASCII words: 'All-Grain.' and 'AllGrain' become 'all grain'. */
export function toWords(text: string): string {
  const plainText = /[^ -~]/.test(text) ? text.normalize('NFKC') : text;
  return foldText(plainText.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function matchPatterns<Value>(patterns: PatternList<Value>, text: string): Value | null {
  const words = toWords(text);
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

const METHOD_PATTERNS: PatternList<Method> = [
  ['partial', /\b(partial|mini ?mash|teilmaische)\b|^pm$/],
  ['allgrain', /\b(all ?grain|full mash|biab|brew in a bag|tout grain|todo grano)\b|^(ag|grain)$/],
  ['extract', /\b(extract|extrakt|extrait|extracto|kit|lme|dme)\b/],
];

const STATUS_PATTERNS: PatternList<Status> = [
  ['dumped', /^(dump(ed)?|discarded|failed|tossed|drain pour(ed)?|poured out)\b/],
  ['planned', /^(plan(ned|ning)?|idea|to ?do|to brew|upcoming|scheduled|not brewed|ge?plan[td])\b/],
  ['brewing', /^(brewing|brew day|mashing|boiling)\b/],
  ['fermenting', /^(in )?(ferment(ing|ation|er|or)|primary|dry hop(ping|ped)?|garung|gisting)\b/],
  [
    'conditioning',
    /^(in )?(conditioning|secondary|lagering|ag(e)?ing|maturing|carb(onat)?ing|cold crash(ing)?)\b/,
  ],
  [
    'complete',
    /^(complete(d)?|archived|done|finished|bottled|kegged|packaged|ready|drinking|dr[au]nk|on tap|gone|kicked|consumed|fertig)\b/,
  ],
];

export function parseMethod(text: string): Method | null {
  return matchPatterns(METHOD_PATTERNS, text);
}

export function parseStatus(text: string): Status | null {
  return matchPatterns(STATUS_PATTERNS, text);
}

const STYLE_NAMES_BY_WORDS = new Map(STYLES.map(({ name }) => [toWords(name), name]));
const STYLE_CODE_PATTERN = /^[cmx]?\d\d? ?[a-z]? | [cmx]?\d\d?[a-z]$/;
const PLACEHOLDER_STYLE_PATTERN = /^(unknown|none|generic (ale|lager)( profile)?)$/i;

/** Matches on the name alone, because codes differ between editions of the guidelines. */
export function findBuiltInStyleName(text: string): string | undefined {
  const words = toWords(text);
  return (
    STYLE_NAMES_BY_WORDS.get(words) ??
    STYLE_NAMES_BY_WORDS.get(words.replace(STYLE_CODE_PATTERN, ''))
  );
}

/** Returns the built-in name, '' for a program's placeholder, else `text` as a custom style. */
export function normalizeStyleName(text: string): string {
  return findBuiltInStyleName(text) ?? (PLACEHOLDER_STYLE_PATTERN.test(text) ? '' : text);
}

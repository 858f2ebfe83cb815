import { cleanText } from './clean-text';
import { parseQuantity } from './parse-quantity';
import type { RejectedValue } from './source-batch';

/** A parsed JSON object or XML element. Any property can be missing or have any type. */
export type SourceNode = Readonly<Record<string, unknown>>;

export function isSourceNode(value: unknown): value is SourceNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the values of a property that can occur once or several times. */
export function getValues(node: SourceNode, key: string): unknown[] {
  const value = node[key];
  return Array.isArray(value) ? value : [value];
}

export function getChildren(node: SourceNode, key: string): SourceNode[] {
  return getValues(node, key).filter(isSourceNode);
}

/** Returns an empty node when the child is missing. */
export function getChild(node: SourceNode, key: string): SourceNode {
  return getChildren(node, key)[0] ?? {};
}

/** Returns '' when the property is missing or is not a string or a number. */
export function getText(node: SourceNode, key: string): string {
  const [value] = getValues(node, key);
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? cleanText(value).trim() : '';
}

/** Also reads a number stored as text, and ignores its unit. */
export function getNumber(node: SourceNode, key: string): number | null {
  return parseQuantity(getText(node, key))?.value ?? null;
}

/** Programs write 0 for a value that was never entered. */
export function getPositiveNumber(node: SourceNode, key: string): number | null {
  const value = getNumber(node, key);
  return value !== null && value > 0 ? value : null;
}

/** Returns the properties, labelled by `labelsByKey`, whose text is not a number. */
export function findNonNumbers(
  node: SourceNode,
  labelsByKey: Record<string, string>,
): RejectedValue[] {
  return Object.entries(labelsByKey)
    .filter(([key]) => getText(node, key) !== '' && getNumber(node, key) === null)
    .map(([key, label]) => ({ label, text: getText(node, key), reason: 'isn’t a number' }));
}

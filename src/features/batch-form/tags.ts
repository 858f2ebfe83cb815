import { acceptField, type FieldResult, rejectField } from '@/domain/field-parsers';
import { MAX_NAME_LENGTH, MAX_TAGS_PER_BATCH } from '@/domain/limits';
import { getNameKey } from '@/domain/text';

/**
 * Returns `tagNames` plus each comma-separated tag in `text`. A tag that `knownTagNames` has in
 * another case takes that spelling.
 */
export function addTags(
  tagNames: readonly string[],
  text: string,
  knownTagNames: readonly string[],
): FieldResult<string[]> {
  const nextNames = [...tagNames];
  for (const typedName of text.split(',').map((part) => part.trim())) {
    const hasSameKey = (name: string): boolean => getNameKey(name) === getNameKey(typedName);
    if (typedName === '' || nextNames.some(hasSameKey)) continue;
    if (typedName.length > MAX_NAME_LENGTH) {
      return rejectField(`A tag can have up to ${MAX_NAME_LENGTH} characters`);
    }
    nextNames.push(knownTagNames.find(hasSameKey) ?? typedName);
  }
  return nextNames.length <= MAX_TAGS_PER_BATCH
    ? acceptField(nextNames)
    : rejectField(`A batch can have up to ${MAX_TAGS_PER_BATCH} tags`);
}

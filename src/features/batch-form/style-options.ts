import { groupByCategory } from '@/domain/style-categories';
import { findStyle, STYLES } from '@/domain/styles';
import { createQueryMatcher, foldText, getNameKey } from '@/domain/text';

export type StyleOption =
  | { kind: 'category'; name: string }
  | { kind: 'style'; name: string }
  /** The typed text, offered as a new custom style. */
  | { kind: 'custom'; name: string };

const MAX_FREQUENT_COUNT = 4;

/** `usedStyleNames` are the styles in the log, most used first. */
export function buildStyleOptions(query: string, usedStyleNames: readonly string[]): StyleOption[] {
  const customNames = usedStyleNames.filter((name) => !findStyle(name));
  const allNames = [...customNames, ...STYLES.map((style) => style.name)];
  const matchesQuery = createQueryMatcher(query);
  const matchingNames = allNames.filter((name) => {
    const style = findStyle(name);
    return matchesQuery(foldText(style ? `${style.code} ${name} ${style.category}` : name));
  });

  const typedName = query.trim();
  const categories = groupByCategory(matchingNames);
  if (typedName === '' && usedStyleNames.length > 0) {
    categories.unshift({
      name: 'Most brewed',
      styleNames: usedStyleNames.slice(0, MAX_FREQUENT_COUNT),
    });
  }
  const options = categories.flatMap(({ name, styleNames }): StyleOption[] => [
    { kind: 'category', name },
    ...styleNames.map((styleName): StyleOption => ({ kind: 'style', name: styleName })),
  ]);
  const isNewName =
    typedName !== '' && !allNames.some((name) => getNameKey(name) === getNameKey(typedName));
  return isNewName ? [...options, { kind: 'custom', name: typedName }] : options;
}

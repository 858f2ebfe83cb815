import { findStyle, STYLES } from './styles';

const CUSTOM_CATEGORY = 'Your own styles';

export interface StyleCategory {
  name: string;
  styleNames: string[];
}

const CATEGORY_NAMES = [CUSTOM_CATEGORY, ...new Set(STYLES.map((style) => style.category))];

/** Groups style names by category: custom styles first, then in the order of the guidelines. */
export function groupByCategory(styleNames: readonly string[]): StyleCategory[] {
  const categories = new Map(CATEGORY_NAMES.map((name) => [name, [] as string[]]));
  for (const styleName of styleNames) {
    categories.get(findStyle(styleName)?.category ?? CUSTOM_CATEGORY)?.push(styleName);
  }
  return [...categories]
    .map(([name, names]) => ({ name, styleNames: names }))
    .filter((category) => category.styleNames.length > 0);
}

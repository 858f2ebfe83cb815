import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';

import { ImportError } from '../external/import-error';
import { getChildren, isSourceNode, type SourceNode } from '../external/source-node';

const MAX_NESTING_DEPTH = 100;
const TEXT_KEY = '#text';
/** Recipe tags that hold a value. A value tag has children only when it was never closed. */
const VALUE_TAG_PATTERN = /^(EST_\w+|OG|FG|ABV|IBU|DATE|NOTES|TASTE_\w+)$/;
/** As in 'keep <20 C'. The parser would take it for a tag, and lose the text and tags after it. */
const UNESCAPED_LESS_THAN_PATTERN = /<(?=[\s\d.=<-])/g;
/** Unescaped HTML in notes. The parser would move its content out of the notes' text. */
const HTML_TAG_START_PATTERN = /<(?=\/?(?:[abiup]|br|em|strong|span|div|[uo]l|li|h[1-6])[\s/>])/gi;

const parser = new XMLParser({
  ignoreDeclaration: true,
  ignorePiTags: true,
  removeNSPrefix: true,
  parseTagValue: false,
  maxNestedTags: MAX_NESTING_DEPTH,
  jPath: false,
  transformTagName: (tagName) => tagName.toUpperCase(),
  // Programs write HTML entities, such as `&uuml;`, that XML does not declare.
  processEntities: false,
  tagValueProcessor: (_tagName, text) => (text.includes('&') ? decodeHTMLStrict(text) : text),
});

function parseDocument(text: string): SourceNode {
  if (text.includes('<!ENTITY')) {
    throw new ImportError('It defines XML entities, which BeerXML never needs. Export it again.');
  }
  const escapedText = text
    .replace(UNESCAPED_LESS_THAN_PATTERN, '&lt;')
    .replace(HTML_TAG_START_PATTERN, '&lt;');
  try {
    return parser.parse(escapedText) as SourceNode;
  } catch (cause) {
    const message = `Its XML is damaged, cut short, or nested more than ${MAX_NESTING_DEPTH} levels deep. Export it again.`;
    throw new ImportError(message, undefined, { cause });
  }
}

/** Searches every level: the root varies, and an unclosed tag nests the recipes that follow it. */
function findRecipeNodes(node: SourceNode): SourceNode[] {
  return Object.keys(node).flatMap((tagName) =>
    getChildren(node, tagName).flatMap((child) =>
      tagName === 'RECIPE' ? [child, ...findRecipeNodes(child)] : findRecipeNodes(child),
    ),
  );
}

/** Moves the tags that the parser nested inside an unclosed value tag back to `node`. */
function liftNestedTags(node: SourceNode): SourceNode {
  let liftedNode = node;
  for (const [tagName, child] of Object.entries(node)) {
    if (isSourceNode(child) && (TEXT_KEY in child || VALUE_TAG_PATTERN.test(tagName))) {
      liftedNode = { ...liftNestedTags(child), ...liftedNode, [tagName]: child[TEXT_KEY] };
    }
  }
  return liftedNode;
}

export interface RecipeNodes {
  nodes: SourceNode[];
  /** True when the text ends inside its last recipe. */
  isTruncated: boolean;
}

export function readRecipeNodes(text: string): RecipeNodes {
  const nodes = findRecipeNodes(parseDocument(text)).map(liftNestedTags);
  const lastRecipeTag = text.match(/<\/?(\w+:)?RECIPE[\s>]/gi)?.at(-1);
  return { nodes, isTruncated: lastRecipeTag?.startsWith('</') === false };
}

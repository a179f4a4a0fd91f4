import type { ASTNode } from 'react-native-markdown-display';

const SPACE_BEFORE_UNIT = /(\d) (?=(?:dB|k?Hz|h|min|s|m|%)(?!\p{L}))/gu;

/** The plain text of a Markdown node, with a no-break space between a number and its unit. */
export function getNodeText(node: ASTNode): string {
  if (node.type !== 'text') return node.children.map(getNodeText).join('');
  return node.content.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}

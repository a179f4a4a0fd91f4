import type { ASTNode } from 'react-native-markdown-display';

import { TextTable } from '@/design-system/text-table';

import { getNodeText } from './node-text';

/** Keeps a column of short values wide enough for a number and its unit. */
const MIN_COLUMN_LENGTH = 7;

/** A column's share of the width follows its longest word, so that no word is broken. */
function getColumnFlex(cells: string[]): number {
  const words = cells.flatMap((cell) => cell.split(' '));
  return Math.max(MIN_COLUMN_LENGTH, ...words.map((word) => word.length));
}

/** Renders a Markdown `table` node, whose children are its head and its body. */
export function ArticleTable({ node }: { node: ASTNode }) {
  const allRows = node.children
    .flatMap((rowGroup) => rowGroup.children)
    .map((row) => row.children.map(getNodeText));
  const [headings = [], ...rows] = allRows;
  const columnFlexes = headings.map((_, columnIndex) =>
    getColumnFlex(allRows.map((cells) => cells[columnIndex] ?? '')),
  );

  return <TextTable isProse headings={headings} rows={rows} columnFlexes={columnFlexes} />;
}

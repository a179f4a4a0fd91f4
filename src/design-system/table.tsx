import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { KeyValueRow } from './key-value-row';
import { colors, sizes, spacing, type Tone } from './tokens';
import { useIsLargeText } from './use-is-stacked';

type TableColumn = { title: string; /** Relative width; 1 by default. */ flex?: number };
type TableCell = string | { text: string; tone?: Tone };
export type TableRow = { key: string; cells: readonly TableCell[]; isHighlighted?: boolean };

type TableProps = {
  columns: readonly TableColumn[];
  rows: readonly TableRow[];
  /** For cells of words rather than numbers, which read from the left in regular type. */
  isProse?: boolean;
};

/**
 * A full-bleed table whose first column names the row. With large text, more than two columns
 * become one block per row.
 */
export function Table({ columns, rows, isProse = false }: TableProps) {
  const isStacked = useIsLargeText() && columns.length > 2;

  return (
    <View style={styles.table}>
      {!isStacked && (
        <View aria-hidden style={[styles.row, styles.inlineRow, styles.headerRow]}>
          {columns.map(({ title, flex = 1 }, index) => (
            <AppText
              key={index}
              variant="caption"
              color="tertiary"
              align={getAlignment(index, isProse)}
              style={{ flex }}
            >
              {title}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((row) => {
        const cells = resolveCells(columns, row);
        return (
          <View key={row.key} style={[styles.row, row.isHighlighted && styles.highlighted]}>
            {isStacked ? (
              <StackedCells cells={cells} />
            ) : (
              <InlineCells cells={cells} isProse={isProse} />
            )}
          </View>
        );
      })}
    </View>
  );
}

type ResolvedCell = TableColumn & { text: string; tone?: Tone };

function resolveCells(columns: readonly TableColumn[], row: TableRow): ResolvedCell[] {
  return columns.map((column, index) => {
    const cell = row.cells[index] ?? '';
    return { ...column, ...(typeof cell === 'string' ? { text: cell } : cell) };
  });
}

function getAlignment(columnIndex: number, isProse: boolean) {
  return columnIndex === 0 || isProse ? 'left' : 'right';
}

function InlineCells({ cells, isProse }: { cells: ResolvedCell[]; isProse: boolean }) {
  const strongVariant = isProse || cells.length > 3 ? 'captionStrong' : 'label';
  const accessibilityLabel = cells.map(({ title, text }) => `${title} ${text}`.trim()).join(', ');

  return (
    <View accessible aria-label={accessibilityLabel} style={styles.inlineRow}>
      {cells.map(({ text, tone, flex = 1 }, index) => (
        <AppText
          key={index}
          variant={isProse && index > 0 ? 'caption' : strongVariant}
          color={tone ?? (index === 0 ? 'secondary' : 'default')}
          align={getAlignment(index, isProse)}
          isTabular={index > 0 && !isProse}
          style={{ flex }}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

function StackedCells({ cells }: { cells: ResolvedCell[] }) {
  return cells.map(({ title, text, tone }, index) =>
    index === 0 ? (
      <AppText
        key={index}
        role="heading"
        variant="bodyStrong"
        color={tone}
        style={styles.stackedTitle}
      >
        {text}
      </AppText>
    ) : (
      <KeyValueRow key={index} label={title} value={text} tone={tone} />
    ),
  );
}

const styles = StyleSheet.create({
  table: {
    borderTopWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  row: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  headerRow: { alignItems: 'flex-end', paddingVertical: spacing.sm },
  highlighted: { backgroundColor: colors.surfaceSelected },
  stackedTitle: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});

import { Table } from './table';

type TextTableProps = {
  headings: readonly string[];
  rows: readonly (readonly string[])[];
  /** Relative widths, from the first column; 1 where absent. */
  columnFlexes?: readonly number[];
  isProse?: boolean;
};

/** A `Table` of plain strings, whose rows never change order. */
export function TextTable({ headings, rows, columnFlexes = [], isProse }: TextTableProps) {
  return (
    <Table
      columns={headings.map((title, index) => ({ title, flex: columnFlexes[index] }))}
      rows={rows.map((cells, index) => ({ key: String(index), cells }))}
      isProse={isProse}
    />
  );
}

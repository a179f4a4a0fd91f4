import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Papa Parse's own pattern ends in `.*$`, which misses text that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

export type CsvValue = string | number | boolean | null;

/** Maps each column's header to the function that reads its value. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

function formatRecords(records: CsvValue[][]): string {
  return Papa.unparse(records, { newline: LINE_BREAK, escapeFormulae: FORMULA_START });
}

/** Lines to append to the result of `createCsv` with the same `columns`. */
export function createCsvLines<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): string {
  if (rows.length === 0) return '';
  const readers = Object.values(columns);
  const lines = formatRecords(rows.map((row) => readers.map((readValue) => readValue(row))));
  // Unlike +, join copies into one flat string, which frees Papa Parse's fragment for each cell.
  return [LINE_BREAK, lines].join('');
}

/** RFC 4180, with the byte order mark that Excel needs to read UTF-8. */
export function createCsv<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): string {
  return BYTE_ORDER_MARK + formatRecords([Object.keys(columns)]) + createCsvLines(columns, rows);
}

/** ISO 8601 in the site's local time, to the second: 2027-01-08T09:15:52-03:00. */
export function formatIsoTime(epochMs: number, utcOffsetMin: number): string {
  const localTime = new Date(epochMs + utcOffsetMin * 60_000).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(utcOffsetMin) * 60_000).toISOString().slice(11, 16);
  return `${localTime}${utcOffsetMin < 0 ? '-' : '+'}${offset}`;
}

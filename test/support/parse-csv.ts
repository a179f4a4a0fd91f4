import Papa from 'papaparse';

/** Returns one object per data row. Throws on a malformed record. */
export function parseCsv(csv: string): Record<string, string>[] {
  const { data, errors } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  });
  if (errors.length > 0) throw new Error(`malformed CSV: ${JSON.stringify(errors)}`);
  return data;
}

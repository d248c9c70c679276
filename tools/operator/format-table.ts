import Table from 'cli-table3';
import { removeControlCharacters } from './command-line';

export function formatTable(headings: string[], rows: (string | number)[][]): string {
  const table = new Table({ head: headings, style: { head: [], border: [], compact: true } });
  table.push(...rows.map((row) => row.map((cell) => removeControlCharacters(String(cell)))));
  return table.toString();
}

import { readFile } from 'node:fs/promises';

export interface ReportOptions {
  listsErrors: boolean;
}

export async function readJsonLines(filePath: string): Promise<unknown[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n').filter(line => line.trim() !== '');
  return lines.map((line): unknown => JSON.parse(line));
}

export function formatShare<Item>(items: Item[], isCounted: (item: Item) => boolean): string {
  const count = items.filter(isCounted).length;
  return `${((100 * count) / Math.max(1, items.length)).toFixed(1)}% (${count} of ${items.length})`;
}

import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { DateTime } from 'luxon';
import { resolveArgumentPath } from '../../src/commands/runCommand.js';
import type { OutcomeProbabilities } from '../../src/predictions/model/outcomes.js';

/** Days are those of the results files. */
const ZONE = 'Europe/London';

export function parseDayOption(name: string, text: string): DateTime {
  const day = DateTime.fromFormat(text, 'yyyy-MM-dd', { zone: ZONE });
  if (!day.isValid) throw new Error(`--${name} must be a day such as 2019-08-01, received "${text}"`);
  return day;
}

export function formatDay(timeMs: number): string {
  return DateTime.fromMillis(timeMs, { zone: ZONE }).toFormat('yyyy-MM-dd');
}

export function formatProbabilities({ home, draw, away }: OutcomeProbabilities): string[] {
  return [home, draw, away].map(probability => probability.toPrecision(9));
}

export async function writeCsv(path: string, rows: (string | number)[][]): Promise<void> {
  const quoteCell = (cell: string) => (/[",\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
  const outputPath = resolveArgumentPath(path);
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, rows.map(row => `${row.map(String).map(quoteCell).join(',')}\n`).join(''));
}

export async function writeParameters(url: URL, parameters: object): Promise<void> {
  await writeFile(url, `${JSON.stringify(parameters, null, 2)}\n`);
  console.log(`Wrote ${url.pathname}`);
}

/** Runs `run` once and returns its CPU time per item, such as "1.2 µs". */
export function measureCpuTime(itemCount: number, run: () => void): string {
  const start = process.cpuUsage();
  run();
  const { user, system } = process.cpuUsage(start);
  return `${((user + system) / itemCount).toFixed(1)} µs`;
}

import { parseArgs } from 'node:util';
import { resolveArgumentPath } from '../src/commands/runCommand.js';

export type FeedOptions =
  { mode: 'simulator' } | { mode: 'none' } | { mode: 'replay'; path: string; speed: number };

const MAX_SPEED = 6000;

export function parseFeedOptions(args: string[]): FeedOptions {
  const { values } = parseArgs({
    args,
    options: { 'no-simulator': { type: 'boolean' }, replay: { type: 'string' }, speed: { type: 'string' } },
  });
  if (values.replay === undefined) {
    if (values.speed !== undefined) throw new Error('--speed requires --replay FILE');
    return { mode: values['no-simulator'] ? 'none' : 'simulator' };
  }
  const speed = Number(values.speed ?? 1);
  if (!(speed >= 1 && speed <= MAX_SPEED)) {
    throw new Error(`--speed must be a number from 1 to ${MAX_SPEED}, received "${values.speed}"`);
  }
  return { mode: 'replay', path: resolveArgumentPath(values.replay), speed };
}

import type { MatchTime } from '../timeline/matchClock.js';
import { NUMBER_BY_WORD } from './words.js';

const listFormat = new Intl.ListFormat('en-GB');
const ordinalRules = new Intl.PluralRules('en-GB', { type: 'ordinal' });
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = { one: 'st', two: 'nd', few: 'rd' };

/** Makes text from the feed literal in markdown, also at the start of a line ("1. FC Köln"). */
export function escapeMarkdown(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>#|~&]|^[-+=]|(?<=^\d+)[.)]/g, '\\$&');
}

export function formatBold(text: string | number): string {
  return `**${text}**`;
}

export function formatList(items: string[]): string {
  return listFormat.format(items);
}

export function formatOrdinal(value: number): string {
  return `${value}${ORDINAL_SUFFIXES[ordinalRules.select(value)] ?? 'th'}`;
}

/** An undecided outcome never reads as 0% or 100%. */
export function formatPercent(probability: number): string {
  const percent = Math.round(100 * probability);
  if (percent < 1) return 'under 1%';
  return percent > 99 ? 'over 99%' : `${percent}%`;
}

export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${count === 0 ? 'no' : count} ${count === 1 ? singular : plural}`;
}

/** Writes a number up to ten as a word. */
export function spellNumber(value: number): string {
  const word = [...NUMBER_BY_WORD.keys()].find(candidate => NUMBER_BY_WORD.get(candidate) === value);
  return value <= 10 && word ? word : String(value);
}

export function formatScore(first: number, second: number): string {
  return `${first}–${second}`;
}

/** "in the 67th minute", "in first-half stoppage time". */
export function describeMinute({ minute, addedMinute }: MatchTime): string {
  if (addedMinute === 0) return `in the ${formatOrdinal(Math.max(minute, 1))} minute`;
  return minute === 45 ? 'in first-half stoppage time' : 'in stoppage time';
}

export function formatPossessive(name: string): string {
  return name.endsWith('s') ? `${name}’` : `${name}’s`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export type OptionalSentence = string | false | null | undefined;

export function joinSentences(sentences: OptionalSentence[]): string {
  return sentences.filter(Boolean).join(' ');
}

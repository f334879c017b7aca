import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EXAMPLE_LEAGUES, scoreDrafts } from '../../evaluation/scoreDrafts.js';
import { alertDraftSchema } from '../../src/alerts/schemas.js';
import { draftAlert } from '../../src/drafts/draftAlert.js';
import { BASE_LEXICON } from '../../src/drafts/lexicon.js';

const DEVELOPMENT_EXAMPLES = new URL(
  '../../evaluation/language/alert-drafts-development.jsonl',
  import.meta.url,
);

const readPrompt = (prompt: string) => draftAlert(prompt, EXAMPLE_LEAGUES);

test('drafts every development example exactly', async () => {
  const outcomes = await scoreDrafts(fileURLToPath(DEVELOPMENT_EXAMPLES));

  expect(outcomes.filter(outcome => !outcome.isExact).map(outcome => outcome.prompt)).toEqual([]);
});

describe('unsupported phrases', () => {
  test.each([
    ['an unknown stat', '8 corners and 3 offsides', '3 offsides'],
    ['a named player', '8 corners and Kane scores', 'Kane scores'],
    ['an approximated stat', '5 yellow cards', 'yellow cards'],
    ['a league that is not stored', '8 corners in the Eredivisie', 'Eredivisie'],
    [
      'a window over 30 minutes',
      'a red card and 5 corners in the last 40 minutes',
      '5 corners in the last 40 minutes',
    ],
    ['a cooldown under 5 minutes', '8 corners, cooldown 2 minutes', 'cooldown 2 minutes'],
    ['a minute range that ends before it starts', '8 corners after 70 before 60', 'before 60'],
    ['"or" mixed with "and"', '2 goals and 8 corners or 20 shots', '20 shots'],
    ['a time on one alternative only', '3 goals before 30 or a red card', 'before 30'],
    ['a fall', '8 corners and pressure drops by 20 in 5 minutes', 'pressure drops by 20 in 5 minutes'],
    ['a seventh condition', '1 goal, 2 cards, 3 saves, 4 corners, 5 shots, 6 fouls, 7 attacks', '7 attacks'],
  ])('lists %s and drafts the rest', (_description, prompt, phrase) => {
    expect(readPrompt(prompt)).toEqual({ draft: expect.anything(), unsupportedPhrases: [phrase] });
  });

  test('quotes the whole prompt when it has no condition', () => {
    expect(readPrompt('after 70')).toEqual({ draft: null, unsupportedPhrases: ['after 70'] });
  });
});

test('writes a score state on its own as a condition too', () => {
  expect(readPrompt('the favourite is losing').draft).toMatchObject({
    scoreState: 'favTrailing',
    conditions: [{ metric: 'goals', side: 'underdog', op: 'gte', value: 1, relativeToOpponent: true }],
  });
});

test('keeps a score state that is one alternative as a condition', () => {
  expect(readPrompt('a red card or the home team is losing').draft).toMatchObject({
    scoreState: 'any',
    logic: 'any',
    conditions: [{ metric: 'redCards' }, { metric: 'goals', side: 'away', relativeToOpponent: true }],
  });
});

test.each([
  ['a team piling on the pressure late', 'Late pressure'],
  ['favourite trailing with pressure of 70', 'Favourite trailing, pressure'],
  ['home has 5 corners or 10 shots', 'Home corners or shots'],
  ['no shot on target for 20 minutes', 'No shots on target'],
])('names "%s" "%s"', (prompt, name) => {
  expect(readPrompt(prompt).draft?.name).toBe(name);
});

describe('any text gives a valid draft or null with a reason', () => {
  const word = fc.constantFrom(...BASE_LEXICON.words);
  const commonWord = fc.constantFrom(
    ...'goals pressure home they or and , no by up in last minutes after - + %'.split(' '),
  );
  const number = fc.oneof(fc.nat(130), fc.double({ min: 0, max: 2000, noNaN: true })).map(String);
  const sentence = fc.array(fc.oneof(word, commonWord, commonWord, number), { minLength: 1, maxLength: 16 });

  test.each([
    ['arbitrary Unicode', fc.string({ unit: 'binary', minLength: 1, maxLength: 200 })],
    ['shuffled vocabulary', sentence.map(words => words.join(' '))],
  ])('%s', (_description, promptArbitrary) => {
    const property = fc.property(promptArbitrary, prompt => {
      const { draft, unsupportedPhrases } = readPrompt(prompt);

      if (draft) expect(alertDraftSchema.parse(draft)).toEqual(draft);
      else expect(unsupportedPhrases).not.toEqual([]);
      for (const phrase of unsupportedPhrases) expect(prompt).toContain(phrase);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

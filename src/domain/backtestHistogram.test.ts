import { binTriggerMinutes } from './backtestHistogram';

const createCounts = countsByMinute =>
  Array.from({ length: 121 }, (_, minute) => countsByMinute[minute] ?? 0);

test('no triggers give no bins', () => {
  expect(binTriggerMinutes(createCounts({}))).toEqual([]);
});

test('the whole match fits in 13 bins that keep every trigger', () => {
  const bins = binTriggerMinutes(createCounts({ 0: 1, 45: 2, 120: 4 }));

  expect(bins).toHaveLength(13);
  expect(bins.reduce((sum, bin) => sum + bin.count, 0)).toBe(7);
});

test('only the bins close to the tallest are busy', () => {
  const bins = binTriggerMinutes(createCounts({ 60: 10, 61: 8, 62: 7 }));

  expect(bins.map(bin => bin.isBusy)).toEqual([true, true, false]);
});

import { getMatchAxis, toPlayingMinute } from './matchAxis';

const firstHalf = [
  { minute: 44, addedMinute: 0, playingMinute: 44 },
  { minute: 45, addedMinute: 3, playingMinute: 48 },
];

test('45+3 comes directly before 46', () => {
  expect(toPlayingMinute(firstHalf, { minute: 45, addedMinute: 3 })).toBe(48);
  expect(toPlayingMinute(firstHalf, { minute: 46, addedMinute: 0 })).toBe(49);
});

test('the axis spans 90 minutes plus the stoppage time so far', () => {
  expect(getMatchAxis(firstHalf)).toEqual({ endMinute: 90, length: 93, halfTime: 48 });
});

test('the axis grows to 120 minutes in extra time', () => {
  const points = [...firstHalf, { minute: 95, addedMinute: 0, playingMinute: 102 }];

  expect(getMatchAxis(points)).toMatchObject({ endMinute: 120, length: 127 });
});

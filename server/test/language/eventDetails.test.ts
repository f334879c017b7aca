import { expect, test } from 'vitest';
import { getPlayerName, isPenalty } from '../../src/language/eventDetails.js';

test.each([
  ['H. Kane (penalty)', 'H. Kane'],
  ['Penalty', ''],
])('a goal with the detail "%s" is a penalty by "%s"', (detail, playerName) => {
  const goal = { minute: 23, addedMinute: 0, type: 'goal', side: 'home', detail };

  expect([isPenalty(goal), getPlayerName(goal)]).toEqual([true, playerName]);
});

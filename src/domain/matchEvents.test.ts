import { describeEvents } from './matchEvents';

const goal = { minute: 10, addedMinute: 0, type: 'goal', side: 'home', detail: 'A. Smith' } as const;

test.each([
  ['goal', 'A. Smith', { kind: 'goal', subject: 'A. Smith' }],
  ['goal', 'A. Smith (penalty)', { kind: 'penaltyGoal', subject: 'A. Smith' }],
  ['goal', 'A. Smith (own goal)', { kind: 'ownGoal', subject: 'A. Smith' }],
  ['card', 'Yellow card: A. Smith', { kind: 'yellowCard', subject: 'A. Smith' }],
  ['card', 'Second yellow: A. Smith', { kind: 'secondYellowCard', subject: 'A. Smith' }],
  ['card', 'Red card: A. Smith', { kind: 'redCard', subject: 'A. Smith' }],
  ['card', 'Redmond', { kind: 'yellowCard', subject: 'Redmond' }],
  ['sub', 'A. Smith for B. Ford', { kind: 'substitution', subject: 'A. Smith', replacedPlayer: 'B. Ford' }],
  ['var', 'Goal ruled out for offside', { kind: 'videoReview', subject: 'Goal ruled out for offside' }],
] as const)('reads the %s detail "%s"', (type, detail, expectedFields) => {
  expect(describeEvents([{ ...goal, type, detail }], { home: 0, away: 0 })).toMatchObject([expectedFields]);
});

test('gives each goal the score after it', () => {
  const events = describeEvents([goal, { ...goal, side: 'away' }], { home: 1, away: 1 });

  expect(events.map(event => event.scoreAfter)).toEqual([
    { home: 1, away: 0 },
    { home: 1, away: 1 },
  ]);
});

test('gives no running score when the goals do not add up to the score', () => {
  expect(describeEvents([goal], { home: 2, away: 0 })[0]?.scoreAfter).toBeUndefined();
});

import { getSelectableTimes } from './quietHours';

test('one end cannot take the time of the other', () => {
  expect(getSelectableTimes('23:00', '07:30')).not.toContain('07:30');
});

test('a stored time between the half hours stays selectable, in order', () => {
  expect(getSelectableTimes('00:45', '07:30').slice(0, 4)).toEqual(['00:00', '00:30', '00:45', '01:00']);
});

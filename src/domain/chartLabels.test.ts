import { separateLabels } from './chartLabels';

test('overlapping labels are moved minGap apart', () => {
  expect(separateLabels([{ y: 52 }, { y: 50 }, { y: 90 }], 10, 100)).toEqual([
    { y: 50 },
    { y: 60 },
    { y: 90 },
  ]);
});

test('no label exceeds maxY', () => {
  expect(separateLabels([{ y: 100 }, { y: 100 }], 10, 100)).toEqual([{ y: 90 }, { y: 100 }]);
});

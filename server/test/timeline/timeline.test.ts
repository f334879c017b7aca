import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTimeline } from '../../src/timeline/buildTimeline.js';
import { packClock, packSeries, unpackTimeline } from '../../src/timeline/packing.js';
import { findStat, hasKnownValue, STAT_NAMES } from '../../src/timeline/timeline.js';
import { createSnapshot } from '../support/feed.js';

const getHomePressure = snapshots =>
  findStat(buildTimeline(snapshots), 'pressure', 'home', snapshots.length - 1);

test('playing minutes count stoppage time and order 45+3 before 46', () => {
  const timeline = buildTimeline([46, '45+3', 45, '90+2', 91].map(time => createSnapshot(time)));

  expect([...timeline.playingMinutes]).toEqual([45, 48, 49, 95, 96]);
});

test('pressure sums the points of the last 10 playing minutes', () => {
  const snapshots = [
    createSnapshot(20, { shotsOn: 5 }),
    createSnapshot(30, { shotsOn: 6, shotsOff: 1, corners: 1, dangerousAttacks: 4 }),
  ];

  expect(getHomePressure(snapshots)).toBe(14 + 9 + 7 + 4 * 3.5);
});

test('pressure stops at 100', () => {
  expect(getHomePressure([createSnapshot(10, { shotsOn: 9 })])).toBe(100);
});

test('pressure is scaled up when the feed has no dangerous attacks', () => {
  expect(getHomePressure([createSnapshot(10, { shotsOn: 1, dangerousAttacks: undefined })])).toBe(29);
});

test('pressure is unknown when the feed has only corners', () => {
  expect(
    getHomePressure([{ minute: 10, addedMinute: 0, home: { corners: 3 }, away: { corners: 0 } }]),
  ).toBeNull();
});

test('the two sides’ momentum mirrors each other', () => {
  const { momentum } = buildTimeline([createSnapshot(10, { shotsOn: 2 }, { corners: 1 })]).stats;

  expect([momentum.home[0], momentum.away[0]]).toEqual([21, -21]);
});

test('unpacking a packed timeline gives the same timeline', () => {
  const statsArbitrary = fc.record({ goals: fc.nat(20), corners: fc.nat(9999) }, { requiredKeys: [] });
  const snapshotArbitrary = fc.record({
    minute: fc.nat(120),
    addedMinute: fc.constant(0),
    home: statsArbitrary,
    away: statsArbitrary,
  });
  const property = fc.property(fc.array(snapshotArbitrary, { minLength: 1 }), snapshots => {
    const timeline = buildTimeline(snapshots);
    const names = STAT_NAMES.filter(name => hasKnownValue(timeline.stats[name]));
    const packed = Buffer.concat([
      packClock(timeline),
      ...names.map(name => packSeries(timeline.stats[name])),
    ]);

    expect(unpackTimeline(packed, names)).toEqual(timeline);
  });
  fc.assert(property, { seed: 1 });
});

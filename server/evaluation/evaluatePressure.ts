import { resolveArgumentPath, runCommand } from '../src/commands/runCommand.js';
import { readTimelineFile } from '../src/feed/readTimelineFile.js';
import { buildTimeline } from '../src/timeline/buildTimeline.js';
import { readValue, TEAM_SIDES, type TeamSide, type Timeline } from '../src/timeline/timeline.js';

const HORIZON_MINUTES = 10;
const BAND_STARTS = [0, 20, 35, 50, 70, 85];

const bands = BAND_STARTS.map(start => ({ start, sampleCount: 0, goalCount: 0 }));

/** Counts every minute that has a full horizon before and after it. */
function countSamples({ playingMinutes, stats }: Timeline, side: TeamSide): void {
  playingMinutes.forEach((playingMinute, index) => {
    const endIndex = playingMinutes.indexOf(playingMinute + HORIZON_MINUTES);
    const band = bands.findLast(({ start }) => readValue(stats.pressure[side], index) >= start);
    if (!band || endIndex < 0 || playingMinute < HORIZON_MINUTES) return;
    band.sampleCount++;
    if (readValue(stats.goals[side], endIndex) > readValue(stats.goals[side], index)) band.goalCount++;
  });
}

await runCommand(async () => {
  const fileNames = process.argv.slice(2);
  if (fileNames.length === 0) throw new Error('Usage: evaluate:pressure FILE... (.ndjson or .ndjson.gz)');
  for (const fileName of fileNames) {
    for await (const row of readTimelineFile(resolveArgumentPath(fileName))) {
      if (!('record' in row)) throw new Error(`${fileName}: line ${row.lineNumber}: ${row.skipReason}`);
      const timeline = buildTimeline(row.record.snapshots ?? []);
      for (const side of TEAM_SIDES) countSamples(timeline, side);
    }
  }
  console.table(
    bands.map(({ start, sampleCount, goalCount }) => ({
      'pressure from': start,
      'team-minutes': sampleCount,
      [`scored within ${HORIZON_MINUTES} min`]:
        sampleCount > 0 ? `${((100 * goalCount) / sampleCount).toFixed(1)}%` : '',
    })),
  );
});

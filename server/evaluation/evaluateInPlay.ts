import { parseArgs } from 'node:util';
import { runCommand } from '../src/commands/runCommand.js';
import { getOutcome } from '../src/predictions/model/outcomes.js';
import { IN_PLAY_PARAMETERS, type InPlayParameters } from '../src/predictions/model/parameters.js';
import { computeWinProbability, getSnapshotProbabilities } from '../src/predictions/model/winProbability.js';
import { getMatchTime } from '../src/timeline/timeline.js';
import { formatProbabilities, measureCpuTime, writeCsv } from './predictions/commandLine.js';
import { groupBy } from './predictions/dataset.js';
import heldOutParameters from './predictions/heldOutParameters.json' with { type: 'json' };
import { formatScores } from './predictions/scores.js';
import { readTimelineMatches, type TimelineMatch } from './predictions/timelineMatches.js';

/** A league that the production coefficients were fitted on is scored with ones fitted on the other leagues. */
const HELD_OUT_PARAMETERS = new Map<string, InPlayParameters>(Object.entries(heldOutParameters));

function predictSnapshots(match: TimelineMatch) {
  const { forecast, timeline, leagueId } = match;
  const parameters = HELD_OUT_PARAMETERS.get(leagueId) ?? IN_PLAY_PARAMETERS;
  return [...timeline.minutes.keys()].flatMap(index => {
    const probabilities = getSnapshotProbabilities(forecast, timeline, index, parameters);
    return probabilities ? { match, probabilities, ...getMatchTime(timeline, index) } : [];
  });
}

function printScores(predictions: ReturnType<typeof predictSnapshots>): void {
  const scored = predictions.flatMap(({ match, probabilities, addedMinute }) =>
    match.result && addedMinute === 0
      ? { leagueId: match.leagueId, probabilities, outcome: getOutcome(match.result.goals) }
      : [],
  );
  console.log(formatScores('Guru, snapshots with addedMinute 0', scored));
  for (const [leagueId, leagueScored] of groupBy(scored, prediction => prediction.leagueId)) {
    const source = HELD_OUT_PARAMETERS.has(leagueId) ? 'fitted without it' : 'of production';
    console.log(formatScores(`  ${leagueId} (coefficients ${source})`, leagueScored));
  }
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  const matches = await readTimelineMatches(positionals);
  const predictions = matches.flatMap(predictSnapshots);
  printScores(predictions);
  const cpuTime = measureCpuTime(predictions.length, () => {
    for (const { forecast, timeline } of matches) computeWinProbability(forecast, timeline);
  });
  console.log(`CPU time per snapshot: ${cpuTime}`);
  if (values.output === undefined) return;
  await writeCsv(values.output, [
    ['matchId', 'minute', 'addedMinute', 'pHome', 'pDraw', 'pAway'],
    ...predictions.map(({ match, minute, addedMinute, probabilities }) => [
      match.id,
      minute,
      addedMinute,
      ...formatProbabilities(probabilities),
    ]),
  ]);
});

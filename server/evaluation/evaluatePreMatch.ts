import { parseArgs } from 'node:util';
import { runCommand } from '../src/commands/runCommand.js';
import { createPrediction } from '../src/predictions/createPrediction.js';
import { fromProbabilityFields } from '../src/predictions/model/outcomes.js';
import {
  formatDay,
  formatProbabilities,
  measureCpuTime,
  parseDayOption,
  writeCsv,
} from './predictions/commandLine.js';
import { forecastDataset, readDataset, type DatasetMatch } from './predictions/dataset.js';
import { formatPreMatchReport, scoreForecasts } from './predictions/preMatchScores.js';

function predictMatches(matches: DatasetMatch[], isTarget: (match: DatasetMatch) => boolean) {
  return forecastDataset(matches, isTarget).map(({ fixture, forecast }) => ({
    fixture,
    forecast,
    prediction: createPrediction(forecast, null, { home: fixture.homeName, away: fixture.awayName }),
  }));
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { from: { type: 'string' }, to: { type: 'string' }, output: { type: 'string' } },
    allowPositionals: true,
  });
  const fromMs = values.from ? parseDayOption('from', values.from).toMillis() : -Infinity;
  const toMs = values.to ? parseDayOption('to', values.to).endOf('day').toMillis() : Infinity;
  const matches = await readDataset(positionals);
  const predictions = predictMatches(matches, ({ kickoffMs }) => kickoffMs >= fromMs && kickoffMs <= toMs);
  if (predictions.length === 0) throw new Error('No match kicks off between --from and --to');

  console.log(formatPreMatchReport(scoreForecasts(predictions)));
  const cpuTime = measureCpuTime(matches.length, () => predictMatches(matches, () => true));
  console.log(`CPU time per prediction, with its rating update and rationale: ${cpuTime}`);
  if (values.output === undefined) return;
  await writeCsv(values.output, [
    ['date', 'home', 'away', 'pHome', 'pDraw', 'pAway'],
    ...predictions.map(({ fixture, prediction }) => [
      formatDay(fixture.kickoffMs),
      fixture.homeName,
      fixture.awayName,
      ...formatProbabilities(fromProbabilityFields(prediction)),
    ]),
  ]);
});

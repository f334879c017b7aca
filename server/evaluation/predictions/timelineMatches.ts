import type { Forecast } from '../../src/predictions/model/forecast.js';
import type { Timeline } from '../../src/timeline/timeline.js';
import { forecastDataset, readDataset, type DatasetMatch } from './dataset.js';

export interface TimelineMatch extends DatasetMatch {
  timeline: Timeline;
  forecast: Forecast;
}

/** The timeline files' matches, each with its walk-forward forecast from all of the files' earlier results. */
export async function readTimelineMatches(paths: string[]): Promise<TimelineMatch[]> {
  const forecasts = forecastDataset(await readDataset(paths), match => match.timeline !== null);
  if (forecasts.length === 0) throw new Error('Expected at least one timeline file (.ndjson or .ndjson.gz)');
  return forecasts.flatMap(({ fixture, forecast }) =>
    fixture.timeline ? { ...fixture, timeline: fixture.timeline, forecast } : [],
  );
}

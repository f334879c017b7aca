import { listStaleLeagues } from '../src/predictions/leagueModels.js';
import { refreshPredictionsTask } from '../src/predictions/tasks.js';
import type { Services } from '../src/services.js';
import type { Feed } from './feed.js';
import type { FeedOptions } from './options.js';
import { createReplayFeed } from './replayFeed.js';
import { createSimulatorFeed } from './simulator/simulatorFeed.js';
import { assertNotSimulated, hasRealMatches } from './simulator/state.js';

const createIdleFeed = (description: string): Feed => ({ description, advanceTo: () => Promise.resolve() });

/** Without this, the first requests after an import would find no predictions and no `winProbability`. */
async function predictImportedMatches(services: Services): Promise<void> {
  if ((await listStaleLeagues(services.database)).length === 0) return;
  console.log('Computing predictions for the imported matches...');
  await refreshPredictionsTask.run(services, {});
}

export async function createFeed(services: Services, options: FeedOptions): Promise<Feed> {
  if (options.mode === 'simulator' && !(await hasRealMatches(services.database))) {
    return createSimulatorFeed(services);
  }
  if (options.mode === 'replay') await assertNotSimulated(services.database);
  await predictImportedMatches(services);
  switch (options.mode) {
    case 'replay':
      return createReplayFeed(services, options.path, options.speed);
    case 'none':
      return createIdleFeed('none added (--no-simulator)');
    case 'simulator':
      return createIdleFeed('none added: the simulator is off because this database holds real matches');
  }
}

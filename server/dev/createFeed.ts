import type { Services } from '../src/services.js';
import type { Feed } from './feed.js';
import type { FeedOptions } from './options.js';
import { createReplayFeed } from './replayFeed.js';
import { createSimulatorFeed } from './simulator/simulatorFeed.js';
import { assertNotSimulated, hasRealMatches } from './simulator/state.js';

const createIdleFeed = (description: string): Feed => ({ description, advanceTo: () => Promise.resolve() });

export async function createFeed(services: Services, options: FeedOptions): Promise<Feed> {
  switch (options.mode) {
    case 'none':
      return createIdleFeed('none added (--no-simulator)');
    case 'replay':
      await assertNotSimulated(services.database);
      return createReplayFeed(services, options.path, options.speed);
    case 'simulator':
      return (await hasRealMatches(services.database))
        ? createIdleFeed('none added: the simulator is off because this database holds real matches')
        : createSimulatorFeed(services);
  }
}

import type { Handler } from './fakeApi';
import { createAccountHandlers } from './handlers/account';
import { createAlertHandlers, createPreviewHandler } from './handlers/alerts';
import { leagueHandlers } from './handlers/leagues';
import { createMatchHandlers } from './handlers/matches';
import { signInHandlers } from './handlers/signIn';
import { createTriggerHandlers } from './handlers/triggers';

/** What the fake answers in every screen test, unless the test adds its own handler for the route. */
export function createDefaultHandlers(): Handler[] {
  return [
    ...createMatchHandlers(),
    ...signInHandlers,
    ...createAccountHandlers(),
    ...createAlertHandlers(),
    createPreviewHandler(),
    ...createTriggerHandlers(),
    ...leagueHandlers,
  ];
}

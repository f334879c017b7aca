import type { Handler } from './fakeApi';

/** What the fake answers in every screen test, unless the test adds its own handler for the route. */
export function createDefaultHandlers(): Handler[] {
  return [];
}

import { expect, test } from 'vitest';
import { createUser } from '../support/users.js';
import { BACKTEST_RANGE, buildAppWithPopulatedUser, DISCOUNT_CODE, PURCHASE_TOKEN } from './populatedUser.js';
import { findRowsContaining } from './tableScan.js';

/** Valid bodies, so that these requests get past validation to the ownership check. */
const BODIES = {
  'PATCH /account': { timeZone: 'Europe/London', followedLeagueIds: ['eng-1'] },
  'PATCH /alerts/{id}': { name: 'Renamed', active: false },
  'POST /alerts/{id}/backtest': BACKTEST_RANGE,
  'POST /chat-messages/{id}/report': { reason: 'wrong' },
  'POST /codes/validate': { code: DISCOUNT_CODE },
  'POST /matches/{id}/chat': { text: 'Why?' },
  'POST /purchases': { store: 'google', receipt: PURCHASE_TOKEN },
};

const OPEN_ROUTE_PATTERN = /^\/(auth\/(?!sign-out)|health$|store-notifications\/)/;

function listOperations(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [] }]) => ({
      method: method.toUpperCase(),
      path,
      idParameters: parameters.filter(parameter => parameter.in === 'query' && parameter.name.endsWith('Id')),
    })),
  );
}

/** Every operation, with each of `resourceIds` in each id parameter. */
function buildRequests(app, resourceIds: string[]) {
  return listOperations(app).flatMap(({ method, path, idParameters }) => {
    const queries = ['', ...idParameters.flatMap(({ name }) => resourceIds.map(id => `?${name}=${id}`))];
    const pathIds = path.startsWith('/matches/') ? ['match-1'] : resourceIds;
    const urls = new Set(pathIds.flatMap(id => queries.map(query => path.replace('{id}', id) + query)));
    return [...urls].map(url => ({ method, url, body: BODIES[`${method} ${path}`] }));
  });
}

/** Each request comes from a new user, because some of them end the session. */
async function callEveryRouteAsOtherUsers(context, resourceIds: string[]) {
  const responses = [];
  for (const { method, url, body } of buildRequests(context.app, resourceIds)) {
    const otherUser = await createUser(context, { tier: 'guru' });
    const response = await otherUser.request(method, url, body);
    responses.push({ request: `${method} ${url}`, statusCode: response.statusCode, body: response.body });
  }
  return responses;
}

test('no route returns another user’s data', async () => {
  const { context, resourceIds, privateValues } = await buildAppWithPopulatedUser();

  const responses = await callEveryRouteAsOtherUsers(context, resourceIds);

  // An error message may repeat the id that the request named.
  const leaks = responses.filter(({ statusCode, body }) =>
    [...privateValues, ...(statusCode < 400 ? resourceIds : [])].some(value => body.includes(value)),
  );
  expect(leaks).toEqual([]);
});

test('a path that names another user’s resource answers 404', async () => {
  const { context, resourceIds } = await buildAppWithPopulatedUser();

  const responses = await callEveryRouteAsOtherUsers(context, resourceIds);

  const ownedPathResponses = responses.filter(({ request }) =>
    resourceIds.some(id => request.includes(`/${id}`)),
  );
  expect(new Set(ownedPathResponses.map(response => response.statusCode))).toEqual(new Set([404]));
});

test('no route changes another user’s rows', async () => {
  const { context, user, resourceIds } = await buildAppWithPopulatedUser();
  // Another user's upload of the owner's receipt re-reads the store, which sets this column to the current time.
  await context.database.query('update subscriptions set checked_at = $1', [context.clock.now()]);
  const rowsBefore = await findRowsContaining(context.database, [user.id]);

  await callEveryRouteAsOtherUsers(context, resourceIds);

  expect(await findRowsContaining(context.database, [user.id])).toEqual(rowsBefore);
});

test('every route outside sign-in, health and store notifications needs a token', async () => {
  const { context } = await buildAppWithPopulatedUser();
  const operations = listOperations(context.app).filter(({ path }) => !OPEN_ROUTE_PATTERN.test(path));

  const responses = await Promise.all(
    operations.map(({ method, path }) => context.app.inject({ method, url: path })),
  );

  expect(operations.filter((_operation, index) => responses[index].statusCode !== 401)).toEqual([]);
});

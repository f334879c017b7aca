import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createLocalIdentityProviders } from '../../dev/standIns/identityProviders.js';
import { fakeStoreClients } from '../../dev/standIns/stores.js';
import { createAlert, listTriggers } from '../support/alerts.js';
import { createFeedMatch, createSnapshot, sendSnapshot } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';
import { countNodes, createMutationArbitrary, malformedTextArbitrary } from './malformedValues.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 10);

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const OPERATIONS = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({ parameters: [], ...operation, method, path })),
);

const RULE = {
  conditions: [{ metric: 'corners', side: 'either', op: 'gte', value: 1, windowMin: 10 }],
  logic: 'all',
  minuteFrom: 0,
  minuteTo: 90,
  scoreState: 'any',
  leagueIds: ['eng-1'],
  cooldownMin: 10,
};
const DRAFT = { name: 'Corners', ...RULE };
const BACKTEST_SCOPE = {
  from: '2026-03-01',
  to: '2026-03-14',
  leagueIds: ['eng-1'],
  timeZone: 'Europe/London',
};

const FEED_MATCH = createFeedMatch({
  league: {
    id: 'eng-1',
    name: 'Premier League',
    country: 'England',
    pointsAdjustments: [{ teamId: 'arsenal', points: -3 }],
  },
  round: 30,
  homeScore: 1,
  awayScore: 0,
  market: { home: 2, draw: 3, away: 4 },
  snapshots: [createSnapshot(20, { goals: 1 })],
  events: [{ minute: 10, type: 'goal', side: 'home', detail: 'Penalty' }],
});

/** By operation id. An operation without a documented body gets mutations of an empty object. */
const VALID_BODIES = {
  requestMagicLink: { email: 'fan@example.com' },
  inspectMagicLink: { token: 'token' },
  verifyMagicLink: { email: 'fan@example.com', code: '123456' },
  signInWithApple: { identityToken: 'a.b.c', authorizationCode: 'code', nonce: 'nonce' },
  signInWithGoogle: { identityToken: 'a.b.c' },
  ingestMatches: { matches: [FEED_MATCH] },
  updateAccount: {
    pushDeviceId: 'fcm:device',
    quietStart: '22:00',
    quietEnd: '07:00',
    timeZone: 'Europe/London',
    followedLeagueIds: ['eng-1'],
  },
  recordPurchase: { store: 'google', receipt: 'receipt' },
  validateDiscountCode: { code: 'CODE' },
  createAlert: DRAFT,
  updateAlert: DRAFT,
  previewAlert: RULE,
  askQuestion: { text: 'Who will win?' },
  reportAnswer: { reason: 'wrong' },
  draftAlert: { prompt: '3 corners in 10 minutes' },
  backtestAlert: BACKTEST_SCOPE,
  backtestDraft: { ...BACKTEST_SCOPE, draft: DRAFT },
};

/** Unlike encodeURIComponent, it accepts a lone surrogate, which it writes as invalid UTF-8. */
function encodeComponent(text: string) {
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

const { identityProviders } = await createLocalIdentityProviders();

/** By the path's first segment, a function that creates the resource which `{id}` names. */
const RESOURCE_FACTORIES = {
  triggers: async user => (await listTriggers(user))[0],
  backtests: async user => (await user.request('POST', '/backtests', VALID_BODIES.backtestDraft)).json(),
  'chat-messages': async user =>
    (await user.request('POST', '/matches/match-1/chat', VALID_BODIES.askQuestion)).json().messages.at(-1),
};

async function buildTarget({ method, path, parameters, security }) {
  const context = await buildTestApp({ identityProviders, storeClients: fakeStoreClients });
  const user = await createUser(context, { tier: 'guru' });
  const alert = await createAlert(user);
  const match = await sendSnapshot(context, 10, { goals: 1 });
  const resourceName = path.split('/')[1];
  const { id } =
    (await RESOURCE_FACTORIES[resourceName]?.(user)) ?? (resourceName === 'alerts' ? alert : match);
  const validParameters = { id, store: 'google', league: 'eng-1', alertId: alert.id };
  const tokens = { ...context, sessionToken: user.token };
  const token = tokens[Object.keys(security?.[0] ?? {})[0]];

  async function sendRequest(payload?: string, parameterOverrides = {}) {
    const values = { ...validParameters, ...parameterOverrides };
    const query = parameters
      .filter(parameter => parameter.in === 'query' && parameter.name in values)
      .map(({ name }) => `${name}=${encodeComponent(values[name])}`);
    const url = `${path.replace(/{(\w+)}/g, (_, name) => encodeComponent(values[name]))}?${query.join('&')}`;
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    // A quota, a rate limit or the stored version of the match would otherwise end the request early.
    await context.database.query(
      `delete from daily_usage; delete from rate_limit_counters; update backtests set status = 'failed';
       update matches set updated_at = '2026-01-01'`,
    );
    return context.app.inject({ method, url, headers, payload });
  }
  return sendRequest;
}

function assertNoServerError(arbitrary, fieldCount: number, sendRequest) {
  const property = fc.asyncProperty(arbitrary, async input => {
    const response = await sendRequest(input);
    expect(response.statusCode, response.body).toBeLessThan(500);
  });
  return fc.assert(property, { seed: SEED, numRuns: fieldCount * RUNS_PER_FIELD, endOnFailure: true });
}

describe.each(OPERATIONS)('$method $path', operation => {
  const { method, operationId, parameters, requestBody } = operation;
  const validBody = VALID_BODIES[operationId] ?? {};

  test('malformed input causes no server error', { timeout: 600_000 }, async () => {
    const sendRequest = await buildTarget(operation);
    const validPayload = JSON.stringify(validBody);
    if (requestBody) {
      // Mutations of a body that is already invalid would never reach the handler.
      expect((await sendRequest(validPayload)).body).not.toContain('validation_failed');
    }

    for (const { name } of parameters) {
      await assertNoServerError(malformedTextArbitrary, 3, text =>
        sendRequest(validPayload, { [name]: text }),
      );
    }
    const payloadArbitrary = fc.oneof(
      { weight: 9, arbitrary: createMutationArbitrary(validBody).map(body => JSON.stringify(body)) },
      malformedTextArbitrary,
    );
    await assertNoServerError(
      payloadArbitrary,
      method === 'get' ? 1 : 1 + countNodes(validBody),
      sendRequest,
    );
  });
});

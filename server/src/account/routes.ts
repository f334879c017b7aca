import { z } from 'zod';
import { recordSessionUse } from '../auth/sessions.js';
import { dismissDowngradeNotice } from '../billing/downgradeNotices.js';
import { runInTransaction } from '../database/database.js';
import type { RegisterRoutes } from '../http/api.js';
import { errorResponses } from '../http/schemas.js';
import { deleteAccount } from './deleteAccount.js';
import { getAccount, updateAccount } from './queries.js';
import { accountSchema, accountUpdateSchema } from './schemas.js';

const response = { 200: accountSchema, ...errorResponses };

export const registerAccountRoutes: RegisterRoutes = (api, { database, clock, authSecret }) => {
  api.get('/account', { schema: { operationId: 'getAccount', response } }, async request => {
    await recordSessionUse(database, request.sessionId, clock.now());
    return getAccount(database, request, clock.now());
  });

  const updateSchema = { operationId: 'updateAccount', body: accountUpdateSchema, response };
  api.patch('/account', { schema: updateSchema }, async request => {
    await runInTransaction(database, transaction => updateAccount(transaction, request, request.body));
    return getAccount(database, request, clock.now());
  });

  const dismissSchema = { operationId: 'dismissDowngradeNotice', response };
  api.delete('/account/downgrade-notice', { schema: dismissSchema }, async request => {
    await dismissDowngradeNotice(database, request.userId);
    return getAccount(database, request, clock.now());
  });

  const deleteSchema = { operationId: 'deleteAccount', response: { 204: z.undefined(), ...errorResponses } };
  api.delete('/account', { schema: deleteSchema }, async (request, reply) => {
    await deleteAccount(database, authSecret, request.userId);
    return reply.status(204).send();
  });
};

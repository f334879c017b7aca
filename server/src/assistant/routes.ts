import { z } from 'zod';
import type { RegisterRoutes } from '../http/api.js';
import { NotFoundError } from '../http/errors.js';
import { errorResponses, matchParamsSchema, uuidParamsSchema } from '../http/schemas.js';
import { askQuestion, getChat } from './chat.js';
import { saveReport } from './queries.js';
import { getTopicClassifier } from './questions/topicClassifier.js';
import { chatReplySchema, chatSchema, questionBodySchema, reportBodySchema } from './schemas.js';

export const registerAssistantRoutes: RegisterRoutes = (api, { database, clock }) => {
  // Training takes a few hundred milliseconds, which the first question should not wait for.
  api.addHook('onListen', done => {
    getTopicClassifier();
    done();
  });

  api.get(
    '/matches/:id/chat',
    {
      schema: {
        operationId: 'getChat',
        params: matchParamsSchema,
        response: { 200: chatSchema, ...errorResponses },
      },
    },
    ({ params, userId }) => getChat(database, { userId, matchId: params.id }, clock.now()),
  );

  api.post(
    '/matches/:id/chat',
    {
      schema: {
        operationId: 'askQuestion',
        params: matchParamsSchema,
        body: questionBodySchema,
        response: { 200: chatReplySchema, ...errorResponses },
      },
    },
    ({ params, body, userId }) => askQuestion(database, { userId, matchId: params.id }, body, clock.now()),
  );

  api.post(
    '/chat-messages/:id/report',
    {
      schema: {
        operationId: 'reportAnswer',
        params: uuidParamsSchema,
        body: reportBodySchema,
        response: { 204: z.undefined(), ...errorResponses },
      },
    },
    async ({ params, body, userId, log }, reply) => {
      if (!(await saveReport(database, userId, params.id, body.reason))) {
        throw new NotFoundError(`No answer with id=${params.id}`);
      }
      log.warn({ answerId: params.id, reason: body.reason }, 'A user reported an answer');
      return reply.code(204).send();
    },
  );
};

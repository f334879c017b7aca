import { z } from 'zod';
import { alertDraftSchema } from '../alerts/schemas.js';
import type { RegisterRoutes } from '../http/api.js';
import { GuruBusyError } from '../http/errors.js';
import { createTextSchema, errorResponses } from '../http/schemas.js';
import { draftAlert } from './draftAlert.js';
import type { NamedLeague } from './lexicon.js';

const MAX_PROMPT_LENGTH = 500;

export const registerDraftRoutes: RegisterRoutes = (api, { database }) => {
  const schema = {
    operationId: 'draftAlert',
    body: z.object({ prompt: createTextSchema(MAX_PROMPT_LENGTH) }),
    response: {
      200: z.object({ draft: alertDraftSchema.nullable(), unsupportedPhrases: z.array(z.string()) }),
      ...errorResponses,
    },
  };
  api.post('/ai/alert-draft', { schema }, async request => {
    try {
      const { rows: leagues } = await database.query<NamedLeague>(
        'select id, name, country from leagues order by id',
      );
      return draftAlert(request.body.prompt, leagues);
    } catch (error) {
      throw new GuruBusyError(error);
    }
  });
};

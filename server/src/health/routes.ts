import { z } from 'zod';
import type { RegisterRoutes } from '../http/api.js';
import { errorResponses } from '../http/schemas.js';

export const registerHealthRoutes: RegisterRoutes = (api, { database }) => {
  const schema = {
    operationId: 'getHealth',
    response: { 200: z.object({ status: z.literal('ok') }), ...errorResponses },
  };
  api.get('/health', { schema }, async () => {
    await database.query('select 1');
    return { status: 'ok' as const };
  });
};

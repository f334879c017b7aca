import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { RegisterRoutes } from '../http/api.js';
import { getClientAddress } from '../http/requestLimit.js';
import { errorResponses, timestampSchema } from '../http/schemas.js';
import { createNonce, signInWithApple, signInWithGoogle } from './identitySignIn.js';
import { getLinkEmail, sendMagicLink, signInWithCode, signInWithLink } from './magicLinks.js';
import { enforceRateLimit } from './rateLimits.js';
import {
  appleSignInSchema,
  googleSignInSchema,
  linkTokenSchema,
  magicLinkRequestSchema,
  sessionSchema,
  signInProvidersSchema,
  verifyRequestSchema,
} from './schemas.js';
import { deleteSession } from './sessions.js';

const sessionResponses = { 200: sessionSchema, ...errorResponses };

export const registerSignInRoutes: RegisterRoutes = (api, services) => {
  const preHandler = (request: FastifyRequest) =>
    enforceRateLimit(services, 'signInsPerAddress', getClientAddress(request));

  const magicLinkSchema = {
    operationId: 'requestMagicLink',
    body: magicLinkRequestSchema,
    response: { 202: z.object({ expiresAt: timestampSchema }), ...errorResponses },
  };
  api.post('/auth/magic', { schema: magicLinkSchema }, async (request, reply) => {
    const { body } = request;
    await enforceRateLimit(services, 'linksPerAddress', getClientAddress(request));
    await enforceRateLimit(services, 'linksPerEmail', body.email);
    await enforceRateLimit(services, 'dailyLinksPerEmail', body.email);
    const expiresAt = await sendMagicLink(services, body.email);
    return reply.status(202).send({ expiresAt: expiresAt.toISOString() });
  });

  const inspectSchema = {
    operationId: 'inspectMagicLink',
    body: linkTokenSchema,
    response: { 200: z.object({ email: z.string() }), ...errorResponses },
  };
  api.post('/auth/inspect', { schema: inspectSchema, preHandler }, async ({ body }) => ({
    email: await getLinkEmail(services, body.token),
  }));

  const verifySchema = {
    operationId: 'verifyMagicLink',
    body: verifyRequestSchema,
    response: sessionResponses,
  };
  api.post('/auth/verify', { schema: verifySchema, preHandler }, async ({ body }) => ({
    token: await ('token' in body
      ? signInWithLink(services, body.token)
      : signInWithCode(services, body.email, body.code)),
  }));

  const providersSchema = {
    operationId: 'getSignInProviders',
    response: { 200: signInProvidersSchema, ...errorResponses },
  };
  api.get('/auth/providers', { schema: providersSchema }, () => ({
    apple: Boolean(services.identityProviders.apple),
    google: Boolean(services.identityProviders.google),
  }));

  const nonceSchema = {
    operationId: 'createSignInNonce',
    response: { 200: z.object({ nonce: z.string() }), ...errorResponses },
  };
  api.post('/auth/nonce', { schema: nonceSchema, preHandler }, async () => ({
    nonce: await createNonce(services),
  }));

  const appleSchema = { operationId: 'signInWithApple', body: appleSignInSchema, response: sessionResponses };
  api.post('/auth/apple', { schema: appleSchema, preHandler }, async ({ body }) => ({
    token: await signInWithApple(services, body),
  }));

  const googleSchema = {
    operationId: 'signInWithGoogle',
    body: googleSignInSchema,
    response: sessionResponses,
  };
  api.post('/auth/google', { schema: googleSchema, preHandler }, async ({ body }) => ({
    token: await signInWithGoogle(services, body.identityToken),
  }));
};

export const registerSignOutRoutes: RegisterRoutes = (api, { database }) => {
  const schema = { operationId: 'signOut', response: { 204: z.undefined(), ...errorResponses } };
  api.post('/auth/sign-out', { schema }, async (request, reply) => {
    await deleteSession(database, request.sessionId);
    return reply.status(204).send();
  });
};

import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

const BEARER_SCHEME = { type: 'http', scheme: 'bearer' } as const;

const securitySchemes = {
  sessionToken: { ...BEARER_SCHEME, description: 'The token that a sign-in route returns.' },
  ingestToken: { ...BEARER_SCHEME, description: 'The INGEST_TOKEN setting.' },
  metricsToken: { ...BEARER_SCHEME, description: 'The METRICS_TOKEN setting.' },
};

export type SecuritySchemeName = keyof typeof securitySchemes;

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pitchwire API', version: '1.0.0' },
      components: { securitySchemes },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}

/** Documents that the routes added to `scope` from now on need a token; it does not check one. */
export function declareSecurityScheme(scope: FastifyInstance, name: SecuritySchemeName): void {
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ [name]: [] }] };
  });
}

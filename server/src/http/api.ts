import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Services } from '../services.js';

export type Api = Parameters<FastifyPluginCallbackZod>[0];

/** Adds one feature's routes to `api`. */
export type RegisterRoutes = (api: Api, services: Services) => void;

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isConnectionError } from '../database/connectionErrors.js';
import { ApiError, ValidationError } from './errors.js';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.map(({ instancePath, message }): [string, string] => [
      instancePath.slice(1).replaceAll('/', '.'),
      message ?? 'Invalid value',
    ]);
    return new ValidationError(Object.fromEntries(fields));
  }
  return toUnexpectedApiError(error, request);
}

function toUnexpectedApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.statusCode === 413) {
    const message = `The request body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`;
    return new ApiError(413, 'body_too_large', message);
  }
  if (error.statusCode && error.statusCode < 500)
    return new ApiError(error.statusCode, 'bad_request', error.message);
  if (isConnectionError(error))
    return new ApiError(503, 'unavailable', 'The service is unavailable, try again');
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (details.retryAfterSeconds !== undefined) reply.header('retry-after', details.retryAfterSeconds);
  reply.status(statusCode).send({ code, message, ...details });
}

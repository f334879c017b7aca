import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Writes one line per response. It names the route pattern, because a URL can hold a token or a user's text. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (err) request.log.error({ ...fields, err }, 'Sending the response failed');
    else request.log.info(fields, 'Request completed');
  }
}

import { ApiError, type ErrorReply } from '@campus/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';

const LISTED_PROBLEMS = 20;
const OUTAGES = {
  storage_full: 'The server has run out of storage. Nothing was changed; try again later.',
  database_unavailable: 'The database is not available right now. Try again shortly.',
};

export const notFound = (what: string): ApiError => new ApiError(404, 'not_found', `No such ${what}.`);

function refusalFor({ db }: Context, error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const problems = error.validation
      .slice(0, LISTED_PROBLEMS)
      .map(({ instancePath, message }) => [instancePath.slice(1).replaceAll('/', '.'), message] as const);
    const summary = problems.map(([field, message]) => (field ? `${field}: ${message}` : message)).join('; ');
    return new ApiError(400, 'invalid_request', summary, { fields: Object.fromEntries(problems) });
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new ApiError(413, 'too_large', 'The request is larger than this route allows.');
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', error.message);
  // An upload goes to a file, and can fill the disk before the database does.
  const outage = ['ENOSPC', 'EDQUOT'].includes(error.code) ? 'storage_full' : db.outage(error);
  return outage && new ApiError(503, outage, OUTAGES[outage]);
}

export const errorHandler =
  (context: Context) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const { status, code, message, details } =
      refusalFor(context, error) ?? new ApiError(500, 'server_error', 'Something went wrong on the server.');
    if (status >= 500)
      context.log.error({ err: error, route: request.routeOptions.url, code }, 'request failed');
    if (typeof details?.retryAfter === 'number') reply.header('retry-after', details.retryAfter);
    void reply
      .code(status)
      .type('application/json')
      .send({ code, message, details } satisfies ErrorReply);
  };

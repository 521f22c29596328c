import * as z from 'zod';

export const errorReplySchema = z.object({
  /** A stable name for the cause. Clients choose their own wording by it. */
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The code of a call that got no answer from our server: no network, a time-out, a proxy's or portal's page. */
export const UNREACHABLE = 'unreachable';

/** A refusal. The server throws it to answer with it, and the client throws it on reading that answer. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorReply['details'];

  constructor(status: number, code: string, message: string, details?: ErrorReply['details']) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const errorCode = (error: unknown): string | undefined =>
  error instanceof ApiError ? error.code : undefined;

export const unreachable = (): ApiError => new ApiError(0, UNREACHABLE, 'The server could not be reached.');

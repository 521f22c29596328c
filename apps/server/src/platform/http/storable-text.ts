import { ApiError } from '@campus/contract';

const MAX_DEPTH = 20;

/** PostgreSQL refuses NUL and UTF-8 cannot hold half a surrogate pair, so neither engine is offered them. */
export function requireStorableText(value: unknown, depth = 0): void {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) {
      throw new ApiError(400, 'invalid_request', 'Text must be valid Unicode without NUL characters.');
    }
  } else if (typeof value === 'object' && value !== null) {
    if (depth > MAX_DEPTH)
      throw new ApiError(400, 'invalid_request', `Values may nest ${MAX_DEPTH} deep at most.`);
    for (const item of Object.values(value)) requireStorableText(item, depth + 1);
  }
}

import { onCall } from 'firebase-functions/v2/https';

import { MINUTE_MS } from '../shared/time.js';
import { authorizeCaller } from './access.js';
import { enforceRateLimit } from './rateLimit.js';
import { createRefusal } from './refusal.js';

const DEFAULT_RATE_LIMIT = { maxCount: 120, windowMs: MINUTE_MS };

function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  throw createRefusal('invalidInput', `${field || 'data'}: ${issue.message}`, { field });
}

/**
 * Defines a callable that checks `access` (see authorizeCaller), the zod `schema` and the caller's
 * `rateLimit`, then runs `handler({ input, caller, request, dependencies })`.
 * A `public` callable has no caller to count, so its handler calls enforceRateLimit itself.
 */
export function defineCallable({ access, schema, rateLimit = DEFAULT_RATE_LIMIT, handler }) {
  function createFunction({ name, dependencies }) {
    return onCall(async (request) => {
      const caller = await authorizeCaller(request.auth, access);
      const input = parseInput(schema, request.data);
      if (access !== 'public') {
        await enforceRateLimit({ action: name, subjectId: request.auth.uid, ...rateLimit });
      }
      return handler({ input, caller, request, dependencies });
    });
  }

  return { kind: 'callable', access, schema, rateLimit, handler, createFunction };
}

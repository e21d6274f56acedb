import { enforceRateLimit } from '../core/rateLimit.js';
import { HOUR_MS } from '../shared/time.js';
import { hashText } from './hashText.js';

// A mobile carrier or a campus puts many members behind one IP address.
const CLIENT_RATE_LIMIT = { maxCount: 200, windowMs: HOUR_MS };

/** Limits the public callable `action` per IP address. */
export function enforceClientRateLimit(action, { rawRequest }) {
  // The caller can write the earlier entries of the header; Google's front end appends the last.
  const address = rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? rawRequest.ip;
  return enforceRateLimit({
    ...CLIENT_RATE_LIMIT,
    action: `${action}ByIp`,
    subjectId: hashText(address ?? ''),
  });
}

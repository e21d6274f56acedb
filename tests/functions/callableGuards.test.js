import { z } from 'zod';

import { FUNCTION_DEFINITIONS } from '../../functions/createFunctions.js';
import { DAY_MS } from '../../functions/shared/time.js';
import {
  adminFirestore,
  createAccount,
  createClient,
  createMember,
  expectRefusal,
} from '../support/index.js';

// These tests read FUNCTION_DEFINITIONS, so a new callable is covered without a change here.

const OVERSIZED_TEXT = 'x'.repeat(250_000);
// A request larger than a socket buffer can crash the Functions emulator, so calls send less than
// OVERSIZED_TEXT. This is over every limit but that of a store receipt, which the schema test covers.
const OVERSIZED_FIELD_TEXT = 'x'.repeat(6000);
const MEMBER_ACCESS_LEVELS = ['member', 'pro', 'mentor', 'moderator'];
const CALLABLE_NAMES = Object.keys(FUNCTION_DEFINITIONS).filter(
  (name) => FUNCTION_DEFINITIONS[name].kind === 'callable',
);

const callers = {};

beforeAll(async () => {
  callers['signed-out'] = createClient();
  callers.unregistered = await createAccount();
  callers.free = await createMember();
  callers.lapsed = await createMember({ tier: 'pro', proUntil: Date.now() - DAY_MS });
  callers.pro = await createMember({ tier: 'pro' });
  callers.mentor = await createMember({ role: 'mentor' });
  callers.moderator = await createMember({ role: 'moderator' });
  callers.suspended = await createMember({ role: 'moderator', status: 'suspended' });
});

function getNamesByAccess(accessLevels) {
  return CALLABLE_NAMES.filter((name) => accessLevels.includes(FUNCTION_DEFINITIONS[name].access));
}

function getJsonSchema(name) {
  return z.toJSONSchema(FUNCTION_DEFINITIONS[name].schema, {
    io: 'input',
    unrepresentable: 'any',
    // A pattern or a refinement can limit a string too, so each is tried.
    override({ zodSchema, jsonSchema }) {
      if (jsonSchema.type === 'string')
        jsonSchema.acceptsOversizedText = zodSchema.safeParse(OVERSIZED_TEXT).success;
    },
  });
}

function getFieldNames(name) {
  const schema = getJsonSchema(name);
  return (schema.oneOf ?? schema.anyOf ?? [schema]).flatMap(({ properties = {} }) => Object.keys(properties));
}

/** Returns the path of each string or array in `schema` that has no length limit. */
function findUnboundedPaths(schema, path = 'data') {
  if (typeof schema !== 'object' || schema === null) return [];
  if (schema.type === 'string' && schema.acceptsOversizedText) return [path];
  if (schema.type === 'array' && schema.maxItems === undefined) return [path];
  return Object.entries(schema).flatMap(([key, child]) => findUnboundedPaths(child, `${path}.${key}`));
}

test('only the two sign-in callables are public', () => {
  expect(getNamesByAccess(['public']).sort()).toEqual(['requestSignInCode', 'verifySignInCode']);
});

test('every callable has a known access level', () => {
  expect(getNamesByAccess(['public', 'signedIn', ...MEMBER_ACCESS_LEVELS])).toEqual(CALLABLE_NAMES);
});

describe.each([
  ['signed-out', 'unauthenticated', ['signedIn', ...MEMBER_ACCESS_LEVELS]],
  ['unregistered', 'notRegistered', MEMBER_ACCESS_LEVELS],
  ['suspended', 'suspended', MEMBER_ACCESS_LEVELS],
  ['free', 'proRequired', ['pro']],
  ['lapsed', 'proRequired', ['pro']],
  ['pro', 'forbidden', ['mentor', 'moderator']],
  ['mentor', 'forbidden', ['moderator']],
])('the %s caller is refused as %s', (callerName, reason, accessLevels) => {
  test.each(getNamesByAccess(accessLevels))('by %s', async (name) => {
    await expectRefusal(callers[callerName].callFunction(name, {}), reason);
  });
});

describe.each(CALLABLE_NAMES)('%s', (name) => {
  test('refuses data of the wrong type', async () => {
    await expectRefusal(callers.moderator.callFunction(name, 'text'), 'invalidInput');
  });

  test('bounds the length of every string and array', () => {
    expect(findUnboundedPaths(getJsonSchema(name))).toEqual([]);
  });
});

describe.each([
  ['fields of the wrong type', [[{}]], CALLABLE_NAMES],
  [
    'oversized fields',
    OVERSIZED_FIELD_TEXT,
    CALLABLE_NAMES.filter((name) => name !== 'activateSubscription'),
  ],
])('%s are refused as invalidInput', (_description, value, names) => {
  test.each(names.filter((name) => getFieldNames(name).length > 0))('by %s', async (name) => {
    const data = Object.fromEntries(getFieldNames(name).map((fieldName) => [fieldName, value]));

    await expectRefusal(callers.moderator.callFunction(name, data), 'invalidInput');
  });
});

test('a call over the rate limit is refused as rateLimited', async () => {
  const member = await createMember();
  const { maxCount, windowMs } = FUNCTION_DEFINITIONS.createUploadUrl.rateLimit;
  const windowIndex = Math.floor(Date.now() / windowMs);
  // The next window is used up too, in case this one ends during the test.
  for (const index of [windowIndex, windowIndex + 1]) {
    await adminFirestore.doc(`rateLimits/createUploadUrl_${member.uid}_${index}`).set({ count: maxCount });
  }

  const upload = { kind: 'image', extension: 'webp', byteCount: 1000 };

  await expectRefusal(member.callFunction('createUploadUrl', upload), 'rateLimited');
});

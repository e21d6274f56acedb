import { z } from 'zod';

import { isValidDisplayName, isValidEmail, normalizeDisplayName } from '../shared/accountFields.js';
import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH, SIGN_IN_CODE_LENGTH } from '../shared/limits.js';
import { normalizeEmail, normalizeSignInCode } from '../shared/text.js';

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'must be an email address');

export const signInCodeSchema = z.string().overwrite(normalizeSignInCode).length(SIGN_IN_CODE_LENGTH);

export const displayNameSchema = z
  .string()
  .overwrite(normalizeDisplayName)
  .refine(
    isValidDisplayName,
    `must have ${DISPLAY_NAME_MIN_LENGTH} to ${DISPLAY_NAME_MAX_LENGTH} characters`,
  );

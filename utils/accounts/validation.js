import { isValidDisplayName, isValidEmail, normalizeDisplayName } from '../../functions/shared/accountFields';
import {
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '../../functions/shared/limits';
import { normalizeEmail } from '../../functions/shared/text';

// Each function returns the translated error for its input, or null when the input is valid.

export function getEmailError(text, t) {
  return isValidEmail(normalizeEmail(text)) ? null : t('accounts.errors.email');
}

export function getCurrentPasswordError(text, t) {
  return text === '' ? t('accounts.errors.currentPassword') : null;
}

export function getNewPasswordError(text, t) {
  return text.length < PASSWORD_MIN_LENGTH
    ? t('accounts.errors.newPassword', { min: PASSWORD_MIN_LENGTH })
    : null;
}

export function getDisplayNameError(text, t) {
  if (isValidDisplayName(normalizeDisplayName(text))) return null;
  return t('accounts.errors.displayName', { min: DISPLAY_NAME_MIN_LENGTH, max: DISPLAY_NAME_MAX_LENGTH });
}

export function getTermsError(isAccepted, t) {
  return isAccepted ? null : t('accounts.errors.terms');
}

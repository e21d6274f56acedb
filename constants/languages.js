/** Each language in its own script, so that a reader finds it whatever the interface shows. */
export const LANGUAGE_NAMES = { ar: 'العربية', en: 'English' };

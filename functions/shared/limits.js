// Lengths count UTF-16 units. firestore.rules repeats the ones that it checks.
export const DISPLAY_NAME_MIN_LENGTH = 2;
export const DISPLAY_NAME_MAX_LENGTH = 40;
export const PASSWORD_MIN_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;

export const POST_TITLE_MAX_LENGTH = 120;
export const POST_BODY_MAX_LENGTH = 5000;
export const POST_VERSION_MAX_COUNT = 10;
export const COMMENT_MAX_LENGTH = 2000;
export const IMAGE_MAX_COUNT = 6;

export const SUBMISSION_NOTE_MAX_LENGTH = 2000;
export const REVIEW_MAX_LENGTH = 5000;
export const REVIEW_PIN_MAX_COUNT = 12;
export const REVIEW_PIN_MAX_LENGTH = 500;

export const MESSAGE_MAX_LENGTH = 4000;
export const GROUP_TITLE_MAX_LENGTH = 60;
export const GROUP_MEMBER_MAX_COUNT = 50;
export const VOICE_NOTE_MAX_SECONDS = 120;

export const REPORT_NOTE_MAX_LENGTH = 500;
export const URL_MAX_LENGTH = 1000;

export const PAGE_SIZE = 20;
/** The most values that a Firestore `in` filter accepts. */
export const IN_FILTER_MAX_COUNT = 30;

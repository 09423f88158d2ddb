export const FREE_ACCOUNTS = 1;
export const PRO_ACCOUNTS = 5;

// Ghost's own limits, checked before anything is queued.
export const MAX_TITLE = 255;
export const MAX_EXCERPT = 300;
export const MAX_SLUG = 191;
export const MAX_COVER_ALT = 191;
export const MAX_TAG_NAME = 191;
export const SITE_PAGE_SIZE = 100;

export const ROW_EXCERPT_LENGTH = 160;
export const UNTITLED_LABEL_LENGTH = 60;

export const MAX_SHARED_PHOTOS = 10;
export const MAX_SHARED_TEXT = 500_000;

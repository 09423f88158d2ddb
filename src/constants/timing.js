export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const RETRY_DELAYS = [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE];
export const LONGEST_RETRY_AFTER = 6 * HOUR;
export const UNDO_WINDOW = 5 * SECOND;
export const SCHEDULE_LEAD = 2 * MINUTE;
export const AUTOSAVE_IDLE = 2 * SECOND;
export const AUTOSAVE_LONGEST = 5 * SECOND;
export const REQUEST_TIMEOUT = 30 * SECOND;
export const UPLOAD_TIMEOUT = 5 * MINUTE;

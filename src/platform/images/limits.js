const MAX_FILE_MB = 100;

export const STORED_BOUNDS = { maxWidth: 2000, maxHeight: 12000 };
export const PREVIEW_BOUNDS = { maxWidth: 720, maxHeight: 960 };
export const AI_BOUNDS = { maxWidth: 1024, maxHeight: 1024 };

/** Why a picture was refused, worded to follow its name. */
export class Refusal extends Error {}

export function checkFileSize(byteCount) {
  if (byteCount > MAX_FILE_MB * 1024 * 1024) throw new Refusal(`is larger than ${MAX_FILE_MB} MB`);
}

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_TEXT_LENGTH = MAX_FILE_BYTES;
export const MAX_RECIPES = 5000;

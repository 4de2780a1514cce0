const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BYTES = MEGABYTE;
export const MAX_UPLOAD_BYTES = 10 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_LINE_COUNT = 200;
export const MAX_QUANTITY = 1_000_000;
/** ₹100 crore. */
export const MAX_TOTAL_PAISE = 100_000_000_000;

/** Text lengths in characters, shared by the forms and the API. */
export const MAX_NAME_LENGTH = 120;
export const MAX_LINE_TEXT_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PO_NUMBER_LENGTH = 40;

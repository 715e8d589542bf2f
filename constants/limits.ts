// Text limits count Unicode code points.
export const MAX_MESSAGE_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 600;
export const MAX_PHRASE_LENGTH = 200;
export const MAX_PHRASE_NOTE_LENGTH = 500;
/** Readings, translations and reasons run longer than the message that they explain. */
export const MAX_EXPLANATION_LENGTH = 3000;

export const MAX_CONTEXT_MESSAGE_COUNT = 20;
export const MAX_FOCUS_LESSON_COUNT = 3;
export const MAX_PART_COUNT = 100;
export const SUGGESTION_COUNT = 2;

export const BACKEND_TIMEOUT_MS = 20_000;

/** Android cannot read back a value of about 2 MB. */
export const MAX_STORED_VALUE_BYTES = 512 * 1024;

export const MAX_TRANSFER_TEXT_LENGTH = 4_000_000;
export const MAX_TRANSFER_INFLATED_BYTES = 20_000_000;

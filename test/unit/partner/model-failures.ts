export const MARKER = 'zqxmarkerzqx';

export const MODEL_FAILED = {
  code: 'unavailable',
  message: 'The model gave no usable answer.',
  details: { reason: 'model-failed' },
};
const MODEL_REFUSED = {
  code: 'unavailable',
  message: 'The model refused to answer.',
  details: { reason: 'model-refused' },
};
export const DEADLINE_EXCEEDED = {
  code: 'deadline-exceeded',
  message: 'The call did not finish before its deadline.',
  details: { reason: 'timeout' },
};

const MARKED_TEXT = `Dices ${MARKER} y yo digo ${MARKER} otra vez.`;
/** A valid answer for both `chatReply` and `translate`. */
export const MARKED_CONTENT = { reply: MARKED_TEXT, translation: MARKED_TEXT };

/** The stream is interrupted inside `reply`, after the first marker. */
const interruptAnswer = (action) => ({
  content: MARKED_CONTENT,
  interruption: { afterTokenCount: 9, action },
});

export const STALLED_ANSWER = interruptAnswer(new Promise(() => undefined));

/** Rows of a name, the model's answer, and the error that the caller must get. */
export const MODEL_FAILURES = [
  ['HTTP 429', { httpStatus: 429 }, MODEL_FAILED],
  ['HTTP 500', { httpStatus: 500 }, MODEL_FAILED],
  ['HTTP 401', { httpStatus: 401 }, MODEL_FAILED],
  ['a dropped connection', interruptAnswer('disconnect'), MODEL_FAILED],
  ['a stream that ends early', interruptAnswer('end'), MODEL_FAILED],
  [
    'the output token limit',
    { content: `{"reply":"${MARKER}`, finishReason: 'length' },
    MODEL_FAILED,
  ],
  ['invalid JSON', { content: `Sure! ${MARKER}` }, MODEL_FAILED],
  [
    'JSON of the wrong shape',
    { content: { reply: [MARKER], translation: [MARKER] } },
    MODEL_FAILED,
  ],
  ['JSON null', { content: 'null' }, MODEL_FAILED],
  [
    'a refusal',
    { content: `I cannot discuss ${MARKER}.`, finishReason: 'content_filter' },
    MODEL_REFUSED,
  ],
  [
    'a refusal in valid JSON',
    { content: MARKED_CONTENT, finishReason: 'content_filter' },
    MODEL_REFUSED,
  ],
  ['an empty stream', { content: '' }, MODEL_FAILED],
  [
    'a blank reply',
    { content: { reply: ' \u200b', translation: ' ', reading: MARKER } },
    MODEL_FAILED,
  ],
];

import type { Partner, Turn } from '@/functions/partner/Partner';
import { isCorrectAnswer } from '@/rules/answers';
import { listSentences } from '@/rules/pack-lookup';
import type { DialogueLine, Pack, Sentence } from '@/types/pack';
import { sleep } from '@/utils/async';

const CHUNK_LENGTH = 4;
const CHUNK_DELAY_MS = 25;
const UNKNOWN_TEXT_NOTICE =
  '(The scripted partner translates only sentences and words from the course.)';

/** The index of the partner's next line. After its last line the dialogue starts again. */
function findNextLineIndex({ scenario: { dialogue }, messages }: Turn): number {
  const lastReply = messages.findLast((message) => message.role === 'partner');
  const lastIndex = dialogue.findIndex(
    (line) => line.role === 'partner' && line.text === lastReply?.text,
  );
  const nextIndex = Math.max(lastIndex, 0) + 2;
  return nextIndex < dialogue.length ? nextIndex : 0;
}

function listKnownTexts(pack: Pack): Sentence[] {
  const headwords = pack.words.flatMap(({ word, meaning, reading }) =>
    [meaning, ...meaning.split(/[,;] /)].map((sense) => ({
      text: word,
      meaning: sense,
      reading,
      parts: [],
    })),
  );
  return [...listSentences(pack), ...headwords];
}

/** Follows the scenario's sample dialogue and translates from the pack. It corrects nothing. */
export const scriptedPartner: Partner = {
  async reply(turn, _signal, onText) {
    const { dialogue, phrases } = turn.scenario;
    const lineIndex = findNextLineIndex(turn);
    const line: DialogueLine | undefined = dialogue[lineIndex];
    if (!line) throw new Error(`Scenario "${turn.scenario.id}" has no dialogue line ${lineIndex}`);

    for (
      let length = CHUNK_LENGTH;
      length < line.text.length + CHUNK_LENGTH;
      length += CHUNK_LENGTH
    ) {
      await sleep(CHUNK_DELAY_MS);
      onText(line.text.slice(0, length));
    }
    const nextLines = dialogue.slice(lineIndex + 1, lineIndex + 2);
    const suggestions = [
      ...nextLines,
      ...phrases.filter((phrase) => phrase.text !== nextLines[0]?.text),
    ];
    return {
      reply: line.text,
      correction: null,
      reading: line.reading ?? null,
      suggestions: suggestions.map(({ text, meaning, reading }) => ({
        text,
        meaning,
        reading: reading ?? null,
      })),
      goalsMet: dialogue.slice(0, lineIndex).flatMap((earlierLine) => earlierLine.goalId ?? []),
    };
  },

  async translate({ course: { pack }, text, into }) {
    const match = listKnownTexts(pack).find((known) =>
      into === 'en'
        ? isCorrectAnswer(text, [known.text], pack.languageCode)
        : isCorrectAnswer(text, [known.meaning], 'en'),
    );
    if (!match) return { translation: UNKNOWN_TEXT_NOTICE, reading: null, parts: [] };
    return {
      translation: into === 'en' ? match.meaning : match.text,
      reading: match.reading ?? null,
      parts: match.parts,
    };
  },
};

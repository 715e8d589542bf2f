import { RESTORE_CODE_ALPHABET, RESTORE_CODE_LENGTH } from '@/types/purchase';

import { foldKeyboardVariants } from './keyboard-folding';

export type ParsedRestoreCode = { code: string } | { problem: string };

/** 256 is a multiple of the alphabet's 32 characters, so each is equally likely. */
export function createRestoreCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) =>
    RESTORE_CODE_ALPHABET.charAt(byte % RESTORE_CODE_ALPHABET.length),
  ).join('');
}

export function formatRestoreCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** Reads a code as people type it. `problem` is worded for the learner. */
export function parseRestoreCode(typed: string): ParsedRestoreCode {
  const code = foldKeyboardVariants(typed)
    .toUpperCase()
    .replace(/[\s\p{P}ー]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IİL]/g, '1');
  const invalidCharacter = Array.from(code).find(
    (character) => !RESTORE_CODE_ALPHABET.includes(character),
  );
  if (invalidCharacter) return { problem: `A restore code never contains “${invalidCharacter}”.` };
  if (code.length !== RESTORE_CODE_LENGTH) {
    return {
      problem: `A restore code has ${RESTORE_CODE_LENGTH} letters and digits. This one has ${code.length}.`,
    };
  }
  return { code };
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { findLanguage } from '@/content/languages';
import { createProofreader } from '@/rules/proofreader';
import type { Language } from '@/types/language';
import type { Pack } from '@/types/pack';
import type { Proofreader, ProofreadingData } from '@/types/proofreading';
import { memoizeLoad } from '@/utils/async';

import { createCallError } from './call-error';

export interface ServerCourse {
  language: Language;
  pack: Pack;
  proofread: Proofreader;
}

export type LoadCourse = (languageCode: string) => Promise<ServerCourse>;

export function requireLanguage(languageCode: string): Language {
  const language = findLanguage(languageCode);
  if (!language) throw createCallError('invalid-request', 'languageCode');
  return language;
}

/** `contentDirectory` holds the output of the content build. Each language is read once, on first use. */
export function createCourseLoader(contentDirectory: string): LoadCourse {
  const readJson = async <T>(file: string): Promise<T> =>
    JSON.parse(await readFile(path.join(contentDirectory, file), 'utf8')) as T;

  return memoizeLoad(async (languageCode) => {
    const language = requireLanguage(languageCode);
    const [pack, proofreadingData] = await Promise.all([
      readJson<Pack>(`${language.code}.json`),
      readJson<ProofreadingData>(`proofreading/${language.code}.json`),
    ]);
    return { language, pack, proofread: createProofreader(proofreadingData) };
  });
}

import { z } from 'zod';

export const MANIFEST_KEY = 'verbena/manifest';

/** The two parts of the data that can each be replaced whole. */
export type Scope = 'profile' | 'chats';

/** The field that the manifest of every format version must keep. */
export const formatVersionSchema = z.looseObject({ formatVersion: z.int().positive() });

/** Each scope's live generation. Switching a generation replaces all its keys in one write. */
export const manifestSchema = z.object({
  formatVersion: z.int().positive(),
  generations: z.object({ profile: z.int(), chats: z.int() }),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getScopePrefix(scope: Scope): string {
  return `verbena/${scope}/`;
}

export function getGenerationPrefix(manifest: Manifest, scope: Scope): string {
  return `${getScopePrefix(scope)}${manifest.generations[scope]}/`;
}

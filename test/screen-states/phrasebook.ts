import { getButton } from '@/dev/app-driver';
import { expect } from '@/test/e2e/support/fixtures';
import { getField } from '@/test/e2e/support/study';

import type { ScreenStates, StateContext } from './screen-state';

const openPhrasebook = ({ openPath }: StateContext) =>
  openPath('/phrasebook', { profile: { phraseCount: 3 } });

export const PHRASEBOOK_STATES: ScreenStates = {
  'phrasebook-no-match': {
    async open(context) {
      await openPhrasebook(context);
      await getField(context.page, 'Search phrases').fill('xylophone');
    },
    expectedText: 'Nothing matches',
  },
  'phrasebook-editor-errors': {
    async open(context) {
      const { page } = context;
      await openPhrasebook(context);
      await getButton(page, 'Add a phrase').click();
      await getField(page, 'Meaning').fill('Hello');
      await getButton(page, 'Save').click();
      await getButton(page, 'Close').click();
    },
    expectedText: 'Discard changes',
  },
  'phrasebook-undo': {
    async open(context) {
      await openPhrasebook(context);
      await getButton(context.page, /^Delete/)
        .first()
        .click();
      const toast = context.page.locator('[aria-live=polite]', { hasText: 'Phrase deleted' });
      await expect(toast).toHaveCSS('opacity', '1');
    },
    expectedText: 'Undo',
  },
};

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { getButton } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { ROOT_DIRECTORY } from '@/scripts/paths';
import { expect, test } from '@/test/e2e/support/fixtures';

import { auditScreen } from './audit';

const NOW = new Date(2026, 2, 11, 12);

/** For each route file, a path that opens it and a text that shows once it has loaded. */
const ROUTES = {
  '+not-found.tsx': ['/unknown', 'This page doesn’t exist'],
  'chat/[id].tsx': ['/chat/es-sample-0', 'Break it down'],
  'conversations.tsx': ['/conversations', 'Meeting someone new'],
  'course.tsx': ['/course', 'Available'],
  'index.tsx': ['/', 'Start lesson'],
  'languages.tsx': ['/languages', 'Greek'],
  'lesson/[id].tsx': ['/lesson/es-ser-and-pronouns', 'See examples'],
  'phrasebook.tsx': ['/phrasebook', 'Spanish · 50 phrases'],
  'practice.tsx': ['/practice', 'Start chat'],
  'progress.tsx': ['/progress', 'Longest streak'],
  'purchase/[code].tsx': ['/purchase/de', 'What it includes'],
  'recap/[id].tsx': ['/recap/es-sample-0', 'Phrases to keep'],
  'restore.tsx': ['/restore', 'Restore code'],
  'review.tsx': ['/review', 'Coming up'],
  'scenario/[id].tsx': ['/scenario/es-introductions', 'Sample dialogue'],
  'settings/index.tsx': ['/settings', 'Speech rate'],
  'settings/privacy.tsx': ['/settings/privacy', 'What a chat sends'],
  'settings/transfer.tsx': ['/settings/transfer', 'On your old phone'],
  'word/[date].tsx': ['/word/2026-03-10', 'In a sentence'],
  'word/index.tsx': ['/word', 'Remember this one?'],
  'word/past.tsx': ['/word/past', 'Yesterday'],
};

const EMPTY_STATE_TEXTS = {
  '/conversations': 'No conversations yet',
  '/phrasebook': /^Your phrasebook is empty/,
  '/progress': /^Finish a lesson/,
  '/review': 'No mistakes to review yet',
  '/word/past': 'No past words yet',
};

test('every route file is audited', () => {
  const routeFiles = readdirSync(join(ROOT_DIRECTORY, 'app'), {
    recursive: true,
    encoding: 'utf8',
  }).filter((file) => file.endsWith('.tsx') && file !== '_layout.tsx');

  expect(Object.keys(ROUTES)).toEqual(routeFiles.sort());
});

for (const [path, expectedText] of Object.values(ROUTES)) {
  test(`${path} is accessible with a week of data`, async ({ page, launchApp }) => {
    await launchApp({ profile: SAMPLE_PROFILES.oneWeek, path, now: NOW });

    await auditScreen(page, expectedText);
  });
}

for (const [path, expectedText] of Object.entries(EMPTY_STATE_TEXTS)) {
  test(`${path} is accessible when empty`, async ({ page, launchApp }) => {
    await launchApp({ profile: {}, path, now: NOW });

    await auditScreen(page, expectedText);
  });
}

test('Welcome and the preview of a locked language are accessible', async ({ page, launchApp }) => {
  await launchApp();
  await auditScreen(page, 'Choose a language');

  await getButton(page, /^Japanese/).click();
  await auditScreen(page, 'You’re previewing');

  await getButton(page, /^Practice/).click();
  await auditScreen(page, 'Japanese is locked');
});

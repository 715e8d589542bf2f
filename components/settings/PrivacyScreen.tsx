import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';

const TOPICS = {
  'No account, ads or tracking':
    'Verbena never asks who you are. Its only identifiers are a random install ID and your restore code.',
  'What stays on this device':
    'Your progress, review cards, phrasebook, daily words and conversations. Your phone’s own backup includes them.',
  'What a chat sends':
    'The last 20 messages, your level and the grammar you’re working on go through Verbena’s server to an AI model provider, which writes the reply under its own terms. Verbena’s server doesn’t store or log what you write.',
  'What a purchase keeps':
    'If you buy or restore a language, the server keeps your install ID, a scrambled form of your restore code and your purchases. Wrong codes are counted against a scrambled form of your network address for about a day.',
  'Speech and reminders': 'Both run on your device. Nothing is sent for them.',
};

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      {Object.entries(TOPICS).map(([title, text]) => (
        <Section key={title} title={title}>
          <Card>
            <Label>{text}</Label>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

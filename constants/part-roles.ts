import type { PartRole } from '@/types/pack';

import type { Hue } from './theme';

export const PART_ROLE_STYLES: Record<PartRole, { label: string; hue: Hue }> = {
  subject: { label: 'Subject', hue: 'blue' },
  topic: { label: 'Topic', hue: 'sky' },
  verb: { label: 'Verb', hue: 'rose' },
  object: { label: 'Object', hue: 'green' },
  recipient: { label: 'To whom', hue: 'indigo' },
  complement: { label: 'Description', hue: 'purple' },
  time: { label: 'Time', hue: 'amber' },
  place: { label: 'Place', hue: 'teal' },
  detail: { label: 'Detail', hue: 'stone' },
  question: { label: 'Question', hue: 'olive' },
  negation: { label: 'Negation', hue: 'fuchsia' },
  connector: { label: 'Connector', hue: 'slate' },
  particle: { label: 'Particle', hue: 'pink' },
  expression: { label: 'Phrase', hue: 'orange' },
};

import type { ReactNode } from 'react';

import { LanguagesScreen } from '@/components/languages/LanguagesScreen';

export default function LanguagesRoute(): ReactNode {
  return <LanguagesScreen />;
}

import type { ReactNode } from 'react';

import { StartScreen } from '@/components/home/StartScreen';

export default function HomeRoute(): ReactNode {
  return <StartScreen />;
}

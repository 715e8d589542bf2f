import type { ReactNode } from 'react';

import { PrivacyScreen } from '@/components/settings/PrivacyScreen';

export default function PrivacyRoute(): ReactNode {
  return <PrivacyScreen />;
}

import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/common/MessageScreen';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen subject="page" />;
}

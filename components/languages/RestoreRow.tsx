import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';

export function RestoreRow(): ReactNode {
  return (
    <Row
      icon="restore"
      hue="teal"
      title="Restore purchase"
      subtitle="With a code from another device"
      onPress={() => router.navigate('/restore')}
    />
  );
}

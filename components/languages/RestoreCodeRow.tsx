import type { ReactNode } from 'react';

import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { useCopy } from '@/hooks/use-copy';
import { useRestoreCode } from '@/hooks/use-purchases';

export function RestoreCodeRow(): ReactNode {
  const code = useRestoreCode();
  const copyText = useCopy();
  return (
    <Row
      icon="key-variant"
      hue="amber"
      title={
        <Label testID="restore-code" selectable variant="strong">
          {code}
        </Label>
      }
      subtitle="Your restore code"
      control={
        <IconAction
          icon="content-copy"
          label="Copy"
          showsLabel
          color="primary"
          onPress={() => void copyText(code)}
        />
      }
    />
  );
}

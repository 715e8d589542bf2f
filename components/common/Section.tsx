import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Label } from './Label';
import { VStack } from './Stack';

/** A small purple caption over its content. */
export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <VStack gap="sm">
      <Label role="heading" aria-level={2} variant="caption" color="primary" style={styles.caption}>
        {title}
      </Label>
      {children}
    </VStack>
  );
}

/** A card with a divider between its children. Rows bring their own padding; other content sets `isPadded`. */
export function DividedCard({
  children,
  isPadded,
}: {
  children: ReactNode;
  isPadded?: boolean;
}): ReactNode {
  return (
    <Card isFlush={!isPadded}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { marginLeft: SPACING.xs, marginTop: SPACING.xs, letterSpacing: 0.4 },
});

import { router, useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStyleHook } from '@/hooks/use-palette';
import { goBack } from '@/utils/navigation';

import { IconAction } from './IconAction';
import { Label } from './Label';
import { HStack, VStack } from './Stack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header is pinned, so its text scales less than the content's. */
const MAX_FONT_SCALE = 1.4;

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  // Home has this header only when it cannot open. Nothing is beneath it, so it offers another language.
  const isHome = useRoute().name === 'index';
  return (
    <HStack gap="xs" style={[styles.header, isHome && styles.withoutBackButton]}>
      {!isHome && <IconAction icon="arrow-left" label="Back" color="text" onPress={goBack} />}
      <VStack fills>
        <Label
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Label>
        {subtitle !== undefined && (
          <Label
            variant="small"
            color="mutedText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Label>
        )}
      </VStack>
      <HStack>{actions}</HStack>
      {isHome && (
        <IconAction
          label="Languages"
          color="primary"
          onPress={() => router.navigate('/languages')}
        />
      )}
    </HStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    minHeight: 60,
    padding: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  withoutBackButton: { paddingLeft: SPACING.lg },
}));

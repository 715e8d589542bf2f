import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MAX_COLUMN_WIDTH } from '@/constants/theme';
import { createStyleHook } from '@/hooks/use-palette';

import { DialogProvider } from './DialogProvider';
import { PaletteProvider } from './PaletteProvider';
import { SessionGate } from './SessionGate';
import { ToastProvider } from './ToastProvider';

function CenteredColumn({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}

export function RootProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <PaletteProvider>
      <CenteredColumn>
        <SessionGate>
          <DialogProvider>
            <ToastProvider>{children}</ToastProvider>
          </DialogProvider>
        </SessionGate>
      </CenteredColumn>
    </PaletteProvider>
  );
}

const useStyles = createStyleHook((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.panel },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    backgroundColor: palette.background,
  },
}));

import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { SPACING } from '@/constants/theme';

import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'subtitle' | 'icon' | 'hue'> {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  return (
    <View style={styles.container}>
      {/* A switch is under 44 points high, so the whole row beneath it toggles too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.row}
      >
        <Row {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        value={isOn}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { paddingRight: 64 },
  switch: { position: 'absolute', right: SPACING.lg },
});

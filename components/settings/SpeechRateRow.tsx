import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Row';
import { SpeakButton } from '@/components/common/SpeakButton';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { usePack } from '@/hooks/use-course';
import { usePalette } from '@/hooks/use-palette';
import { usePreference } from '@/hooks/use-preference';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/types/settings';

const SILENT_MODE_HINT = Platform.OS === 'ios' ? '. No sound? Turn off silent mode.' : '';

export function SpeechRateRow(): ReactNode {
  const palette = usePalette();
  const [speechRate, setSpeechRate] = usePreference('speechRate');
  const sampleText = usePack().freeScenario.dialogue[0]?.text ?? '';
  return (
    <View>
      <Row
        icon="speedometer"
        hue="green"
        title="Speech rate"
        subtitle={`${speechRate.toFixed(1)}×${SILENT_MODE_HINT}`}
        control={<SpeakButton sourceId="speech-rate-sample" text={sampleText} subject="a sample" />}
      />
      <Slider
        aria-label="Speech rate"
        aria-valuenow={Math.round(speechRate * 100)}
        aria-valuemin={MIN_SPEECH_RATE * 100}
        aria-valuemax={MAX_SPEECH_RATE * 100}
        minimumValue={MIN_SPEECH_RATE}
        maximumValue={MAX_SPEECH_RATE}
        step={0.1}
        value={speechRate}
        onSlidingComplete={(value) => setSpeechRate(Number(value.toFixed(1)))}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: SPACING.lg,
    marginTop: -SPACING.sm,
  },
});

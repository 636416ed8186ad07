import { StyleSheet, View } from 'react-native';
import { radius, type Tone, useTheme } from '@/styles';

/** A bar filled to `fraction`, from 0 to 1. It is decorative, so show the figures beside it. */
export function Gauge({ fraction, tone, testID }: { fraction: number; tone: Tone; testID?: string }) {
  const { solid, tint, border } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.track, { backgroundColor: tint, borderColor: border }]}>
      <View testID={testID} style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, overflow: 'hidden', borderRadius: radius.pill, borderWidth: 1 },
  bar: { flex: 1, borderRadius: radius.pill },
});

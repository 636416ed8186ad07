import { StyleSheet, View } from 'react-native';
import { radius, type Tone, useTheme } from '@/styles';
import { Icon, type IconName } from './Icon';

/** An icon on a tinted disc. */
export function IconBadge({
  icon,
  tone = 'success',
  size = 44,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

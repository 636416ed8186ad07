import { View } from 'react-native';
import { createStyleCache, radius, type Tone, useTheme } from '@/styles';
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
    <View style={getDiscStyle(size, colors.tones[tone].tint)}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const getDiscStyle = createStyleCache((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
  backgroundColor,
}));

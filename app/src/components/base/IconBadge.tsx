import { View } from 'react-native';
import { createStyleCache, radius, type Tone, useTintStyles } from '@/styles';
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
  const tintStyles = useTintStyles();
  return (
    <View style={[getDiscStyle(size), tintStyles[tone]]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const getDiscStyle = createStyleCache((size: number) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
}));

import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/styles';
import { SIGNPOST_SHAPES } from './signpostShapes';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={colors.deepGreen} />
      <G transform="translate(15 15) scale(0.7)">
        {SIGNPOST_SHAPES.map(({ color, outline }) => (
          <Path key={color} d={outline} fill={colors[color]} />
        ))}
      </G>
    </Svg>
  );
}

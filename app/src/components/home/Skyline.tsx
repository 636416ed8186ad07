import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/styles';

const SEGMENT_WIDTH = 400;
const SEGMENT_INDEXES = [0, 1, 2];
const HEIGHT = 140;

const LAYERS = [
  { color: 'hillGreen', outline: 'M0 52Q50 24 110 44T230 40 330 50Q370 68 400 52V140H0z' },
  {
    color: 'roofGreen',
    outline:
      'M0 92H22V62l18-14 18 14v30h8V56h6v-6h30v6h6v36h34V66l15-12 9 7v-8h5v12l3 2v25h8V58l22-14 16 10V30l11-26 11 26v62h36V64h44v28h6V60l17-14 17 14v32h38v48H0z',
  },
  {
    color: 'treeGreen',
    outline:
      'M123 92V80a13 13 0 1 1 4 0v12zM258 92v-9h-10l12-34 12 34h-10v9zM380 92V82a11 11 0 1 1 4 0v10zM64 72h46l3 7H61zM276 70h48l3 7h-54zM9 92V70H3v-5h6v-3h2v3h6l3 2.5-3 2.5h-6v22z',
  },
  {
    color: 'gold',
    outline:
      'M31 68h6v8h-6zM44 68h6v8h-6zM75 60h6v7h-6zM93 60h6v7h-6zM154 71h7v8h-7zM194 66h5v11h-5zM208 66h5v11h-5zM231 36a4 4 0 1 0 .01 0zM286 80h12v7h-12zM342 66h7v8h-7z',
  },
] as const;

/** A village street along the bottom of its parent, repeated to cover the widest layout. */
export function Skyline() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={SEGMENT_WIDTH * SEGMENT_INDEXES.length} height={HEIGHT}>
        {SEGMENT_INDEXES.map((index) => (
          <G key={index} transform={`translate(${index * SEGMENT_WIDTH} 0)`}>
            {LAYERS.map(({ color, outline }) => (
              <Path key={color} d={outline} fill={colors[color]} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
});

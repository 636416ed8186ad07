import { useWindowDimensions } from 'react-native';

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** iOS and Android scale font sizes and line heights themselves. */
export function toScalableSize(size: number, _maxScale?: number): number {
  return size;
}

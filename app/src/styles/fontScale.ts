import { PixelRatio } from 'react-native';

export function getFontScale(): number {
  return PixelRatio.getFontScale();
}

/** iOS and Android scale font sizes and line heights themselves. */
export function toScalableSize(size: number, _maxScale?: number): number {
  return size;
}

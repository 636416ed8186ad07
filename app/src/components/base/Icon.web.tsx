import { FONT_NAMES, useColor } from '@/styles';
import usedGlyphs from '../../../assets/fonts/icon-glyphs.json';
import type { IconName, IconProps } from './Icon';

const ICON_GLYPHS = usedGlyphs as Record<IconName, number>;

/** A browser shows the glyph once the font arrives, so it needs none of the icon set's loading state. */
export function Icon({ name, size = 20, color = 'accentText' }: IconProps) {
  // The shorthand also resets the line height and weight that a map or a heading would pass down.
  const style = {
    font: `${size}px ${FONT_NAMES.icons}`,
    color: useColor(color),
    userSelect: 'none',
  } as const;
  return (
    <span aria-hidden style={style}>
      {String.fromCodePoint(ICON_GLYPHS[name])}
    </span>
  );
}

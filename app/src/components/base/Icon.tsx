import createIconSet from '@expo/vector-icons/createIconSet';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { iconFont } from '@/device/fonts';
import { type ColorName, FONT_NAMES, useColor } from '@/styles';
import usedGlyphs from '../../../assets/fonts/icon-glyphs.json';

/** Any Material Community icon, written as a literal: `npm run fonts` keeps those that the source names. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const ICON_GLYPHS = usedGlyphs as Record<IconName, number>;

const IconSet = createIconSet(ICON_GLYPHS, FONT_NAMES.icons, iconFont);

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'accentText' }: IconProps) {
  return <IconSet name={name} size={size} color={useColor(color)} aria-hidden />;
}

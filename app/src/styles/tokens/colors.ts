/** The colors that are the same in both themes: the logo, illustrations, and text on green. */
export const brandColors = {
  leafGreen: '#2E7D32',
  deepGreen: '#17402A',
  hillGreen: '#1D4E33',
  roofGreen: '#27613F',
  treeGreen: '#35794C',
  paleGreen: '#BFE0C1',
  gold: '#F6CE5B',
  white: '#FFFFFF',
  translucentWhite: 'rgba(255, 255, 255, 0.14)',
  transparent: 'transparent',
};

export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral' | 'violet' | 'teal' | 'orange';

export interface ToneColors {
  /** Has AA contrast on `tint` and on the theme's surfaces. */
  text: string;
  tint: string;
  border: string;
  /** For gauges, pins and chart marks. */
  solid: string;
}

const lightTones: Record<Tone, ToneColors> = {
  success: { text: '#1B5E20', tint: '#E4F3E2', border: '#AFD6AE', solid: '#2E7D32' },
  warning: { text: '#744A00', tint: '#FFF4D9', border: '#EBCB7E', solid: '#C77D00' },
  danger: { text: '#A82019', tint: '#FCE9E6', border: '#EFB4AD', solid: '#C62828' },
  info: { text: '#14508A', tint: '#E5F0FB', border: '#B0CEEC', solid: '#1F6FB8' },
  neutral: { text: '#474D48', tint: '#EEF1EE', border: '#CFD6CF', solid: '#7C857D' },
  violet: { text: '#5A3A96', tint: '#F0EBFA', border: '#CFC1EC', solid: '#7653BA' },
  teal: { text: '#0D5B59', tint: '#DFF3F1', border: '#A4D7D2', solid: '#14807D' },
  orange: { text: '#8C3D0B', tint: '#FDECDD', border: '#F1C39C', solid: '#C45A14' },
};

const darkTones: Record<Tone, ToneColors> = {
  success: { text: '#A5DDA8', tint: '#1A3520', border: '#33613A', solid: '#66BB6A' },
  warning: { text: '#F5D283', tint: '#382C10', border: '#6B5520', solid: '#EDB238' },
  danger: { text: '#FFB4AB', tint: '#3F1D1A', border: '#773932', solid: '#F2796E' },
  info: { text: '#A9D0F7', tint: '#162C42', border: '#2F5479', solid: '#66AAEB' },
  neutral: { text: '#C5CEC6', tint: '#252F28', border: '#435046', solid: '#8F9B91' },
  violet: { text: '#D3C2F7', tint: '#2B2342', border: '#504278', solid: '#A98BEA' },
  teal: { text: '#97DDD7', tint: '#133331', border: '#2A5F5B', solid: '#4DB9B1' },
  orange: { text: '#F8C399', tint: '#3C2513', border: '#714724', solid: '#EE9450' },
};

export const lightColors = {
  ...brandColors,
  page: '#F5F8F4',
  surface: '#FFFFFF',
  frostedSurface: 'rgba(255, 255, 255, 0.94)',
  panel: '#EAF3E6',
  border: '#D7E4D7',
  controlBorder: '#7F957F',
  text: '#1B1B1B',
  mutedText: '#4A4A4A',
  placeholderText: '#6A706A',
  accentText: '#256B29',
  action: brandColors.leafGreen,
  onAction: '#FFFFFF',
  scrim: 'rgba(12, 28, 18, 0.55)',
  shadow: 'rgba(23, 64, 42, 0.09)',
  tones: lightTones,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...brandColors,
  page: '#0E1611',
  surface: '#18231B',
  frostedSurface: 'rgba(26, 38, 30, 0.95)',
  panel: '#203226',
  border: '#2D4033',
  controlBorder: '#68816D',
  text: '#EDF3ED',
  mutedText: '#B3C1B5',
  placeholderText: '#93A295',
  accentText: '#8FD494',
  action: '#7BC880',
  onAction: '#0B2412',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  tones: darkTones,
};

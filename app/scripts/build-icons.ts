import path from 'node:path';
import sharp from 'sharp';
import { SIGNPOST_SHAPES } from '../src/components/base/signpostShapes';
import { brandColors } from '../src/styles/tokens/colors';

interface IconOptions {
  size: number;
  /** The fraction of the icon's width that the signpost occupies. */
  scale: number;
  /** Without it the background is transparent. */
  cornerRadius?: number;
}

const ICONS: Record<string, IconOptions> = {
  'assets/icon.png': { size: 1024, scale: 0.72, cornerRadius: 0 },
  'assets/adaptive-icon.png': { size: 1024, scale: 0.5 },
  'assets/notification-icon.png': { size: 96, scale: 0.95 },
  'assets/favicon.png': { size: 48, scale: 0.82, cornerRadius: 22 },
  'public/icons/icon-192.png': { size: 192, scale: 0.66, cornerRadius: 0 },
  'public/icons/icon-512.png': { size: 512, scale: 0.66, cornerRadius: 0 },
};

function drawIcon({ size, scale, cornerRadius }: IconOptions): string {
  const margin = (100 - 100 * scale) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="${brandColors.deepGreen}"/>`}
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      ${SIGNPOST_SHAPES.map(({ outline, color }) => `<path d="${outline}" fill="${brandColors[color]}"/>`).join('')}
    </g>
  </svg>`;
}

for (const [fileName, options] of Object.entries(ICONS)) {
  void sharp(Buffer.from(drawIcon(options)))
    .png({ palette: true })
    .toFile(path.join(__dirname, '..', fileName));
}

import { html, type Markup } from '@fingerpost/domain/html';
import type { Coordinates } from '@fingerpost/domain/records/common';
import type { Place } from '@fingerpost/domain/rules/geography';
import { lightTheme } from '@/styles';

const { colors } = lightTheme;

const ZOOM = 17;
const TILE_SIZE = 256;
const WIDTH = 680;
const HEIGHT = 300;

interface Pixel {
  x: number;
  y: number;
}

/** Projects to Web Mercator pixels at `ZOOM`. */
function projectToPixel({ lat, lng }: Coordinates): Pixel {
  const worldSize = TILE_SIZE * 2 ** ZOOM;
  return {
    x: Math.round(worldSize * (0.5 + lng / 360)),
    y: Math.round(worldSize * (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI))),
  };
}

function listTileIndexes(start: number, length: number): number[] {
  const firstIndex = Math.floor(start / TILE_SIZE);
  const tileCount = Math.ceil((start + length) / TILE_SIZE) - firstIndex;
  return Array.from({ length: tileCount }, (_, offset) => firstIndex + offset);
}

function buildTiles(urlTemplate: string, origin: Pixel): Markup[] {
  return listTileIndexes(origin.x, WIDTH).flatMap((x) =>
    listTileIndexes(origin.y, HEIGHT).map((y) => {
      const values: Record<string, string | number> = { z: ZOOM, x, y, s: 'a' };
      const url = urlTemplate.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name] ?? ''));
      return html`<image
        href="${url}"
        x="${x * TILE_SIZE - origin.x}"
        y="${y * TILE_SIZE - origin.y}"
        width="${TILE_SIZE}"
        height="${TILE_SIZE}"
      />`;
    }),
  );
}

function buildPlaceMarker(place: Place, origin: Pixel): Markup {
  const { x, y } = projectToPixel(place);
  return html`<g
    transform="translate(${x - origin.x} ${y - origin.y})"
    fill="${colors.deepGreen}"
    stroke="${colors.white}"
    stroke-width="3"
    paint-order="stroke"
  >
    <circle r="4" />
    <text y="17" font-size="12" text-anchor="middle">${place.name}</text>
  </g>`;
}

/** Draws the map tiles around `position`. `nearestPlace` also gives a bearing where the village has no tiles. */
export function buildPrintMap(position: Coordinates, tileUrl: string | null, nearestPlace?: Place): Markup {
  const center = projectToPixel(position);
  const origin = { x: center.x - WIDTH / 2, y: center.y - HEIGHT / 2 };
  return html`<svg role="img" aria-label="Map of the location" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <rect width="100%" height="100%" fill="${colors.panel}" />
    ${tileUrl && buildTiles(tileUrl, origin)} ${nearestPlace && buildPlaceMarker(nearestPlace, origin)}
    <g transform="translate(${WIDTH / 2} ${HEIGHT / 2})">
      <path
        d="M0 0 L-11 -19 A13 13 0 1 1 11 -19 Z"
        fill="${colors.tones.danger.solid}"
        stroke="${colors.white}"
      />
      <circle cy="-26" r="5" fill="${colors.white}" />
    </g>
    <text x="10" y="22" font-size="14">↑ North</text>
  </svg>`;
}

import { Router } from 'express';
import { SAMPLE_CAR_PARKS, SAMPLE_GROUNDS } from '../sample/council';
import { type Position, STREETS, toPosition } from '../sample/geography';

const TILE_SIZE = 256;
const MIN_LABEL_ZOOM = 15;
const streets = Object.entries(STREETS);

// The drawing's unit is the meter. Its y axis points south.

function drawArea([east, north]: Position, width: number, height: number, fill: string): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="14" fill="${fill}" transform="translate(${east} ${-north}) rotate(-3.2)"/>`;
}

function drawStreets(stroke: string, width: number, attributes = ''): string {
  return streets
    .map(
      ([, { from, to, isMain }]) =>
        `<path d="M${from[0]} ${-from[1]}L${to[0]} ${-to[1]}" stroke="${stroke}" stroke-width="${width + (isMain ? 6 : 0)}" ${attributes}/>`,
    )
    .join('');
}

function drawLabel(text: string, [east, north]: Position, degrees = 0): string {
  return `<text transform="translate(${east} ${-north}) rotate(${degrees})" dy="0.35em">${text}</text>`;
}

const TERRAIN = [
  '<rect x="-99999" y="-99999" width="199998" height="199998" fill="#EFF0E6"/>',
  '<path d="M-9000 900L-900 640Q-300 540 60 570T520 400 860 120 1400-100L9000-900V9000H-9000z" fill="#B5D9E8" stroke="#EFE3BF" stroke-width="22"/>',
  // A wide dashed stroke under each street reads as rows of buildings.
  drawStreets('#DFDBCF', 74, 'stroke-dasharray="22 7 15 6 28 9"'),
  drawStreets('#EFF0E6', 26),
  ...SAMPLE_GROUNDS.map(({ position }) => drawArea(position, 210, 150, '#C4E0B2')),
  ...SAMPLE_CAR_PARKS.map(({ position }) => drawArea(position, 84, 56, '#D5D9E0')),
  drawArea([10, -20], 110, 110, '#F3E2BE'),
  drawStreets('#D3CFC2', 15),
  drawStreets('#FFFFFF', 12),
].join('');

const LABELS = [
  ...streets.flatMap(([name, { from, to }]) => {
    const [eastSpan, northSpan] = [to[0] - from[0], to[1] - from[1]];
    const degrees = (Math.atan2(-northSpan, eastSpan) * 180) / Math.PI;
    return [0.37, 0.72].map((along) =>
      drawLabel(name, [from[0] + eastSpan * along, from[1] + northSpan * along], degrees),
    );
  }),
  ...SAMPLE_GROUNDS.map(({ name, position }) => drawLabel(name, position)),
  drawLabel('Plaza', [10, -20]),
].join('');

function getTileCorner(zoom: number, column: number, row: number): Position {
  const tileCount = 2 ** zoom;
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / tileCount))) * 180) / Math.PI;
  return toPosition({ lat, lng: (column / tileCount) * 360 - 180 });
}

function drawTile(zoom: number, column: number, row: number): string {
  const [west, north] = getTileCorner(zoom, column, row);
  const [east, south] = getTileCorner(zoom, column + 1, row + 1);
  const fontSize = (10.5 * (east - west)) / TILE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}" viewBox="${west} ${-north} ${east - west} ${north - south}" preserveAspectRatio="none">
    ${TERRAIN}
    <g font-family="sans-serif" font-size="${fontSize}" text-anchor="middle" fill="#66705F">${zoom >= MIN_LABEL_ZOOM ? LABELS : ''}</g>
  </svg>`;
}

/** Serves drawn tiles of the sample village at `/{z}/{x}/{y}.svg`. */
export function createTileRouter(): Router {
  return Router().get('/:zoom/:column/:row.svg', ({ params }, response) => {
    response
      .type('svg')
      .set('Cache-Control', 'max-age=3600')
      .send(drawTile(Number(params.zoom), Number(params.column), Number(params.row)));
  });
}

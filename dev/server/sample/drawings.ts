const WIDTH = 960;
const HEIGHT = 600;

const SHOP_PALETTES = [
  { wall: '#F3DFC1', accent: '#C8553D' },
  { wall: '#DCEBE4', accent: '#2A7F76' },
  { wall: '#FBE9B7', accent: '#D98E04' },
  { wall: '#E3E6F3', accent: '#3F5AA6' },
  { wall: '#F6DDE0', accent: '#A8406B' },
  { wall: '#E6EED5', accent: '#4F7D34' },
];
const ACCENTS = SHOP_PALETTES.map(({ accent }) => accent);

const drawRect = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const drawCircle = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const drawPath = (outline: string, fill: string) => `<path d="${outline}" fill="${fill}"/>`;
const drawGround = (y: number, fill: string) => drawRect(0, y, WIDTH, HEIGHT, fill);

function drawSeries(count: number, drawItem: (index: number, accent: string) => string | string[]): string {
  return Array.from({ length: count }, (_, index) => drawItem(index, ACCENTS[index % ACCENTS.length] ?? ''))
    .flat()
    .join('');
}

function drawScene(background: string, ...shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${drawGround(0, background)}${shapes.join('')}</svg>`;
}

function drawTree(x: number, baseY: number): string {
  return (
    drawRect(x - 9, baseY - 150, 18, 150, '#7A5A3C') +
    drawCircle(x, baseY - 200, 78, '#5C9B57') +
    drawCircle(x + 44, baseY - 158, 52, '#4A8748')
  );
}

function drawAwning(x: number, y: number, stripeCount: number, accent: string): string {
  return drawSeries(stripeCount, (index) =>
    drawPath(`M${x + index * 50} ${y}h50v55a25 25 0 0 1-50 0z`, index % 2 ? '#FFFDF7' : accent),
  );
}

function drawBunting(y: number): string {
  return drawSeries(16, (index, accent) =>
    drawPath(`M${index * 60 + 6} ${y + 46 * Math.sin((index / 15) * Math.PI)}h48l-24 46z`, accent),
  );
}

export const SHOPFRONT_DRAWINGS = SHOP_PALETTES.map(({ wall, accent }) =>
  drawScene(
    '#D6ECF5',
    drawTree(95, 520),
    drawTree(850, 520),
    drawRect(200, 90, 560, 430, wall),
    drawRect(185, 72, 590, 28, accent, 6),
    drawRect(350, 128, 260, 56, '#FFFDF7', 12),
    drawRect(385, 149, 190, 14, accent, 7),
    drawRect(240, 260, 320, 200, '#35505C', 8),
    drawSeries(5, (index, color) => [
      drawRect(262 + index * 58, 390 - (index % 2) * 22, 44, 80, color, 8),
      drawCircle(284 + index * 58, 322, 9, '#FFE08A'),
    ]),
    drawRect(230, 448, 340, 24, '#FFFDF7', 5),
    drawRect(600, 260, 120, 260, accent, 6),
    drawRect(620, 310, 80, 100, '#CFE6EE', 6),
    drawAwning(205, 208, 11, accent),
    drawGround(520, '#CFC8BA'),
  ),
);

export const EVENT_DRAWINGS = {
  market: drawScene(
    '#FDF0D0',
    drawBunting(70),
    drawGround(480, '#D9C7A3'),
    drawSeries(3, (stall, accent) => [
      drawRect(70 + stall * 295, 250, 230, 250, '#F1DDB4'),
      drawSeries(6, (index) =>
        drawCircle(95 + stall * 295 + index * 36, 402, 19, index % 2 ? '#F0A202' : '#6BA644'),
      ),
      drawRect(62 + stall * 295, 408, 246, 96, '#A9744A', 6),
      drawAwning(60 + stall * 295, 220, 5, accent),
    ]),
  ),
  concert: drawScene(
    '#1F2A52',
    drawSeries(20, (index) =>
      drawCircle(24 + index * 48, 90 + 60 * Math.sin((index / 19) * Math.PI), 9, '#FFD873'),
    ),
    drawPath('M220 480a260 260 0 0 1 520 0z', '#C8553D'),
    drawPath('M270 480a210 210 0 0 1 420 0z', '#F6B653'),
    drawSeries(3, (index) => [
      drawCircle(390 + index * 90, 360, 20, '#40263A'),
      drawRect(368 + index * 90, 385, 44, 100, '#40263A', 18),
    ]),
    drawGround(470, '#161D3B'),
    drawSeries(12, (index) => [
      drawCircle(40 + index * 80, 510 + (index % 2) * 18, 26, '#394478'),
      drawCircle(40 + index * 80, 590, 52, '#394478'),
    ]),
  ),
  regatta: drawScene(
    '#D6ECF5',
    drawCircle(800, 150, 62, '#FFD873'),
    drawPath('M0 360Q180 230 420 340T960 310V420H0z', '#7DB176'),
    drawGround(380, '#4C9CC4'),
    drawSeries(3, (index, accent) => {
      const origin = `${220 + index * 260} ${420 + (index % 2) * 50}`;
      return [
        drawPath(`M${origin}v-230l-120 230z`, '#FFFDF7'),
        drawPath(`M${origin}m10 0v-190l90 190z`, accent),
        drawPath(`M${origin}m-125 12h235l-40 40h-160z`, '#25384A'),
      ];
    }),
  ),
  park: drawScene(
    '#E0F1F4',
    drawCircle(480, 210, 70, '#FFD873'),
    drawPath('M0 380Q240 270 500 370T960 340V600H0z', '#A5CE86'),
    drawPath('M0 480Q400 380 960 470V600H0z', '#7FB664'),
    drawSeries(4, (index) => drawTree(110 + index * 240, 470 + (index % 2) * 40)),
  ),
  gallery: drawScene(
    '#F4EFE6',
    drawGround(490, '#C39A6B'),
    drawSeries(3, (index, accent) => [
      drawRect(90 + index * 275, 160, 230, 250, '#4A3A2C', 4),
      drawRect(104 + index * 275, 174, 202, 222, '#FFFDF7'),
      drawCircle(165 + index * 310, 245, 32, '#F6C453'),
      drawPath(`M${104 + index * 275} 396l70-120 50 70 35-40 47 90z`, accent),
    ]),
  ),
};

export type EventScene = keyof typeof EVENT_DRAWINGS;

export const POTHOLE_DRAWING = drawScene(
  '#6D7176',
  drawRect(0, 0, WIDTH, 70, '#86B56C'),
  drawRect(0, 70, WIDTH, 44, '#C9C6BD'),
  drawSeries(4, (index) => drawRect(30 + index * 260, 530, 150, 18, '#F2F0E6')),
  drawPath('M270 310l80-80 150-24 150 44 60 84-70 84-190 30-150-50z', '#4A4D51'),
  drawPath('M330 320l70-58 130-6 110 54-20 72-160 28-100-34z', '#2C3A44'),
);

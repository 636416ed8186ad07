import sharp from 'sharp';

export const PHOTO = await sharp({ create: { width: 320, height: 240, channels: 3, background: 'gray' } })
  .jpeg()
  .toBuffer();

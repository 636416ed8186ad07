export const MAX_PICTURE_WIDTH = 1600;

/** The pixel widths at which the server stores each listing picture. */
export const PICTURE_WIDTHS = [240, 480, 960, MAX_PICTURE_WIDTH];

/** Returns the smallest stored width that covers `pixelWidth`. */
export function selectPictureWidth(pixelWidth: number): number {
  return PICTURE_WIDTHS.find((width) => width >= pixelWidth) ?? MAX_PICTURE_WIDTH;
}

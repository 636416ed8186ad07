import type { DownloadedBody } from './responseBody';

/** A browser receives a blob off the main thread, so a large download does not delay input. */
export function downloadBody(response: Response): Promise<DownloadedBody> {
  return response.blob();
}

export type DownloadedBody = Pick<Blob, 'text'>;

/** Completes a download without parsing it. */
export async function downloadBody(response: Response): Promise<DownloadedBody> {
  const text = await response.text();
  return { text: async () => text };
}

import { Readable } from 'node:stream';
import { Zip, ZipPassThrough } from 'fflate';

export interface ZipEntry {
  path: string;
  data: Uint8Array;
}

async function* generateChunks(entries: AsyncIterable<ZipEntry>) {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { path, data } of entries) {
    const file = new ZipPassThrough(path);
    archive.add(file);
    file.push(data, true);
    yield* chunks.splice(0);
  }
  archive.end();
  yield* chunks;
}

/** Streams an uncompressed archive, and reads `entries` only as fast as it is consumed. */
export function streamZip(entries: AsyncIterable<ZipEntry>): Readable {
  return Readable.from(generateChunks(entries));
}

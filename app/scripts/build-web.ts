import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

// Relative to the working directory, since the dev workspace also runs this script.
const OUTPUT_DIRECTORY = path.resolve('dist');

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function buildWeb(): Promise<void> {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(
    fileNames
      .filter((name) => /\.(js|css|ico)$/.test(name))
      .map((name) => compressFile(path.join(OUTPUT_DIRECTORY, name))),
  );
}

void buildWeb();

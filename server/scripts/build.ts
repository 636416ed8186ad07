import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/add-staff.ts', 'src/services/imports/calendar/rule-worker.js'],
  // The worker is loaded from beside the bundle that starts it.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain workspace is TypeScript source, so it is inlined.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@fingerpost/')),
});

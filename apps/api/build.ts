import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import manifest from './package.json';

const outputDirectory = path.join(import.meta.dirname, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    index: 'src/index.ts',
    'timetable-worker': 'src/timetable/timetable-worker.ts',
  },
  outdir: outputDirectory,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The shared package is TypeScript source, so it is the one dependency that Node cannot load.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@rightaway/shared'),
  logLevel: 'info',
});

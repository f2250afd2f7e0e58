// Bundles the server into dist/server. The root package's dependencies stay outside the bundle.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const { dependencies } = JSON.parse(readFileSync(`${root}package.json`, 'utf8'));
const outdir = `${root}dist/server`;

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: {
    cli: 'server/src/cli.ts',
    'pdf-worker': 'server/src/invoices/pdf-worker.ts',
    'picture-worker': 'server/src/attachments/picture-worker.ts',
    'search-worker': 'server/src/directory/search-worker.ts',
  },
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: [...Object.keys(dependencies), 'pg-native'],
  // The bundled CommonJS packages require Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
writeFileSync(`${outdir}/package.json`, JSON.stringify({ type: 'module' }));

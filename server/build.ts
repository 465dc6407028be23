// Bundles the server into a folder that needs nothing but Node: server/dist, or the one named.
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const folder = path.resolve(process.argv[2] ?? path.join(__dirname, 'dist'));

// The bundled CommonJS needs both names. As in the checkout, the migrations lie beside `src`.
const commonJsGlobals = `
const require = (await import('node:module')).createRequire(import.meta.url);
const __dirname = require('node:path').join(import.meta.dirname, 'src');`;

buildSync({
  entryPoints: [path.join(__dirname, 'src/main.ts')],
  outfile: path.join(folder, 'server.mjs'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: ['pg-native'],
  banner: { js: commonJsGlobals },
  logLevel: 'warning',
});
rmSync(path.join(folder, 'migrations'), { recursive: true, force: true });
cpSync(path.join(__dirname, 'migrations'), path.join(folder, 'migrations'), { recursive: true });
console.log(`Built ${path.join(folder, 'server.mjs')}`);

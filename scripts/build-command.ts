import { build } from 'esbuild';

import { dependencies } from '../package.json';

await build({
  entryPoints: ['server/cli.ts'],
  outfile: 'dist/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Native modules cannot be bundled, so they alone are installed with the package.
  external: Object.keys(dependencies),
  // The CommonJS libraries in the bundle still call require.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module';\nconst require = createBundleRequire(import.meta.url);",
  },
  logLevel: 'warning',
});

// Builds what the package ships. Plain JavaScript, as it may run before anything is installed.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

// npm also runs this after installing inside a checkout, where each command builds what it needs.
const { INIT_CWD = '.', npm_command } = process.env;
const isCheckoutInstall =
  !['pack', 'publish'].includes(npm_command) &&
  (realpathSync(INIT_CWD) + sep).startsWith(realpathSync('.') + sep);

// Standard output is left to npm, whose callers read the tarball's name from it.
if (!isCheckoutInstall)
  execSync('node scripts/install.js && npm run --silent build', {
    stdio: ['ignore', process.stderr, process.stderr],
    // The flags of the install or pack that called us are not meant for the build's own install.
    env: {
      ...process.env,
      npm_config_global: 'false',
      npm_config_location: 'project',
      npm_config_dry_run: 'false',
    },
  });

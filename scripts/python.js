/** Runs the server's Python in the server directory: `node scripts/python.js -m pytest`. */
const { spawnSync } = require('node:child_process');

const { PYTHON_PATH, SERVER_DIRECTORY, requireServerPackages } = require('./prerequisites');

requireServerPackages();
const { status } = spawnSync(PYTHON_PATH, process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);

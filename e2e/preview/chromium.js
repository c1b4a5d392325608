const fs = require('node:fs');
const path = require('node:path');

const { exitWithMessage } = require('../../scripts/prerequisites');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  return (
    process.env.CHROMIUM_PATH ??
    candidatePaths.find((candidatePath) => fs.existsSync(candidatePath)) ??
    exitWithMessage('Chromium is required: put `chromium` on PATH or set CHROMIUM_PATH.')
  );
}

module.exports = { findChromiumPath };

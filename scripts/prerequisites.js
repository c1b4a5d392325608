/** Checks for the programs that the README lists. A missing one is named in one line. */
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function requireServerPackages() {
  if (!fs.existsSync(PYTHON_PATH)) {
    exitWithMessage("The server's packages are required: run `poetry -C server install`.");
  }
}

function requireTesseract() {
  if (spawnSync('tesseract', ['--version']).error) {
    exitWithMessage('Tesseract is required: `tesseract` is not on PATH.');
  }
}

module.exports = {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  exitWithMessage,
  requireServerPackages,
  requireTesseract,
};

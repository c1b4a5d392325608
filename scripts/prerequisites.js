/** Checks for the programs that the README lists. A missing one is named in one line. */
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const EXPO_PATH = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'expo');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function requireAppPackages() {
  if (!fs.existsSync(EXPO_PATH)) exitWithMessage("The app's packages are required: run `npm ci`.");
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
  EXPO_PATH,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  exitWithMessage,
  requireAppPackages,
  requireServerPackages,
  requireTesseract,
};

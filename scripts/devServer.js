/** Starts and stops the development server: API, workers, SMTP listener and mail catcher. */
const { spawn } = require('node:child_process');
const readline = require('node:readline');

const { PYTHON_PATH, SERVER_DIRECTORY } = require('./prerequisites');

const READY_PATTERN = /^Server ready: api_port=(\d+) listener_port=(\d+)$/;

/**
 * @param {string[]} serverArguments Arguments of `python -m dev`.
 * @param {(line: string) => void} [onOutputLine] Receives the server's standard output.
 * @returns {Promise<{apiPort: number, apiUrl: string, listenerPort: number,
 *   exitCode: Promise<number | null>, stopServer: () => Promise<unknown>}>}
 */
function startDevServer(serverArguments, onOutputLine = () => {}) {
  const serverProcess = spawn(PYTHON_PATH, ['-m', 'dev', ...serverArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise((resolve) => serverProcess.on('exit', resolve));

  function stopServer() {
    serverProcess.kill('SIGTERM');
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    serverProcess.on('error', reject);
    exitCode.then((code) => reject(new Error(`The server did not start: exit code ${code}.`)));
    readline.createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      onOutputLine(line);
      const match = READY_PATTERN.exec(line);
      if (match) {
        const [apiPort, listenerPort] = match.slice(1).map(Number);
        const apiUrl = `http://127.0.0.1:${apiPort}`;
        resolve({ apiPort, apiUrl, listenerPort, exitCode, stopServer });
      }
    });
  });
}

module.exports = { startDevServer };

/** `npm run dev`: the development server, then Expo, which keeps the terminal. */
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const testLogins = require('../dev/testLogins.json');
const { startDevServer } = require('./devServer');
const {
  EXPO_PATH,
  requireAppPackages,
  requireServerPackages,
  requireTesseract,
} = require('./prerequisites');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function printInstructions() {
  const logins = testLogins.map(({ email, password }) => `${email} / ${password}`);
  console.log(`
Phone        scan the QR code with Expo Go (see docs/phone.md)
Browser      press w, or open the localhost address below
Test logins  ${logins.join(', ')}
Mail in      npm run send:mail -- FILE.eml
Mail out     printed here, never delivered
`);
}

function startExpo(apiPort) {
  return spawn(EXPO_PATH, ['start', 'dev', ...process.argv.slice(2)], {
    // EXPO_OFFLINE is not set: it would hide the Expo account that Expo Go requires on an iPhone.
    env: {
      ...process.env,
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
    stdio: 'inherit',
  });
}

async function main() {
  requireAppPackages();
  requireServerPackages();
  requireTesseract();

  const stopSignal = Promise.race(STOP_SIGNALS.map((signal) => once(process, signal)));
  // A server that fails to start has already printed the cause.
  const server = await startDevServer(['--seed'], console.log).catch(() => process.exit(1));
  printInstructions();
  const expoProcess = startExpo(server.apiPort);

  process.exitCode = await Promise.race([
    server.exitCode,
    once(expoProcess, 'exit').then(([exitCode]) => exitCode),
    stopSignal.then(() => 0),
  ]);
  expoProcess.kill('SIGTERM');
  await server.stopServer();
}

main();

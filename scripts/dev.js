/** `npm run dev`: the development server, then Expo, which keeps the terminal. */
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const { startDevServer } = require('./devServer');
const { exitWithMessage, requireServerPackages, requireTesseract } = require('./prerequisites');

async function main() {
  requireServerPackages();
  requireTesseract();

  const server = await startDevServer(['--seed'], console.log);
  const expoProcess = spawn('expo', ['start', 'dev', ...process.argv.slice(2)], {
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(server.apiPort) },
    stdio: 'inherit',
  });

  const exitCode = await Promise.race([
    server.exitCode,
    once(expoProcess, 'exit').then(([code]) => code),
    ...['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal).then(() => 0)),
  ]);
  expoProcess.kill('SIGTERM');
  await server.stopServer();
  process.exitCode = exitCode ?? 0;
}

main().catch((error) => exitWithMessage(error.message));

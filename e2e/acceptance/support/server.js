import { setTimeout as sleep } from 'node:timers/promises';

import { startDevServer } from '../../../scripts/devServer';
import { createHttpClient } from './http';

const POLL_INTERVAL_MS = 200;

/**
 * Runs the real API, workers and SMTP listener on a temporary database for one test file.
 *
 * @param {string[]} [serverArguments] Further arguments of `python -m dev`.
 * @returns {{apiUrl: string, listenerPort: number}} Filled in before the first test runs.
 */
export function setUpServer(serverArguments = []) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startDevServer(['--temporary', ...serverArguments]));
  });
  afterAll(() => server.stopServer());
  return server;
}

/** Calls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, timeoutMs = 60_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getValue}`);
}

/** Returns the newest mail that the server sent to `address` and that satisfies `predicate`. */
export function waitForMail(server, address, predicate = () => true, timeoutMs = undefined) {
  return waitUntil(async () => {
    const { data: mails } = await createHttpClient(server).get('/dev/mail');
    return mails.find((mail) => mail.recipients.includes(address) && predicate(mail));
  }, timeoutMs);
}

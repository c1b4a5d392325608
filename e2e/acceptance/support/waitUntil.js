import { setTimeout as sleep } from 'node:timers/promises';

/** The longest delay that an acceptance check allows: check 3's two minutes. */
export const WAIT_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/** Calls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within WAIT_TIMEOUT_MS=${WAIT_TIMEOUT_MS}: ${getValue}`);
}

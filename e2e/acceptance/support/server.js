import { setDeviceTime } from '../../../__tests__/support/deviceTime';
import { startDevServer } from '../../../scripts/devServer';
import { createHttpClient } from './http';
import { waitUntil } from './waitUntil';

/** A Monday in term time, between the two briefs. */
const START_TIME = '2027-03-01T10:00:00+00:00';

/** Sets the clocks of the server's processes and of the app to the ISO 8601 `time`. */
export async function setTime(server, time) {
  await createHttpClient(server).put('/dev/clock', { time });
  setDeviceTime(time);
}

/**
 * Runs the real API, workers and SMTP listener on a temporary database for one test file. Each test
 * starts at START_TIME, whatever the host's date.
 *
 * @returns {{apiUrl: string, listenerPort: number}} Filled in before the first test runs.
 */
export function setUpServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startDevServer(['--temporary', '--start-time', START_TIME]));
  });
  beforeEach(() => setTime(server, START_TIME));
  afterAll(() => server.stopServer());
  return server;
}

/** Returns the newest mail that the server sent to `address` and that satisfies `predicate`. */
export function waitForMail(server, address, predicate = () => true) {
  return waitUntil(async () => {
    const { data: mails } = await createHttpClient(server).get('/dev/mail');
    return mails.find((mail) => mail.recipients.includes(address) && predicate(mail));
  });
}

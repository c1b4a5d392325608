import { randomUUID } from 'node:crypto';

import { renderApp } from '../../../__tests__/support';
import { createHttpClient, httpAdapter } from './http';
import { waitForMail } from './server';
import { waitUntil } from './waitUntil';

/** @typedef {{server: object, email: string, token: string, http: import('axios').Axios}} Parent */

export const MAYA = { name: 'Maya', yearGroup: 'Year 4' };

/** Signs up through the API. The account has no family. @returns {Promise<Parent>} */
export async function createParent(server, displayName = 'Sam') {
  const email = `${randomUUID()}@example.org`;
  const nonce = randomUUID();
  const anonymousClient = createHttpClient(server);
  await anonymousClient.post('/auth/signup', { email, password: randomUUID(), displayName, nonce });
  const [code] = (await waitForMail(server, email)).subject.match(/\d{6}/);
  const { token } = (await anonymousClient.post('/auth/link/verify', { nonce, code })).data;
  return { server, email, token, http: createHttpClient(server, token) };
}

/** Creates the owner of a London family with `children`. @returns {Promise<Parent>} */
export async function createOwner(server, children = []) {
  const owner = await createParent(server);
  await owner.http.post('/family', { name: 'Okafor', timeZone: 'Europe/London' });
  for (const child of children) await owner.http.post('/children', child);
  return owner;
}

/** Creates a parent who has joined the family of `owner`. @returns {Promise<Parent>} */
export async function createCoParent(owner, displayName = 'Alex') {
  const coParent = await createParent(owner.server, displayName);
  const { data: invite } = await owner.http.post('/family/invites', {});
  await coParent.http.post('/family/join', { code: invite.code });
  return coParent;
}

/** Pastes `text` through the API, and returns the source once the worker has processed it. */
export async function addProcessedSource(parent, text) {
  const { id } = (await parent.http.post('/sources', { text })).data;
  return waitUntil(async () => {
    const { data: source } = await parent.http.get(`/sources/${id}`);
    if (source.status === 'failed') throw new Error(`Source failed: error=${source.error}`);
    return source.status !== 'processing' && source;
  });
}

/** Opens the app at `location`, signed in as `parent`. A null `token` starts signed out. */
export function openApp({ server, token }, location = '/', services = {}) {
  return renderApp(location, {
    token,
    services: { apiUrl: server.apiUrl, httpAdapter, ...services },
  });
}

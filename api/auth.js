import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Login']} credentials
 * @returns {Promise<Schemas['Session']>}
 */
export async function logIn({ email, password }) {
  const response = await apiClient.post('/auth/login', { email, password });
  return response.data;
}

/** @param {Schemas['SignUp']} details */
export async function requestSignUpCode({ email, nonce, password, displayName }) {
  await apiClient.post('/auth/signup', { email, nonce, password, displayName });
}

/** @param {Schemas['CodeRequest']} details */
export async function requestSignInCode({ email, nonce }) {
  await apiClient.post('/auth/link/request', { email, nonce });
}

/** @param {Schemas['CodeRequest']} details */
export async function requestPasswordResetCode({ email, nonce, newPassword }) {
  await apiClient.post('/auth/link/request', { email, nonce, newPassword });
}

/**
 * @param {Schemas['CodeVerification']} verification
 * @returns {Promise<Schemas['Session']>}
 */
export async function verifyCode(verification) {
  const response = await apiClient.post('/auth/link/verify', verification);
  return response.data;
}

// The React Native build of axios has no Node adapter.
import axios from 'axios/dist/node/axios.cjs';

const sendNodeRequest = axios.getAdapter('http');

/** The app's transport in acceptance tests: real HTTP, in place of the phone's networking. */
export function httpAdapter(config) {
  return sendNodeRequest({ ...config, proxy: false });
}

/** Returns an axios client that stands for another device. */
export function createHttpClient(server, token) {
  return axios.create({
    baseURL: server.apiUrl,
    adapter: httpAdapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

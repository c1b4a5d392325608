import { AxiosError } from 'axios';

import { createAccount } from './factories';

class FakeResponse {
  constructor(status, body, headers = {}) {
    Object.assign(this, { status, body, headers });
  }
}

export function createResponse(status, body, headers) {
  return new FakeResponse(status, body, headers);
}

export function createErrorResponse(status, code, message = code, fields = {}) {
  return new FakeResponse(status, { code, message, fields });
}

/** A handler for a server that cannot be reached. */
export function failWithNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** A handler for a request that exceeds the client's timeout. */
export function failWithTimeout() {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
}

/**
 * An axios adapter that answers from `initialHandlers`, keyed by route as in "GET /tasks". A handler
 * is a JSON body, a `createResponse` result, or a function from the request to either or to a
 * promise of either. Any other route gets a 501.
 */
export function createFakeServer(initialHandlers) {
  const requests = [];
  const handlers = {
    'GET /me': createAccount(),
    'GET /children': [],
    'POST /auth/logout': createResponse(204),
    ...initialHandlers,
  };
  let isReachable = true;

  async function handleRequest(request) {
    const handler =
      handlers[request.route] ??
      createErrorResponse(501, 'no_handler', `No handler for ${request.route}`);
    const result = await (typeof handler === 'function' ? handler(request) : handler);
    return result instanceof FakeResponse ? result : createResponse(200, result);
  }

  async function sendRequest(config) {
    if (!isReachable) failWithNetworkError();
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);

    const { status, body, headers } = await handleRequest(request);
    const response = { status, data: JSON.stringify(body), headers, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return {
    adapter: sendRequest,
    getRequests: (route) => requests.filter((request) => request.route === route),
    setHandlers: (newHandlers) => Object.assign(handlers, newHandlers),
    setReachable: (value) => {
      isReachable = value;
    },
  };
}

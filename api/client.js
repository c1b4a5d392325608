import { create } from 'axios';

import { useConnectivityStore } from '../stores/connectivityStore';
import { ApiError, createApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every failure rejects with an ApiError. api/session.js sets the bearer token. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

/** @param {import('../services').Services} services */
export function configureApiClient({ apiUrl, httpAdapter }) {
  apiClient.defaults.baseURL = apiUrl;
  if (httpAdapter) apiClient.defaults.adapter = httpAdapter;
}

/** The URL and headers with which a native module, rather than axios, requests `path`. */
export function getAuthorizedRequest(path) {
  return {
    url: apiClient.getUri({ url: path }),
    headers: { Authorization: apiClient.defaults.headers.common.Authorization ?? '' },
  };
}

apiClient.interceptors.request.use((config) => {
  if (!useConnectivityStore.getState().isDeviceConnected) {
    throw new ApiError({ code: 'unreachable' });
  }
  return config;
});

apiClient.interceptors.response.use(
  (response) => {
    useConnectivityStore.setState({ isServerReachable: true });
    return response;
  },
  (error) => {
    const apiError = createApiError(error);
    if (apiError.code !== 'cancelled') {
      useConnectivityStore.setState({ isServerReachable: !apiError.isConnectionError });
    }
    apiError.sessionId = error.config?.sessionId;
    throw apiError;
  },
);

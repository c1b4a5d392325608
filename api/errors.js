const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

const MESSAGES = {
  timeout: 'That took too long. Try again.',
  unreachable: 'Can’t reach Gatepost. Check your connection.',
  cancelled: 'That was interrupted. Try again.',
  unexpected_response: 'Something went wrong on our side. Try again.',
};

/** A failed request. `message` and the values of `fields` are written for the user. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code The server's error code, or a key of MESSAGES.
   * @param {string} [details.message]
   * @param {number | null} [details.status] Null if no response arrived.
   * @param {Record<string, string>} [details.fields]
   */
  constructor({ code, message = MESSAGES[code], status = null, fields }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields ?? {};
  }

  get isConnectionError() {
    if (this.code === 'unexpected_response') return GATEWAY_ERROR_STATUSES.includes(this.status);
    return this.code === 'timeout' || this.code === 'unreachable';
  }
}

/** Converts an axios rejection to an ApiError. */
export function createApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.code === 'ERR_CANCELED') return new ApiError({ code: 'cancelled' });
  if (TIMEOUT_CODES.includes(error.code)) return new ApiError({ code: 'timeout' });
  if (!error.response?.status) return new ApiError({ code: 'unreachable' });

  const { status, data } = error.response;
  // A proxy's error page has no body in the server's error format.
  if (!data?.code || !data.message) return new ApiError({ code: 'unexpected_response', status });
  return new ApiError({ code: data.code, message: data.message, fields: data.fields, status });
}

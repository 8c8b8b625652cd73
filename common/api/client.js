import axios from 'axios';

import { ApiError } from './ApiError.js';

export const requestTimeoutMs = 10_000;

function convertToApiError({ response, code, message }) {
  if (!response) {
    return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network', message });
  }
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? 'unknown',
    message: response.data?.message ?? message,
    fields: response.data?.fields,
  });
}

/**
 * Creates the axios instance of one session. The token is fixed, so a request of one account can
 * never carry the token of the next. Every failure rejects with an ApiError.
 *
 * @param {object} options `services.http`, plus the session's fields once signed in.
 * @param {string} options.baseUrl
 * @param {import('axios').AxiosAdapter} [options.adapter] Replaces the network.
 * @param {string} [options.token]
 * @param {(error: ApiError) => void} [options.onUnauthorized] Called on each 401 response.
 * @param {(epochMs: number) => void} [options.onServerTime] Called with each X-Server-Time.
 */
export function createApiClient({ baseUrl, adapter, token, onUnauthorized, onServerTime }) {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: requestTimeoutMs,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function reportServerTime(response) {
    const serverTimeMs = Number(response?.headers['x-server-time']);
    if (serverTimeMs > 0) onServerTime?.(serverTimeMs);
  }

  client.interceptors.response.use(
    (response) => {
      reportServerTime(response);
      // A captive portal answers 200 with its own page, which must not acknowledge a request.
      if (typeof response.data === 'string' && response.data !== '') {
        throw new ApiError({ code: 'network', message: 'Response body is not JSON' });
      }
      return response;
    },
    (axiosError) => {
      reportServerTime(axiosError.response);
      const error = convertToApiError(axiosError);
      if (error.status === 401) onUnauthorized?.(error);
      throw error;
    },
  );
  return client;
}

import { io } from 'socket.io-client';

import { ApiError } from '../api/ApiError.js';
import { requestTimeoutMs } from '../api/client.js';

const firstRetryDelayMs = 4000;
const maxRetryDelayMs = 16_000;
/** Each delay varies by this fraction, so that clients that failed together do not retry together. */
const jitterFraction = 0.5;

/** Refusals that connecting again cannot change. */
const finalErrorCodes = [
  'unauthenticated',
  'account_deleted',
  'course_not_owned',
  'session_not_found',
];

export const isFinalError = (error) => finalErrorCodes.includes(error.code);

export const createNetworkError = (message) => new ApiError({ code: 'network', message });

/** The delay before joining again after `failureCount` failed joins in a row. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(firstRetryDelayMs * 2 ** (failureCount - 1), maxRetryDelayMs);
  return delayMs * (1 + jitterFraction * (2 * Math.random() - 1));
}

/**
 * Returns a socket that has not connected yet. It reconnects by itself when its connection breaks.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => Promise<string> | string} options.getToken
 * @param {typeof io} [options.openSocket] Replaces the network.
 */
export function createChatSocket({ baseUrl, getToken, openSocket = io }) {
  return openSocket(baseUrl, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelay: 1000,
    reconnectionDelayMax: 10_000,
    randomizationFactor: jitterFraction,
    auth: async (sendAuth) => sendAuth({ token: await getToken() }),
  });
}

/** Emits an event and resolves to its acknowledgement. Every failure rejects with an ApiError. */
export async function sendRequest(socket, eventName, payload) {
  // socket.io would buffer the event and send it after reconnecting, ahead of `join`.
  if (!socket.connected) throw createNetworkError(`Not connected; ${eventName} was not sent`);
  const response = await socket
    .timeout(requestTimeoutMs)
    .emitWithAck(eventName, payload)
    .catch((error) => Promise.reject(createNetworkError(error.message)));
  if (response.error) throw new ApiError(response.error);
  return response;
}

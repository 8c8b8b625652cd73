import { AxiosError } from 'axios';

import { accountRoutes } from './accountRoutes';
import { bankRoutes } from './bankRoutes';
import { chatRoutes } from './chatRoutes';
import { createChatServer } from './chatServer';
import { courseRoutes } from './courseRoutes';
import { examRoutes } from './examRoutes';
import { fixedToken } from './fixtures';
import { homeworkRoutes } from './homeworkRoutes';
import { HttpError } from './HttpError';
import { planRoutes } from './planRoutes';
import { playbackRoutes } from './playbackRoutes';
import { practiceRoutes } from './practiceRoutes';
import { purchaseRoutes } from './purchaseRoutes';
import { reminderRoutes } from './reminderRoutes';
import { studyToolsRoutes } from './studyToolsRoutes';

export { buildMessage } from './chatRoutes';
export { buildCourse, buildMaterial, buildSession } from './courseRoutes';
export { buildMockPaper, buildMockResult } from './examRoutes';
export * from './fixtures';
export { buildHomework } from './homeworkRoutes';
export { buildProfile } from './planRoutes';
export { buildReminder } from './reminderRoutes';
export { HttpError };

/**
 * One entry per routes file: `{createState, handlers, publicRoutes?}`. `handlers` maps a route such
 * as `GET /things/:id` to `({state, params, query, body}) => responseBody`, which may be async.
 */
const features = [
  accountRoutes,
  bankRoutes,
  practiceRoutes,
  courseRoutes,
  purchaseRoutes,
  examRoutes,
  chatRoutes,
  playbackRoutes,
  homeworkRoutes,
  planRoutes,
  reminderRoutes,
  studyToolsRoutes,
];

const cloneJson = (value) => (value === undefined ? '' : JSON.parse(JSON.stringify(value)));

function matchRoute(routes, requestLine) {
  for (const route of routes) {
    const match = requestLine.match(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new Error(`The fake server has no route for ${requestLine}`);
}

function assertAuthenticated(state, config) {
  if (state.isAccountDeleted) throw new HttpError(401, 'account_deleted');
  if (!state.isSessionValid || config.headers.Authorization !== `Bearer ${fixedToken}`) {
    throw new HttpError(401, 'unauthenticated');
  }
}

/** Rejects as axios does if `promise` is still pending after the request's timeout. */
function withTimeout(promise, config) {
  return new Promise((resolve, reject) => {
    const error = new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
    const timer = setTimeout(() => reject(error), config.timeout);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * An in-memory API server with one fixed user. Pass its `http` and `connectivity` as services.
 *
 * @param {object} [initialState] Replaces fields of the features' default state.
 */
export function createFakeServer(initialState = {}) {
  const state = Object.assign(
    {},
    ...features.map((feature) => feature.createState()),
    initialState,
  );
  const handlers = Object.assign({}, ...features.map((feature) => feature.handlers));
  const publicRoutes = features.flatMap((feature) => feature.publicRoutes ?? []);
  const overrides = new Map();
  const routesLosingResponse = new Set();
  const connectivityListeners = new Set();
  const requests = [];
  let isOnline = true;
  const chat = createChatServer(state, () => isOnline);

  async function handleRequest(request, config) {
    try {
      if (!publicRoutes.includes(request.route)) assertAuthenticated(state, config);
      const handler = overrides.get(request.route) ?? handlers[request.route];
      const data = await handler({ ...request, state });
      return { status: data === undefined ? 204 : 200, data: cloneJson(data) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { status: error.status, data: cloneJson(error.body) };
    }
  }

  async function adapter(config) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!isOnline) throw networkError;
    const request = {
      ...matchRoute(Object.keys(handlers), `${config.method.toUpperCase()} ${config.url}`),
      query: cloneJson(config.params ?? {}),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const { status, data } = await withTimeout(handleRequest(request, config), config);
    if (routesLosingResponse.delete(request.route)) throw networkError;
    const response = { status, data, config, headers: { 'x-server-time': String(Date.now()) } };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return {
    state,
    /** Every request that arrived, as `{route, params, query, body}`. */
    requests,
    /** The in-memory Socket.IO server. */
    chat,
    http: { baseUrl: 'http://ashore.test', adapter, openSocket: chat.openSocket },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },

    /** Switches airplane mode: requests fail, and `connectivity` reports the change. */
    setOnline(value) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(isOnline));
    },

    /** Answers `route` with `handler` until the returned function is called. */
    override(route, handler) {
      overrides.set(route, handler);
      return () => overrides.delete(route);
    },

    /** Answers `route` with an error until the returned function is called. */
    fail(route, status = 500, code = 'internal', message = undefined) {
      return this.override(route, () => {
        throw new HttpError(status, code, message);
      });
    },

    /** Applies the next request to `route`, then fails it with a network error. */
    loseNextResponse: (route) => routesLosingResponse.add(route),
  };
}

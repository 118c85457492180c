import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';

import { api } from '../../src/api/client';

// A route is "METHOD /path" without the query string, or a RegExp that is tested against that.

const httpAdapter = getAdapter('http');

// With a cold cache, Babel blocks the event loop for longer than the app's timeout, and for longer
// than the server keeps an idle connection open.
function sendToServer(config) {
  config.headers.set('Connection', 'close');
  return httpAdapter({ ...config, timeout: 0 });
}

const interceptions = new Set();
const requests = [];
let isConnected = true;

const matchesRoute = (route, config) => {
  const requestRoute = `${config.method.toUpperCase()} ${config.url}`;
  return route instanceof RegExp ? route.test(requestRoute) : route === requestRoute;
};

const rejectAs = (code, config) => Promise.reject(new AxiosError(code, code, config));

function sendRequest(config) {
  requests.push(config);
  if (!isConnected) return rejectAs('ERR_NETWORK', config);
  const interception = [...interceptions].find(({ route }) => matchesRoute(route, config));
  return (interception?.handle ?? sendToServer)(config);
}

function intercept(route, handle) {
  const interception = { route, handle };
  interceptions.add(interception);
  return () => interceptions.delete(interception);
}

/** Answers the app's requests to `route` with an error status. Returns a function that undoes it. */
export function failRequests(route, { status = 503, body } = {}) {
  return intercept(route, (config) =>
    Promise.reject(new AxiosError('Failed', undefined, config, null, { status, data: body })),
  );
}

/** Lets the server handle the request, then reports a timeout. Returns a function that undoes it. */
export function dropResponses(route) {
  return intercept(route, (config) =>
    sendToServer(config).then(() => rejectAs('ECONNABORTED', config)),
  );
}

/** Holds the app's requests to `route` back. Returns a function that sends them on. */
export function holdRequests(route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const restore = intercept(route, (config) => released.then(() => sendToServer(config)));
  return () => {
    restore();
    release();
  };
}

/** The axios configs of the requests that the app has made to `route` in this test. */
export function getRequests(route) {
  return requests.filter((config) => matchesRoute(route, config));
}

const connectionListeners = new Set();

function setConnected(value) {
  isConnected = value;
  return act(async () => connectionListeners.forEach((listener) => listener({ isConnected })));
}

export const goOffline = () => setConnected(false);
export const goOnline = () => setConnected(true);

export function resetNetwork() {
  interceptions.clear();
  requests.length = 0;
  isConnected = true;
  onlineManager.setOnline(true);
  api.defaults.adapter = sendRequest;
  NetInfo.addEventListener.mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener({ isConnected });
    return () => connectionListeners.delete(listener);
  });
}

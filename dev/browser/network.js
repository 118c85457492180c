const EMPTY_LIST = { items: [], nextCursor: null };

/** Runs in the page. NetInfo reads `navigator.onLine` on each `change` of the connection. */
function reportOffline() {
  Object.defineProperty(navigator, 'onLine', { value: false });
  navigator.connection.dispatchEvent(new Event('change'));
}

/** @param {string} endpoint Such as `GET /bookings/*`, where `*` matches one path segment. */
function matchesEndpoint(request, endpoint) {
  const pattern = new RegExp(`^${endpoint.replaceAll('*', '[^/]+')}$`);
  return pattern.test(`${request.method()} ${new URL(request.url()).pathname}`);
}

/** Alters the API's responses to one page and tracks which requests are still pending. */
export function createNetwork(page, apiUrl) {
  const pendingRequests = new Set();
  const heldRequests = new WeakSet();
  page.on('request', (request) => request.url().startsWith(apiUrl) && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());

  function intercept(endpoint, handleRoute) {
    return page.route(`${apiUrl}/**`, (route) =>
      matchesEndpoint(route.request(), endpoint) ? handleRoute(route) : route.fallback(),
    );
  }

  function respond(endpoint, json, status = 200) {
    return intercept(endpoint, (route) => route.fulfill({ status, json }));
  }

  return {
    respond,
    respondEmpty: (endpoint) => respond(endpoint, EMPTY_LIST),

    /** Never answers, which keeps the screen in its loading state. */
    hold: (endpoint) => intercept(endpoint, (route) => heldRequests.add(route.request())),

    /** @param {{ status?: number, code?: string, detail?: string, errors?: object }} [problem] */
    fail(endpoint, problem) {
      const detail = 'Something went wrong on our side. Please try again.';
      const body = { status: 500, code: 'internal_error', detail, ...problem };
      return respond(endpoint, body, body.status);
    },

    /** Answers with `transform(body)` of the real response. */
    patch(endpoint, transform) {
      return intercept(endpoint, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: transform(await response.json()) });
      });
    },

    /** Lasts across page loads. Photos still load, as they would from a phone's disk cache. */
    async goOffline() {
      await page.route(`${apiUrl}/**`, (route) =>
        route.request().resourceType() === 'xhr'
          ? route.abort('internetdisconnected')
          : route.fallback(),
      );
      await page.addInitScript(reportOffline);
      await page.evaluate(reportOffline);
    },

    /** Removes every alteration except the offline flag. */
    reset: () => page.unrouteAll({ behavior: 'ignoreErrors' }),

    isIdle: () => [...pendingRequests].every((request) => heldRequests.has(request)),
  };
}

/** Each function takes an API path pattern, such as `/orders` or `/orders/*`, and returns a function that undoes it. */
async function interceptRequests(page, path, handleRoute) {
  const pattern = new RegExp(`^${path.replaceAll('*', '[^/]+')}$`);
  const matchesPath = (url) => pattern.test(url.pathname);
  await page.route(matchesPath, handleRoute);
  return () => page.unroute(matchesPath, handleRoute);
}

/** Holds matching requests back, for loading and submitting states. They continue when this is undone. */
export async function stallRequests(page, path) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, path, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

export function respondWithJson(page, path, status, json) {
  return interceptRequests(page, path, (route) =>
    route.fulfill({ status, json, headers: { 'access-control-allow-origin': '*' } }),
  );
}

export function failRequests(page, path, { status = 500, code = 'internal_error', details = {} } = {}) {
  return respondWithJson(page, path, status, {
    error: { code, message: 'Injected by the test', details, requestId: 'test' },
  });
}

/** Passes the real response through `editBody`, for data that is slow to arrange. */
export function editResponses(page, path, editBody) {
  return interceptRequests(page, path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });
}

import { nodeHttpClient } from '../../dev/node/node-http-client';
import { APP_RETURN_ORIGIN } from '../../src/core/server/log-in-with-openid';

/** Returns an `AuthBrowser` whose user logs in at the real provider as `userName` and gives consent. */
export function createTestAuthBrowser(userName = 'owner') {
  return {
    returnOrigin: APP_RETURN_ORIGIN,
    openAuthSession: jest.fn((authorizationUrl) =>
      navigateToCallback(authorizationUrl, { userName, cookies: new Map() }),
    ),
  };
}

/** Follows redirects and submits the provider's forms. Returns null on any other page, as closing the browser does. */
async function navigateToCallback(url, browserState, formBody = undefined) {
  if (url.startsWith(APP_RETURN_ORIGIN)) {
    return url;
  }
  const { userName, cookies } = browserState;
  const { headers, body } = await nodeHttpClient.sendRequest({
    url,
    method: formBody ? 'POST' : 'GET',
    headers: { Cookie: [...cookies.values()].join('; '), 'Content-Type': 'application/x-www-form-urlencoded' },
    body: formBody,
    signal: new AbortController().signal,
  });
  for (const [, cookie, name] of (headers['set-cookie'] ?? '').matchAll(/(?:^|,)(([\w.]+)=[^;]*)/g)) {
    cookies.set(name, cookie);
  }
  if (headers.location) {
    return navigateToCallback(new URL(headers.location, url).href, browserState);
  }
  const prompt = /name="prompt" value="(\w+)"/.exec(String(body))?.[1];
  return prompt ? navigateToCallback(url, browserState, `prompt=${prompt}&login=${userName}&password=any`) : null;
}
